import { randomInt } from 'node:crypto';

import {
  HOUR_MS,
  MINUTE_MS,
  type PasswordReset,
  RESET_CODE_VALIDITY_MINUTES,
  type Session,
} from '@openside/domain';

import type { Transaction } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { addMilliseconds } from '../../lib/clock';
import { ProblemError } from '../../lib/problem-error';
import { hashToken } from '../../lib/tokens';
import { buildPasswordResetMail } from './password-reset-mail';
import {
  countResetCodes,
  deleteResetCodesUntil,
  expireResetCodes,
  findUnexpiredResetCode,
  insertResetCode,
  updateFailedAttemptCount,
} from './password-reset-repository';
import { hashPassword } from './passwords';
import {
  deleteAgentSessions,
  deleteSignInAttempts,
  findActiveAccount,
  updatePasswordHash,
} from './repository';
import { startSession } from './session-service';

/** Omits 0, 1, I and O, which are easy to misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILED_ATTEMPTS_PER_CODE = 5;

function generateResetCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Mails a code that replaces the earlier one. Does nothing unless `email` is an active agent's. */
export async function sendResetCode(
  { config, database, mailer, clock }: Dependencies,
  email: string,
): Promise<void> {
  const code = generateResetCode();
  const now = clock.getTimestamp();

  const isStored = await database.runWriteTransaction(async (transaction) => {
    const agentId = (await findActiveAccount(transaction, email))?.agent.id;
    if (!agentId) return false;
    await deleteResetCodesUntil(transaction, addMilliseconds(now, -HOUR_MS));
    if ((await countResetCodes(transaction, agentId)) >= MAX_CODES_PER_HOUR) return false;
    await expireResetCodes(transaction, agentId);
    await insertResetCode(transaction, {
      agentId,
      codeHash: hashToken(code),
      createdAt: now,
      expiresAt: addMilliseconds(now, RESET_CODE_VALIDITY_MINUTES * MINUTE_MS),
    });
    return true;
  });
  if (isStored) await mailer.sendMail(buildPasswordResetMail(config, email, code));
}

/** Ends the agent's code and returns true when `code` matches; otherwise counts the failure. */
async function consumeResetCode(
  transaction: Transaction,
  agentId: string,
  code: string,
  now: string,
): Promise<boolean> {
  const storedCode = await findUnexpiredResetCode(transaction, agentId, now);
  if (!storedCode || storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_CODE) return false;
  if (storedCode.codeHash !== hashToken(code)) {
    await updateFailedAttemptCount(transaction, storedCode.id, storedCode.failedAttemptCount + 1);
    return false;
  }
  await expireResetCodes(transaction, agentId);
  return true;
}

/** Sets the password, ends every session of the agent, and starts a new one. */
export async function resetPassword(
  { database, clock }: Dependencies,
  { email, code, password }: PasswordReset,
  ipAddress: string,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const now = clock.getTimestamp();

  const session = await database.runWriteTransaction(async (transaction) => {
    const agent = (await findActiveAccount(transaction, email))?.agent;
    // Throwing here would roll back the failed-attempt count.
    if (!agent || !(await consumeResetCode(transaction, agent.id, code, now))) return null;
    await updatePasswordHash(transaction, agent.authUserId, passwordHash);
    await deleteAgentSessions(transaction, agent.id);
    await deleteSignInAttempts(transaction, { email, ipAddress });
    return startSession(transaction, agent, now);
  });
  if (session) return session;
  throw new ProblemError('INVALID_RESET_CODE', 'code is wrong, expired or used for this email');
}
