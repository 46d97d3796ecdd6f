import type { Credentials, Session } from '@openside/domain';
import { MINUTE_MS } from '@openside/domain';

import type { Transaction } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { addMilliseconds } from '../../lib/clock';
import { ProblemError } from '../../lib/problem-error';
import { verifyPassword } from './passwords';
import {
  countSignInAttempts,
  deleteSignInAttempts,
  deleteSignInAttemptsUntil,
  findActiveAccount,
  insertSignInAttempt,
  type SignInSource,
} from './repository';
import { startSession } from './session-service';

const MAX_FAILED_SIGN_IN_COUNT = 10;
const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;

/** Counts the attempt before the password is checked, so that parallel guesses share the limit. */
async function recordSignInAttempt(
  transaction: Transaction,
  source: SignInSource,
  now: string,
): Promise<void> {
  await deleteSignInAttemptsUntil(transaction, addMilliseconds(now, -SIGN_IN_WINDOW_MS));
  if ((await countSignInAttempts(transaction, source)) >= MAX_FAILED_SIGN_IN_COUNT) {
    throw new ProblemError(
      'RATE_LIMITED',
      `${MAX_FAILED_SIGN_IN_COUNT} sign-ins failed for this email and IP address`,
    );
  }
  await insertSignInAttempt(transaction, source, now);
}

export async function signIn(
  { database, clock }: Dependencies,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<Session> {
  const source = { email, ipAddress };
  const now = clock.getTimestamp();
  await database.runWriteTransaction((transaction) =>
    recordSignInAttempt(transaction, source, now),
  );

  const passwordHash = (await findActiveAccount(database.reader, email))?.passwordHash;
  const isPasswordCorrect = await verifyPassword(passwordHash, password);

  return database.runWriteTransaction(async (transaction) => {
    // Read again: a password reset or a deactivation may have committed during verification.
    const account = await findActiveAccount(transaction, email);
    if (!isPasswordCorrect || !account || account.passwordHash !== passwordHash) {
      throw new ProblemError('INVALID_CREDENTIALS', 'email and password match no active agent');
    }
    await deleteSignInAttempts(transaction, source);
    return startSession(transaction, account.agent, now);
  });
}
