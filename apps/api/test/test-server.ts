import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';

import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';

import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import * as tables from '../src/db/tables';
import { openDependencies } from '../src/dependencies';
import { addMilliseconds } from '../src/lib/clock';
import { acceptInvite, createInvite } from '../src/modules/team/invite-service';
import { TEST_PASSWORD, TEST_START_TIME } from './constants';
import { createRecordFactory } from './record-factory';
import { createTestEnvironment } from './test-environment';

const TABLE_NAMES = Object.values(tables)
  .filter((table) => is(table, PgTable))
  .map(getTableName);

function createFakeClock() {
  let timestamp = TEST_START_TIME;
  return {
    getTimestamp: () => timestamp,
    setTimestamp: (value) => void (timestamp = value),
    advanceTime: (durationMs) => void (timestamp = addMilliseconds(timestamp, durationMs)),
  };
}

/** Returns a JSON client of the API at `baseUrl`, with the record factory's methods. */
export function createApiClient(baseUrl, sessionToken?) {
  return createRecordFactory(async (method, path, body) => {
    const response = await fetch(baseUrl + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  });
}

/** Starts the API on a loopback port, with its own database, SMTP listener and fake clock. */
export async function createTestServer(variables = {}, configureApp?) {
  const environment = await createTestEnvironment();
  const config = parseConfig({ ...environment.variables, ...variables });
  const logLines = [];
  const dependencies = {
    ...(await openDependencies(config)),
    clock: createFakeClock(),
    logStream: { write: (line) => logLines.push(line) },
  };
  const app = await createApp(dependencies, configureApp);
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  config.PUBLIC_URL = baseUrl;

  /** Creates an active agent, and returns an API client that is signed in as that agent. */
  async function createAgent({
    name = 'Paul Roche',
    email = `${randomUUID()}@atlas.example`,
    isAdmin = false,
  } = {}) {
    const { inviteUrl } = await createInvite(dependencies, { email, isAdmin, invitedBy: null });
    const token = inviteUrl.split('/').at(-1);
    const session = await acceptInvite(dependencies, { token, name, password: TEST_PASSWORD });
    return { ...session, ...createApiClient(baseUrl, session.sessionToken) };
  }

  return {
    ...dependencies,
    app,
    baseUrl,
    logLines,
    smtpListener: environment.smtpListener,
    anonymous: createApiClient(baseUrl),
    createAgent,
    createAdmin: (overrides = {}) =>
      createAgent({ name: 'Claire Vidal', isAdmin: true, ...overrides }),
    async resetState() {
      await dependencies.database.runWriteTransaction((transaction) =>
        transaction.execute(sql.raw(`TRUNCATE ${TABLE_NAMES.join(', ')}`)),
      );
      dependencies.clock.setTimestamp(TEST_START_TIME);
      Object.assign(environment.smtpListener, { mails: [], isRejecting: false });
      logLines.length = 0;
    },
    async close() {
      await app.close();
      await dependencies.database.close();
      await environment.close();
    },
  };
}

/** Starts one server for the current node:test file, and empties it before each test. */
export async function setUpTestServer(variables = {}, configureApp?) {
  const server = await createTestServer(variables, configureApp);
  beforeEach(() => server.resetState());
  after(() => server.close());
  return server;
}
