import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { postLogin, sendInvite } from '../../../test/account-requests';
import { createConnectionMonitor } from '../../../test/connection-monitor';
import { TEST_PASSWORD } from '../../../test/constants';
import { createLinkedDocument } from '../../../test/document-uploads';
import { requestResetCode } from '../../../test/reset-code';
import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
const { startWaitingSync } = createConnectionMonitor(server.config.DATABASE_URL);
let admin;
let colleague;
beforeEach(async () => {
  admin = await server.createAdmin();
  colleague = await server.createAgent();
});

function putAgent(caller, agent, changes) {
  return caller.put(`/agents/${agent.id}`, { ...agent, ...changes });
}

function deactivateAgent({ agent }, body?) {
  return admin.post(`/agents/${agent.id}/deactivate`, body);
}

function reactivateAgent({ agent }) {
  return admin.post(`/agents/${agent.id}/reactivate`);
}

function lookUpInvite({ token }) {
  return server.anonymous.post('/invites/lookup', { token });
}

test('an agent changes his name, but never his address or status', async () => {
  const { body } = await putAgent(colleague, colleague.agent, {
    name: 'Paul Marin',
    email: 'other@atlas.example',
    status: 'deactivated',
  });
  assert.deepEqual(
    [body.name, body.email, body.status],
    ['Paul Marin', colleague.agent.email, 'active'],
  );
});

test('an agent cannot make himself an admin', async () => {
  assert.equal((await putAgent(colleague, colleague.agent, { isAdmin: true })).status, 403);
});

test('an agent cannot change a colleague', async () => {
  assert.equal((await putAgent(colleague, admin.agent, { isAdmin: false })).status, 403);
});

test('the admin flag applies to the next request of an existing session', async () => {
  await putAgent(admin, colleague.agent, { isAdmin: true });
  assert.equal((await colleague.post('/invites', { email: 'nina@atlas.example' })).status, 201);
});

test('a stale update of an agent is a conflict', async () => {
  await putAgent(colleague, colleague.agent, { name: 'Paul Marin' });
  assert.equal(
    (await putAgent(admin, colleague.agent, { isAdmin: true })).body.code,
    'STALE_RECORD',
  );
});

test('the last active admin cannot be demoted, even when another is invited', async () => {
  await putAgent(admin, (await sendInvite(server, admin)).agent, { isAdmin: true });
  assert.equal((await putAgent(admin, admin.agent, { isAdmin: false })).body.code, 'LAST_ADMIN');
});

test('the last active admin cannot be deactivated', async () => {
  assert.equal((await deactivateAgent(admin)).body.code, 'LAST_ADMIN');
});

test('of two admins who deactivate each other at once, one remains', async () => {
  const otherAdmin = await server.createAdmin();
  await Promise.all([
    deactivateAgent(otherAdmin),
    otherAdmin.post(`/agents/${admin.agent.id}/deactivate`),
  ]);
  const agents = await colleague.getItems('/agents');
  assert.equal(agents.filter(({ isAdmin, status }) => isAdmin && status === 'active').length, 1);
});

test('a deactivated agent can neither use his session nor sign in', async () => {
  await deactivateAgent(colleague);
  assert.equal((await colleague.get('/agents')).status, 401);
  assert.equal((await postLogin(server, colleague.agent.email)).status, 401);
});

test('the waiting sync request of a deactivated agent returns no data', async () => {
  const { pendingResponse } = await startWaitingSync(colleague);
  await deactivateAgent(colleague);
  const { status, body } = await pendingResponse;
  assert.deepEqual([status, body.records], [401, undefined]);
});

test('deactivation moves clients to the acting admin by default', async () => {
  const client = await colleague.createClient();
  await deactivateAgent(colleague);
  assert.equal((await admin.get(`/clients/${client.id}`)).body.ownerAgentId, admin.agent.id);
});

test('deactivation syncs the open to-dos to the chosen successor', async () => {
  const successor = await server.createAgent();
  const openTodo = await colleague.createTodo();
  await colleague.createTodo({ done: true });
  const { cursor } = (await successor.get('/sync')).body;
  await deactivateAgent(colleague, { successorAgentId: successor.agent.id });
  const { records } = (await successor.get(`/sync?cursor=${cursor}`)).body;
  assert.deepEqual(
    records.todos.map(({ id }) => id),
    [openTodo.id],
  );
});

test('a successor must be another active agent', async () => {
  for (const successorAgentId of [
    colleague.agent.id,
    (await sendInvite(server, admin)).agent.id,
    crypto.randomUUID(),
  ]) {
    const { body } = await deactivateAgent(colleague, { successorAgentId });
    assert.equal(body.fieldErrors[0].path, 'successorAgentId');
  }
  assert.equal((await colleague.get('/agents')).status, 200);
});

test('deactivation ends the club links of the agent', async () => {
  const list = await admin.createList();
  await admin.post(`/lists/${list.id}/entries`, { clientIds: [(await admin.createClient()).id] });
  const { body: link } = await colleague.post(`/lists/${list.id}/links`);
  await deactivateAgent(colleague);
  await reactivateAgent(colleague);
  assert.equal((await fetch(link.url)).status, 410);
});

test('deactivation ends the document links of the agent', async () => {
  const { agent, link } = await createLinkedDocument(server);
  await deactivateAgent(agent);
  await reactivateAgent(agent);
  assert.equal((await fetch(link.url)).status, 410);
});

test('deactivation ends the invites from the agent', async () => {
  const otherAdmin = await server.createAdmin();
  const invite = await sendInvite(server, otherAdmin);
  await deactivateAgent(otherAdmin);
  assert.equal((await lookUpInvite(invite)).status, 410);
});

test('an agent who never accepted is reactivated as invited, without his earlier link', async () => {
  const invite = await sendInvite(server, admin);
  await deactivateAgent(invite);
  assert.equal((await reactivateAgent(invite)).body.status, 'invited');
  assert.equal((await lookUpInvite(invite)).status, 410);
});

test('reactivation allows sign-in, but restores no session', async () => {
  await deactivateAgent(colleague);
  await reactivateAgent(colleague);
  assert.equal((await colleague.get('/agents')).status, 401);
  assert.equal((await postLogin(server, colleague.agent.email)).status, 200);
});

test('reactivation restores no reset code', async () => {
  const { email } = colleague.agent;
  const code = await requestResetCode(server, email);
  await deactivateAgent(colleague);
  await reactivateAgent(colleague);
  const { body } = await server.anonymous.post('/auth/password-reset/confirm', {
    email,
    code,
    password: TEST_PASSWORD,
  });
  assert.equal(body.code, 'INVALID_RESET_CODE');
});

test('revoking an invite ends its link and removes the invited agent', async () => {
  const invite = await sendInvite(server, admin);
  await admin.delete(`/agents/${invite.agent.id}/invite`);
  assert.equal((await lookUpInvite(invite)).status, 410);
  assert.equal((await admin.get(`/agents/${invite.agent.id}`)).status, 404);
});

test('an accepted invite cannot be revoked', async () => {
  assert.equal((await admin.delete(`/agents/${colleague.agent.id}/invite`)).status, 409);
});
