import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { sendInvite } from '../../../test/account-requests';
import { createConnectionMonitor, LOCK_WAIT_CONDITION } from '../../../test/connection-monitor';
import { postImport } from '../../../test/import-files';
import { setUpTestServer } from '../../../test/test-server';
import { updateRecord } from '../../db/records';
import { deactivateAgent } from './agent-service';

const server = await setUpTestServer();
const { waitForConnection } = createConnectionMonitor(server.config.DATABASE_URL);
let caller;
let otherAdmin;
let invitedAgent;
let list;
beforeEach(async () => {
  caller = await server.createAdmin();
  otherAdmin = (await server.createAdmin()).agent;
  invitedAgent = (await sendInvite(server, caller)).agent;
  list = await caller.createList();
});

/** Commits `operation` after the request has passed access control and before its transaction. */
async function sendDuringTransaction(sendRequest, operation) {
  let pendingResponse;
  await server.database.runWriteTransaction(async (transaction) => {
    pendingResponse = sendRequest();
    await waitForConnection(LOCK_WAIT_CONDITION);
    await operation(transaction);
  });
  return pendingResponse;
}

const ADMIN_REQUESTS = {
  invite: () => caller.post('/invites', { email: 'marc@atlas.example' }),
  reactivation: () => caller.post(`/agents/${caller.agent.id}/reactivate`),
  deactivation: () => caller.post(`/agents/${otherAdmin.id}/deactivate`),
  'invite revocation': () => caller.delete(`/agents/${invitedAgent.id}/invite`),
  promotion: () => caller.put(`/agents/${invitedAgent.id}`, { ...invitedAgent, isAdmin: true }),
  import: () => postImport(server, caller, 'Name\nIssa Keita\n'),
};

for (const [description, sendRequest] of Object.entries({
  ...ADMIN_REQUESTS,
  'club link request': () => caller.post(`/lists/${list.id}/links`),
})) {
  test(`an in-flight ${description} is 401 once its caller is deactivated`, async () => {
    const { status } = await sendDuringTransaction(sendRequest, (transaction) =>
      deactivateAgent(transaction, caller.agent.id, otherAdmin.id),
    );
    assert.equal(status, 401);
  });
}

for (const [description, sendRequest] of Object.entries(ADMIN_REQUESTS)) {
  test(`an in-flight ${description} is 403 once its caller is demoted`, async () => {
    const { status } = await sendDuringTransaction(sendRequest, (transaction) =>
      updateRecord(transaction, 'agents', caller.agent.id, { isAdmin: false }),
    );
    assert.equal(status, 403);
  });
}
