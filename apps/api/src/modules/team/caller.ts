import type { Agent } from '@openside/domain';

import type { Transaction } from '../../db/database';
import { getRecord } from '../../db/records';
import { ProblemError } from '../../lib/problem-error';

/**
 * Reads the caller under the write lock. Route access is checked when a request arrives, and the
 * caller can be deactivated or demoted before its transaction starts.
 */
export async function requireActiveCaller(
  transaction: Transaction,
  callerId: string,
): Promise<Agent> {
  const caller = await getRecord(transaction, 'agents', callerId);
  if (caller.status !== 'active') {
    throw new ProblemError('UNAUTHENTICATED', `Agent ${callerId} is ${caller.status}, not active`);
  }
  return caller;
}

export async function assertActiveAdmin(transaction: Transaction, callerId: string): Promise<void> {
  const { isAdmin } = await requireActiveCaller(transaction, callerId);
  if (!isAdmin) throw new ProblemError('FORBIDDEN', `Agent ${callerId} no longer has isAdmin`);
}
