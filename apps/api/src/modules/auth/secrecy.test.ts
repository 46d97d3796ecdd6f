import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_PASSWORD } from '../../../test/constants';
import { createLinkedDocument } from '../../../test/document-uploads';
import { requestResetCode } from '../../../test/reset-code';
import { createApiClient, setUpTestServer } from '../../../test/test-server';
import { hashToken } from '../../lib/tokens';

const ARGON2_HASH_PREFIX = '$argon2';
const responsePayloads = [];
const server = await setUpTestServer({ LOG_LEVEL: 'trace' }, async (app) => {
  app.addHook('onSend', async (_request, _reply, payload) => void responsePayloads.push(payload));
});

/** Sends accepted and refused requests that carry secrets, and returns those secrets. */
async function runAccountLifecycle() {
  const { anonymous } = server;
  const email = 'nina@atlas.example';
  const password = TEST_PASSWORD;
  const newPassword = 'another long password';
  const shortPassword = 'tiny-pass';
  const admin = await server.createAdmin();

  await admin.post('/invites', { email });
  const token = /\/invite\/(\S+)/.exec(server.smtpListener.mails[0].text)[1];
  for (const suffix of ['', '/unknown', '%zz']) await anonymous.get(`/invite/${token}${suffix}`);
  await anonymous.post('/invites/accept', { token, name: 'Nina Faure', password: shortPassword });
  await anonymous.post('/invites/accept', { token, name: 'Nina Faure', password });

  await anonymous.post('/auth/login', { email, password: newPassword });
  await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
    payload: `{"password": ${shortPassword}}`,
  });
  const { sessionToken } = (await anonymous.post('/auth/login', { email, password })).body;
  const agent = createApiClient(server.baseUrl, sessionToken);
  await agent.get('/agents');
  // The sync payload is compressed before the onSend hook.
  responsePayloads.push(JSON.stringify((await agent.get('/sync')).body));
  await agent.post('/auth/verify-password', { password: newPassword });
  await agent.post('/auth/change-password', { currentPassword: password, newPassword });

  const code = await requestResetCode(server, email);
  await anonymous.post('/auth/password-reset/confirm', { email, code, password });
  const documentPath = new URL((await createLinkedDocument(server)).link.url).pathname;
  await anonymous.get(documentPath);

  const tokens = [token, sessionToken, code, documentPath.split('/')[2]];
  const hashes = [ARGON2_HASH_PREFIX, ...tokens.map(hashToken)];
  return { tokens, passwordsAndHashes: [password, newPassword, shortPassword, ...hashes] };
}

function findLeakedSecrets(lines, secrets) {
  assert.ok(lines.length > 0);
  const text = lines.join('\n');
  return secrets.filter((secret) => text.includes(secret));
}

test('no log line contains a password, a hash or a token', async () => {
  const { tokens, passwordsAndHashes } = await runAccountLifecycle();
  assert.deepEqual(findLeakedSecrets(server.logLines, [...tokens, ...passwordsAndHashes]), []);
});

test('no response contains a password or a hash', async () => {
  const { passwordsAndHashes } = await runAccountLifecycle();
  assert.deepEqual(findLeakedSecrets(responsePayloads, passwordsAndHashes), []);
});
