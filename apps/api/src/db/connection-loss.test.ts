import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import { setUpTestServer } from '../../test/test-server';
import { insertRecord } from './records';

const POLL_INTERVAL_MS = 20;
/** Shorter than a waiting sync request's own timeout, so only a notification can satisfy it. */
const NOTIFICATION_TIMEOUT_MS = 8_000;
const LISTENER_CONDITION = "query LIKE 'LISTEN%'";
const LOCK_WAIT_CONDITION = "wait_event = 'advisory'";

const server = await setUpTestServer();

/** Evaluates `expression` for each other connection to the test database that meets `condition`. */
async function queryConnections(expression, condition = 'true') {
  const client = server.database.createDedicatedClient();
  await client.connect();
  const { rowCount } = await client
    .query(
      `SELECT ${expression} FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend'
         AND pid <> pg_backend_pid() AND ${condition}`,
    )
    .finally(() => client.end());
  return rowCount;
}

async function terminateConnections(condition?) {
  assert.ok((await queryConnections('pg_terminate_backend(pid, 5000)', condition)) > 0);
}

async function waitForConnection(condition) {
  while ((await queryConnections('pid', condition)) === 0) await setTimeout(POLL_INTERVAL_MS);
}

/** Starts a sync request, and resolves once it has found no change and waits for one. */
async function startWaitingSync(agent) {
  const { cursor } = (await agent.get('/sync')).body;
  const { rows } = await server.database.reader.execute(sql`SELECT clock_timestamp() AS now`);
  const pagePromise = fetch(`${server.baseUrl}/sync?cursor=${cursor}&timeoutSeconds=10`, {
    headers: { Authorization: `Bearer ${agent.sessionToken}` },
    signal: AbortSignal.timeout(NOTIFICATION_TIMEOUT_MS),
  }).then((response) => response.json());
  await waitForConnection(
    `state = 'idle' AND query LIKE '%postmaster_start_time%' AND query_start > '${rows[0].now}'`,
  );
  return { pagePromise };
}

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
  const { pagePromise } = await startWaitingSync(agent);

  const note = await agent.createNote();

  assert.deepEqual((await pagePromise).records, { notes: [note] });
});

test('a waiting sync gets a change made while the LISTEN connection was down', async () => {
  const agent = await server.createAgent();
  await waitForConnection(LISTENER_CONDITION);
  const { pagePromise } = await startWaitingSync(agent);

  await terminateConnections(LISTENER_CONDITION);
  const note = await agent.createNote();

  assert.deepEqual((await pagePromise).records, { notes: [note] });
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
