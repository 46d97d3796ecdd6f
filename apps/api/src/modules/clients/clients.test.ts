import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

test('the caller owns a client that is created without an owner', async () => {
  assert.equal((await admin.createClient()).ownerAgentId, admin.agent.id);
});

test('an agent who is only invited cannot own a client', async () => {
  const { body: invitedAgent } = await admin.post('/invites', { email: 'nina@atlas.example' });
  const { body } = await admin.post('/clients', { lastName: 'Rey', ownerAgentId: invitedAgent.id });
  assert.equal(body.fieldErrors[0].path, 'ownerAgentId');
});

test('DELETE archives a client', async () => {
  const client = await admin.createClient();
  await admin.delete(`/clients/${client.id}`);
  assert.equal((await admin.get(`/clients/${client.id}`)).body.archived, true);
});

test('a second eligibility for one client and country returns 409', async () => {
  const eligibility = {
    clientId: (await admin.createClient()).id,
    country: 'GB-WLS',
    status: 'capped',
  };
  await admin.createRecord('/eligibilities', eligibility);
  assert.equal((await admin.post('/eligibilities', eligibility)).status, 409);
});

test('a career entry cannot end before it starts', async () => {
  const { clientId, clubId } = await admin.createContract();
  const { body } = await admin.post('/career-entries', {
    clientId,
    clubId,
    from: '2020-07-01',
    to: '2020-06-30',
  });
  assert.equal(body.fieldErrors[0].path, 'to');
});
