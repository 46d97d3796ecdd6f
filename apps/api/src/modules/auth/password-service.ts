import { MAX_FAILED_UNLOCK_COUNT, type PasswordChange } from '@openside/domain';

import { getRecord } from '../../db/records';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../lib/problem-error';
import { expireResetCodes } from './password-reset-repository';
import { hashPassword, verifyPassword } from './passwords';
import {
  deleteAgentSessions,
  deleteSession,
  findPasswordHash,
  hasSession,
  incrementFailedPasswordCount,
  updatePasswordHash,
  updateSession,
} from './repository';
import type { ActiveSession } from './session-service';

function createSessionEndedError(): ProblemError {
  return new ProblemError('UNAUTHENTICATED', 'The session ended during this request');
}

/** Throws WRONG_PASSWORD on a mismatch. MAX_FAILED_UNLOCK_COUNT in a row end the session. */
export async function checkSessionPassword(
  { database: { reader, runWriteTransaction } }: Dependencies,
  session: ActiveSession,
  password: string,
): Promise<void> {
  // Counted before the password is checked, so that parallel guesses share the limit.
  const attemptCount = await runWriteTransaction((transaction) =>
    incrementFailedPasswordCount(transaction, session.id),
  );
  if (attemptCount === undefined) throw createSessionEndedError();

  const isAccepted =
    attemptCount <= MAX_FAILED_UNLOCK_COUNT &&
    (await verifyPassword(await findPasswordHash(reader, session.agent.id), password));
  if (isAccepted) {
    return runWriteTransaction((transaction) =>
      updateSession(transaction, session.id, { failedPasswordCount: 0 }),
    );
  }
  if (attemptCount >= MAX_FAILED_UNLOCK_COUNT) {
    await runWriteTransaction((transaction) => deleteSession(transaction, session.id));
  }
  throw new ProblemError('WRONG_PASSWORD', 'The password does not match the session’s account');
}

/** Ends the agent's other sessions and his reset code. */
export async function changePassword(
  dependencies: Dependencies,
  session: ActiveSession,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await checkSessionPassword(dependencies, session, currentPassword);
  const passwordHash = await hashPassword(newPassword);

  await dependencies.database.runWriteTransaction(async (transaction) => {
    // A password reset or a deactivation may have committed during hashing.
    if (!(await hasSession(transaction, session.id))) throw createSessionEndedError();
    const agent = await getRecord(transaction, 'agents', session.agent.id);
    await updatePasswordHash(transaction, agent.authUserId, passwordHash);
    await deleteAgentSessions(transaction, agent.id, session.id);
    await expireResetCodes(transaction, agent.id);
  });
}
