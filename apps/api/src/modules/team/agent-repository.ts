import type { Agent } from '@openside/domain';
import { and, eq, isNull, or } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { authUsers, clients, invites, listLinks, todos } from '../../db/tables';

/** Moves the agent's clients, archived ones included, and his open to-dos. */
export async function reassignAgentRecords(
  transaction: Transaction,
  agentId: string,
  successorAgentId: string,
): Promise<void> {
  await transaction
    .update(clients)
    .set({ ownerAgentId: successorAgentId })
    .where(eq(clients.ownerAgentId, agentId));
  await transaction
    .update(todos)
    .set({ agentId: successorAgentId })
    .where(and(eq(todos.agentId, agentId), eq(todos.done, false)));
}

export async function deleteAgentListLinks(
  transaction: Transaction,
  agentId: string,
): Promise<void> {
  await transaction.delete(listLinks).where(eq(listLinks.agentId, agentId));
}

/** Deletes the unused invites to and from `agent`. */
export async function deleteAgentInvites(transaction: Transaction, agent: Agent): Promise<void> {
  await transaction
    .delete(invites)
    .where(
      and(
        isNull(invites.usedAt),
        or(eq(invites.email, agent.email), eq(invites.invitedBy, agent.id)),
      ),
    );
}

export async function deleteAuthUser(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(authUsers).where(eq(authUsers.id, id));
}
