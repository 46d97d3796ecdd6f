import type { Agent, AgentUpdate } from '@openside/domain';

import type { Transaction } from '../../db/database';
import {
  deleteRecord,
  findRecord,
  findRecords,
  getRecord,
  getRecordAtVersion,
  updateRecord,
} from '../../db/records';
import { createFieldError, ProblemError } from '../../lib/problem-error';
import { expireResetCodes } from '../auth/password-reset-repository';
import { deleteAgentSessions, findPasswordHash } from '../auth/repository';
import {
  deleteAgentInvites,
  deleteAgentListLinks,
  deleteAuthUser,
  reassignAgentRecords,
} from './agent-repository';
import { requireActiveCaller } from './caller';

async function assertNotLastAdmin(transaction: Transaction, agent: Agent): Promise<void> {
  const admins = await findRecords(transaction, 'agents', { isAdmin: true, status: 'active' });
  if (admins.every(({ id }) => id === agent.id)) {
    throw new ProblemError('LAST_ADMIN', `Agent ${agent.id} is the last active admin`);
  }
}

export async function updateAgent(
  transaction: Transaction,
  callerId: string,
  id: string,
  { updatedAt, ...values }: AgentUpdate,
): Promise<Agent> {
  const caller = await requireActiveCaller(transaction, callerId);
  if (!caller.isAdmin && (id !== callerId || values.isAdmin)) {
    throw new ProblemError('FORBIDDEN', 'Without isAdmin, an agent can change only his own name');
  }
  const agent = await getRecordAtVersion(transaction, 'agents', { id, updatedAt });
  const isAdmin = values.isAdmin ?? agent.isAdmin;
  if (agent.isAdmin && !isAdmin) await assertNotLastAdmin(transaction, agent);
  return updateRecord(transaction, 'agents', id, { name: values.name || agent.name, isAdmin });
}

export async function deactivateAgent(
  transaction: Transaction,
  id: string,
  successorAgentId: string,
): Promise<Agent> {
  const agent = await getRecord(transaction, 'agents', id);
  if (agent.status === 'deactivated') return agent;
  await assertNotLastAdmin(transaction, agent);
  const successor = await findRecord(transaction, 'agents', successorAgentId);
  if (successor?.status !== 'active' || successor.id === id) {
    throw createFieldError('successorAgentId', 'Choose another active agent as the successor');
  }

  await deleteAgentSessions(transaction, id);
  await expireResetCodes(transaction, id);
  await deleteAgentListLinks(transaction, id);
  await deleteAgentInvites(transaction, agent);
  await reassignAgentRecords(transaction, id, successor.id);
  return updateRecord(transaction, 'agents', id, { status: 'deactivated' });
}

/** An agent who was deactivated before he accepted his invite becomes `invited` again. */
export async function reactivateAgent(transaction: Transaction, id: string): Promise<Agent> {
  const agent = await getRecord(transaction, 'agents', id);
  if (agent.status !== 'deactivated') return agent;
  const status = (await findPasswordHash(transaction, id)) ? 'active' : 'invited';
  return updateRecord(transaction, 'agents', id, { status });
}

/** Deletes an invited agent and his invite. Does nothing when he does not exist. */
export async function revokeInvite(transaction: Transaction, agentId: string): Promise<void> {
  const agent = await findRecord(transaction, 'agents', agentId);
  if (!agent) return;
  if (agent.status !== 'invited') {
    throw new ProblemError('AGENT_EXISTS', `Agent ${agentId} is ${agent.status}, not invited`);
  }
  await deleteAgentInvites(transaction, agent);
  await deleteRecord(transaction, 'agents', agentId);
  await deleteAuthUser(transaction, agent.authUserId);
}
