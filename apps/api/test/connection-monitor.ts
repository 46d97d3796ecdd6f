import assert from 'node:assert/strict';

import pg from 'pg';

import { waitUntil } from './wait-until';

/** Shorter than a waiting sync request's own timeout, so only a notification can satisfy it. */
const NOTIFICATION_TIMEOUT_MS = 9_000;

export const LOCK_WAIT_CONDITION = "wait_event = 'advisory'";

/** Observes the connections to a test database. A `condition` is SQL over pg_stat_activity. */
export function createConnectionMonitor(databaseUrl) {
  async function queryRows(statement) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    return (await client.query(statement).finally(() => client.end())).rows;
  }

  /** Evaluates `expression` for each other connection that meets `condition`. */
  function queryConnections(expression, condition = 'true') {
    return queryRows(
      `SELECT ${expression} FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend'
         AND pid <> pg_backend_pid() AND ${condition}`,
    );
  }

  async function terminateConnections(condition?) {
    assert.ok((await queryConnections('pg_terminate_backend(pid, 5000)', condition)).length > 0);
  }

  function waitForConnection(condition) {
    return waitUntil(async () => (await queryConnections('pid', condition)).length > 0);
  }

  /** Starts a sync request, and resolves once it has found no change and waits for one. */
  async function startWaitingSync(agent) {
    const { cursor } = (await agent.get('/sync')).body;
    const [{ now }] = await queryRows('SELECT clock_timestamp()::text AS now');
    const timeout = AbortSignal.timeout(NOTIFICATION_TIMEOUT_MS);
    const pendingResponse = agent
      .get(`/sync?cursor=${cursor}&timeoutSeconds=10`)
      .finally(() => timeout.throwIfAborted());
    await waitForConnection(
      `state = 'idle' AND query LIKE '%postmaster_start_time%' AND query_start > '${now}'
       AND query NOT LIKE '%pg_stat_activity%'`,
    );
    return { pendingResponse };
  }

  return { terminateConnections, waitForConnection, startWaitingSync };
}
