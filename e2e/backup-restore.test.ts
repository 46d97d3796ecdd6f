import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

import { PDF_BYTES, uploadDocument } from '../apps/api/test/document-uploads';
import { createProductionAdmin, startProductionServer } from '../apps/api/test/production-server';
import { createTestEnvironment } from '../apps/api/test/test-environment';
import { createCoreServices } from '../services/core-services';
import { createEmitter } from '../test/fakes/emitter';
import { createHeadlessAdapters } from '../test/fakes/headless-adapters';

// The commands of docs/deployment.md.
const BACKUP_COMMANDS = [
  'pg_dump --format=custom --file=openside.dump "$DATABASE_URL"',
  'tar -cf documents.tar -C "$DOCUMENT_DIRECTORY" .',
];
const RESTORE_COMMANDS = [
  'pg_restore --clean --if-exists --single-transaction --no-owner --dbname="$DATABASE_URL" openside.dump',
  'tar -xf documents.tar -C "$DOCUMENT_DIRECTORY"',
];

const environment = await createTestEnvironment();
const backupDirectory = await mkdtemp(join(tmpdir(), 'openside-backup-'));
let server = await startProductionServer(environment.variables);
const admin = await createProductionAdmin(environment.variables, server.baseUrl);
const device = createCoreServices(
  createHeadlessAdapters({ ...createEmitter(), baseUrl: server.baseUrl }),
);
let backedUpRecords;

function runCommands(commands) {
  return promisify(exec)(commands.join(' && '), {
    cwd: backupDirectory,
    env: { ...process.env, ...environment.variables },
  });
}

before(async () => {
  const { clientId } = await admin.createContract({ salary: 90000.5 });
  await admin.createNote({ clientId });
  const { body: document } = await uploadDocument(server, admin, clientId);
  backedUpRecords = (await admin.get('/sync')).body.records;
  await runCommands(BACKUP_COMMANDS);

  await admin.createClient({ lastName: 'After the backup' });
  await admin.delete(`/documents/${document.id}`);
  await device.session.beginSession(admin);
  await device.sync.refreshReplica();
  device.adapters.appState.setState('background');

  await server.stopProcess();
  await runCommands(RESTORE_COMMANDS);
  server = await startProductionServer({
    ...environment.variables,
    PORT: new URL(server.baseUrl).port,
    PUBLIC_URL: server.baseUrl,
  });
});

after(async () => {
  device.sync.stopSync();
  await server.stopProcess();
  await environment.close();
  await rm(backupDirectory, { recursive: true });
});

function getDeviceClientNames() {
  return [...device.stores.records.getState().replica.clients.values()].map(
    ({ lastName }) => lastName,
  );
}

test('a restore returns every record', async () => {
  assert.deepEqual((await admin.get('/sync')).body.records, backedUpRecords);
});

test('a restore returns the files', async () => {
  const { body: link } = await admin.get(`/documents/${backedUpRecords.documents[0].id}/link`);
  assert.deepEqual(Buffer.from(await (await fetch(link.url)).arrayBuffer()), PDF_BYTES);
});

test('a device that was ahead of the backup resets, also after later writes', async () => {
  assert.ok(getDeviceClientNames().includes('After the backup'));
  // These move the server's change number past the device's cursor.
  for (let index = 0; index < 10; index += 1) await admin.createClub();

  await device.sync.refreshReplica();

  assert.deepEqual(getDeviceClientNames(), ['Barrère']);
});
