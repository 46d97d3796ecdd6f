import { TEST_PASSWORD } from './constants';

export function postLogin(server, email, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

/** Invites `email` as `admin`, and returns the invited agent and the mailed token. */
export async function sendInvite(server, admin, email = 'nina@atlas.example') {
  const { body: agent } = await admin.post('/invites', { email });
  return { agent, token: /\/invite\/(\S+)/.exec(server.smtpListener.mails.at(-1).text)[1] };
}
