import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConnectionMonitor, LOCK_WAIT_CONDITION } from '../../test/connection-monitor';
import { setUpTestServer } from '../../test/test-server';
import { insertRecord } from './records';

const LISTENER_CONDITION = "query LIKE 'LISTEN%'";

const server = await setUpTestServer();
const { terminateConnections, waitForConnection, startWaitingSync } = createConnectionMonitor(
  server.config.DATABASE_URL,
);

test('reads and writes succeed after every connection was terminated', async () => {
  const agent = await server.createAgent();

  await terminateConnections();

  const note = await agent.createNote();
  assert.deepEqual(await agent.getItems('/notes'), [note]);
});

test('a waiting sync is notified again after the LISTEN connection was terminated', async () => {
  const agent = await server.createAgent();
  await waitForConnection(LISTENER_CONDITION);
  await terminateConnections(LISTENER_CONDITION);
  await waitForConnection(LISTENER_CONDITION);
  const { pendingResponse } = await startWaitingSync(agent);

  const note = await agent.createNote();

  assert.deepEqual((await pendingResponse).body.records, { notes: [note] });
});

test('a waiting sync gets a change made while the LISTEN connection was down', async () => {
  const agent = await server.createAgent();
  await waitForConnection(LISTENER_CONDITION);
  const { pendingResponse } = await startWaitingSync(agent);

  await terminateConnections(LISTENER_CONDITION);
  const note = await agent.createNote();

  assert.deepEqual((await pendingResponse).body.records, { notes: [note] });
});

test('a terminated transaction stores nothing and releases the write lock', async () => {
  const admin = await server.createAdmin();

  await assert.rejects(
    server.database.runWriteTransaction(async (transaction) => {
      await insertRecord(transaction, 'clubs', { name: 'Rolled back', country: 'FR' });
      await terminateConnections("state = 'idle in transaction'");
    }),
  );

  const club = await admin.createClub();
  assert.deepEqual(await admin.getItems('/clubs'), [club]);
});

test('a request whose connection is terminated gets 503', async () => {
  const agent = await server.createAgent();

  const response = await server.database.runWriteTransaction(async () => {
    const blockedRequest = agent.post('/notes', { body: 'Called the coach' });
    await waitForConnection(LOCK_WAIT_CONDITION);
    await terminateConnections(LOCK_WAIT_CONDITION);
    return blockedRequest;
  });

  assert.deepEqual([response.status, response.body.code], [503, 'SERVICE_UNAVAILABLE']);
});
