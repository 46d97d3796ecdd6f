import type { Agent } from '@openside/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { agents, invites } from '../../db/tables';

export async function insertInvite(
  transaction: Transaction,
  values: typeof invites.$inferInsert,
): Promise<void> {
  await transaction.insert(invites).values(values);
}

export async function deleteUnusedInvites(transaction: Transaction, email: string): Promise<void> {
  await transaction.delete(invites).where(and(eq(invites.email, email), isNull(invites.usedAt)));
}

/** Returns the invited agent when the invite is unused and unexpired at `now`. */
export async function findInvitedAgent(
  executor: QueryExecutor,
  tokenHash: string,
  now: string,
): Promise<Agent | undefined> {
  const [row] = await executor
    .select({ agent: agents })
    .from(invites)
    .innerJoin(agents, and(eq(agents.email, invites.email), eq(agents.status, 'invited')))
    .where(
      and(eq(invites.tokenHash, tokenHash), isNull(invites.usedAt), gt(invites.expiresAt, now)),
    );
  return row?.agent;
}

export async function markInviteUsed(
  transaction: Transaction,
  tokenHash: string,
  usedAt: string,
): Promise<void> {
  await transaction.update(invites).set({ usedAt }).where(eq(invites.tokenHash, tokenHash));
}
