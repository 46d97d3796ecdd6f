import {
  type Agent,
  DAY_MS,
  INVITE_VALIDITY_DAYS,
  type InviteAcceptance,
  type Session,
} from '@openside/domain';

import type { Transaction } from '../../db/database';
import { findRecords, insertRecord, updateRecord } from '../../db/records';
import type { Dependencies } from '../../dependencies';
import { addMilliseconds } from '../../lib/clock';
import { ProblemError } from '../../lib/problem-error';
import { generateToken, hashToken } from '../../lib/tokens';
import { hashPassword } from '../auth/passwords';
import { insertAuthUser, updatePasswordHash } from '../auth/repository';
import { startSession } from '../auth/session-service';
import { assertActiveAdmin } from './caller';
import {
  deleteUnusedInvites,
  findInvitedAgent,
  insertInvite,
  markInviteUsed,
} from './invite-repository';

interface InviteRequest {
  email: string;
  /** Null for an invite from the command line. */
  invitedBy: string | null;
  /** True grants the admin flag; false keeps the flag of an agent who is already invited. */
  isAdmin: boolean;
}

async function saveInvitedAgent(
  transaction: Transaction,
  { email, isAdmin }: InviteRequest,
  now: string,
): Promise<Agent> {
  const [agent] = await findRecords(transaction, 'agents', { email });
  if (!agent) {
    const authUserId = crypto.randomUUID();
    await insertAuthUser(transaction, authUserId);
    const { record } = await insertRecord(transaction, 'agents', {
      authUserId,
      email,
      isAdmin,
      status: 'invited',
      createdAt: now,
    });
    return record;
  }
  if (agent.status !== 'invited') {
    throw new ProblemError('AGENT_EXISTS', `An agent with email ${email} is ${agent.status}`);
  }
  return isAdmin ? updateRecord(transaction, 'agents', agent.id, { isAdmin }) : agent;
}

/** Stores an invite, and revokes the earlier ones for its address. */
export async function createInvite(
  { config, database, clock }: Dependencies,
  request: InviteRequest,
): Promise<{ agent: Agent; inviteUrl: string }> {
  const { email, invitedBy } = request;
  const { token, tokenHash } = generateToken();
  const now = clock.getTimestamp();
  const expiresAt = addMilliseconds(now, INVITE_VALIDITY_DAYS * DAY_MS);

  return database.runWriteTransaction(async (transaction) => {
    if (invitedBy) await assertActiveAdmin(transaction, invitedBy);
    const agent = await saveInvitedAgent(transaction, request, now);
    await deleteUnusedInvites(transaction, email);
    await insertInvite(transaction, { email, invitedBy, tokenHash, expiresAt });
    return { agent, inviteUrl: `${config.PUBLIC_URL}/invite/${token}` };
  });
}

export function findAgentByInviteToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Agent | undefined> {
  return findInvitedAgent(database.reader, hashToken(token), clock.getTimestamp());
}

export function createInvalidInviteError(): ProblemError {
  return new ProblemError('INVITE_INVALID', 'token is unknown, expired, revoked or used');
}

export async function acceptInvite(
  { database, clock }: Dependencies,
  { token, name, password }: InviteAcceptance,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const tokenHash = hashToken(token);
  const now = clock.getTimestamp();

  return database.runWriteTransaction(async (transaction) => {
    const invitedAgent = await findInvitedAgent(transaction, tokenHash, now);
    if (!invitedAgent) throw createInvalidInviteError();
    await markInviteUsed(transaction, tokenHash, now);
    await updatePasswordHash(transaction, invitedAgent.authUserId, passwordHash);
    const agent = await updateRecord(transaction, 'agents', invitedAgent.id, {
      name,
      status: 'active',
    });
    return startSession(transaction, agent, now);
  });
}
