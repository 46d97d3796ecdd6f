import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@openside/domain';

import { sendInvite } from '../../../test/account-requests';
import { TEST_AGENCY_NAME, TEST_PASSWORD } from '../../../test/constants';
import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
const email = 'nina@atlas.example';
let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

function acceptInvite(token, overrides = {}) {
  return server.anonymous.post('/invites/accept', {
    token,
    name: 'Nina Faure',
    password: TEST_PASSWORD,
    ...overrides,
  });
}

test('the mailed token resolves to the agency name and the invited address', async () => {
  const { token } = await sendInvite(server, admin, email);
  const { body } = await server.anonymous.post('/invites/lookup', { token });
  assert.deepEqual(body, { agencyName: TEST_AGENCY_NAME, email });
});

test('the account gets the address of the invite', async () => {
  const { token } = await sendInvite(server, admin, email);
  const { body } = await acceptInvite(token, { email: 'other@atlas.example' });
  assert.deepEqual([body.agent.email, body.agent.status], [email, 'active']);
});

test('opening the landing page does not consume the invite', async () => {
  const { token } = await sendInvite(server, admin, email);
  const { body } = await server.anonymous.get(`/invite/${token}`);
  assert.ok(body.includes(`openside://invite/${token}`));
  assert.equal((await acceptInvite(token)).status, 200);
});

test('an invite expires after 7 days', async () => {
  const { token } = await sendInvite(server, admin, email);
  server.clock.advanceTime(7 * DAY_MS);
  assert.equal((await acceptInvite(token)).status, 410);
});

test('inviting again revokes the earlier token', async () => {
  const { token: earlierToken } = await sendInvite(server, admin, email);
  await sendInvite(server, admin, email);
  assert.equal((await acceptInvite(earlierToken)).status, 410);
});

test('two concurrent accepts create one account', async () => {
  const { token } = await sendInvite(server, admin, email);
  const responses = await Promise.all([acceptInvite(token), acceptInvite(token)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 410]);
  assert.equal(
    (await admin.getItems('/agents')).filter((agent) => agent.email === email).length,
    1,
  );
});

test('inviting an active agent returns 409', async () => {
  assert.equal((await admin.post('/invites', { email: admin.agent.email })).status, 409);
});

test('an SMTP failure is reported to the admin', async () => {
  server.smtpListener.isRejecting = true;
  assert.equal((await admin.post('/invites', { email })).body.code, 'MAIL_DELIVERY_FAILED');
});
