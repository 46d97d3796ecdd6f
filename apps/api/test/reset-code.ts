import { setImmediate } from 'node:timers/promises';

const MAIL_TIMEOUT_MS = 20_000;

/** Requests a password reset and returns the code. The API mails it after it has responded. */
export async function requestResetCode(server, email) {
  const { mails } = server.smtpListener;
  const mailIndex = mails.length;
  await server.anonymous.post('/auth/password-reset', { email });
  const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  while (!mails[mailIndex]) await setImmediate(undefined, { signal });
  return /^[A-Z0-9]{10}$/m.exec(mails[mailIndex].text)[0];
}
