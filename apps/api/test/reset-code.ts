import { waitUntil } from './wait-until';

/** Requests a password reset and returns the code. The API mails it after it has responded. */
export async function requestResetCode(server, email) {
  const { mails } = server.smtpListener;
  const mailIndex = mails.length;
  await server.anonymous.post('/auth/password-reset', { email });
  await waitUntil(() => mails.length > mailIndex);
  return /^[A-Z0-9]{10}$/m.exec(mails[mailIndex].text)[0];
}
