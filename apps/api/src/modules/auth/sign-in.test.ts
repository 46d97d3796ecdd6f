import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@openside/domain';

import { postLogin } from '../../../test/account-requests';
import { createApiClient, setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
const email = 'paul@atlas.example';

function failLogins(attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postLogin(server, email, 'wrong password')),
  );
}

test('login returns a token that authenticates requests', async () => {
  await server.createAgent({ email });
  const { body } = await postLogin(server, email);
  assert.equal(
    (await createApiClient(server.baseUrl, body.sessionToken).get('/agents')).status,
    200,
  );
});

test('login ignores the case and surrounding spaces of the address', async () => {
  await server.createAgent({ email });
  assert.equal((await postLogin(server, ' Paul@Atlas.example ')).status, 200);
});

test('parallel wrong passwords are limited to ten', async () => {
  await server.createAgent({ email });
  const statuses = (await failLogins(12)).map(({ status }) => status).sort();
  assert.deepEqual(statuses, [...Array(10).fill(401), 429, 429]);
});

test('the sign-in limit ends after 15 minutes', async () => {
  await server.createAgent({ email });
  await failLogins(10);
  server.clock.advanceTime(15 * MINUTE_MS);
  assert.equal((await postLogin(server, email)).status, 200);
});

test('logout ends the session', async () => {
  const agent = await server.createAgent();
  await agent.post('/auth/logout');
  assert.equal((await agent.get('/agents')).status, 401);
});

test('a session ends after 90 days without use', async () => {
  const agent = await server.createAgent();
  server.clock.advanceTime(90 * DAY_MS);
  assert.equal((await agent.get('/agents')).status, 401);
});

test('using a session restarts its 90 days', async () => {
  const agent = await server.createAgent();
  server.clock.advanceTime(89 * DAY_MS);
  await agent.get('/agents');
  server.clock.advanceTime(89 * DAY_MS);
  assert.equal((await agent.get('/agents')).status, 200);
});
