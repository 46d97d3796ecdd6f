import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { syncPageSchema } from '@openside/domain';

import { createConnectionMonitor } from '../../../test/connection-monitor';
import { setUpTestServer } from '../../../test/test-server';
import { findRecords } from '../../db/records';
import { clubs } from '../../db/tables';
import { SYNC_PAGE_SIZE } from './repository';

const server = await setUpTestServer({ RATE_LIMIT_PER_MINUTE: '100000' });
const { startWaitingSync } = createConnectionMonitor(server.config.DATABASE_URL);
let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

async function readPage(cursor = '') {
  return (await admin.get(`/sync?cursor=${cursor}`)).body;
}

test('a synced record equals its REST representation', async () => {
  const client = await admin.createClient({ birthDate: '1999-12-31', nationality: ['FR'] });
  await admin.createContract({ clientId: client.id, salary: 120000.5 });
  const { records } = syncPageSchema.parse(await readPage());
  assert.deepEqual(records.clients, [client]);
  assert.deepEqual(records.contracts, await admin.getItems('/contracts'));
});

test('a page holds only the changes after its cursor', async () => {
  const deletedClub = await admin.createClub();
  const { cursor } = await readPage();
  const client = await admin.createClient();
  await admin.delete(`/clubs/${deletedClub.id}`);
  const { records, deletedIds } = await readPage(cursor);
  assert.deepEqual(
    { records, deletedIds },
    { records: { clients: [client] }, deletedIds: { clubs: [deletedClub.id] } },
  );
});

test('the to-dos of another agent are not synced', async () => {
  await (await server.createAgent()).createTodo();
  const ownTodo = await admin.createTodo();
  assert.deepEqual((await readPage()).records.todos, [ownTodo]);
});

test('a waiting request returns a later write before its timeout', async () => {
  const { pendingResponse } = await startWaitingSync(admin);
  const client = await admin.createClient();
  assert.deepEqual((await pendingResponse).body.records.clients, [client]);
});

test('a cursor from another epoch restarts the sync', async () => {
  const { resetRequired, records } = await readPage('0000000000000000.1');
  assert.deepEqual([resetRequired, records.agents], [true, [admin.agent]]);
});

test('a cursor ahead of the server restarts the sync', async () => {
  assert.equal((await readPage(`${(await readPage()).cursor}000`)).resetRequired, true);
});

test('changes beyond the page size arrive on the next page', async () => {
  const values = Array.from({ length: SYNC_PAGE_SIZE }, () => ({ name: 'Club', country: 'FR' }));
  await server.database.runWriteTransaction((transaction) =>
    transaction.insert(clubs).values(values),
  );
  const firstPage = await readPage();
  const secondPage = await readPage(firstPage.cursor);
  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  assert.equal(firstPage.records.clubs.length + secondPage.records.clubs.length, SYNC_PAGE_SIZE);
});

test('a reader that syncs during ten concurrent writers ends equal to the database', async () => {
  async function writeNotes(writer) {
    for (let index = 0; index < 20; index += 1) {
      const note = await writer.createNote();
      if (index % 3 === 0) await writer.put(`/notes/${note.id}`, { ...note, body: 'Edited' });
      if (index % 4 === 0) await writer.delete(`/notes/${note.id}`);
    }
  }
  const replica = new Map();
  let cursor;
  async function applyNextPage() {
    const page = await readPage(cursor);
    page.records.notes?.forEach((note) => replica.set(note.id, note));
    page.deletedIds.notes?.forEach((id) => replica.delete(id));
    cursor = page.cursor;
  }
  const writers = await Promise.all(Array.from({ length: 10 }, () => server.createAgent()));

  let isWriting = true;
  const writes = Promise.all(writers.map(writeNotes)).finally(() => (isWriting = false));
  while (isWriting) await applyNextPage();
  await writes;
  await applyNextPage();

  const storedNotes = await findRecords(server.database.reader, 'notes');
  assert.equal(storedNotes.length, 150);
  assert.deepEqual(replica, new Map(storedNotes.map((note) => [note.id, note])));
});
