import { and, eq, gt, lte } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { passwordResets } from '../../db/tables';

/** Earlier than any instance's clock, so that clock skew cannot make an ended code valid. */
const EXPIRED_TIMESTAMP = new Date(0).toISOString();

export async function insertResetCode(
  transaction: Transaction,
  values: typeof passwordResets.$inferInsert,
): Promise<void> {
  await transaction.insert(passwordResets).values(values);
}

export function countResetCodes(transaction: Transaction, agentId: string): Promise<number> {
  return transaction.$count(passwordResets, eq(passwordResets.agentId, agentId));
}

export async function findUnexpiredResetCode(
  transaction: Transaction,
  agentId: string,
  now: string,
): Promise<typeof passwordResets.$inferSelect | undefined> {
  const [row] = await transaction
    .select()
    .from(passwordResets)
    .where(and(eq(passwordResets.agentId, agentId), gt(passwordResets.expiresAt, now)));
  return row;
}

export async function updateFailedAttemptCount(
  transaction: Transaction,
  id: string,
  failedAttemptCount: number,
): Promise<void> {
  await transaction
    .update(passwordResets)
    .set({ failedAttemptCount })
    .where(eq(passwordResets.id, id));
}

/** Keeps the rows, because they count towards the hourly limit. */
export async function expireResetCodes(transaction: Transaction, agentId: string): Promise<void> {
  await transaction
    .update(passwordResets)
    .set({ expiresAt: EXPIRED_TIMESTAMP })
    .where(eq(passwordResets.agentId, agentId));
}

export async function deleteResetCodesUntil(
  transaction: Transaction,
  timestamp: string,
): Promise<void> {
  await transaction.delete(passwordResets).where(lte(passwordResets.createdAt, timestamp));
}
