import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';

import { createProductionAdmin, startProductionServer } from '../test/production-server';
import { createTestEnvironment } from '../test/test-environment';
import { createApiClient } from '../test/test-server';

const WRITER_COUNT = 8;
const WRITES_BEFORE_KILL = 60;

function getSortedValues(records, field) {
  return records.map((record) => record[field]).sort();
}

describe('after a SIGKILL during concurrent writes', () => {
  const acknowledgedNotes = [];
  const interruptedNotes = [];
  let environment, server, admin, initialCursor;

  async function writeNotesUntilFailure() {
    for (;;) {
      const values = { id: randomUUID(), body: 'Called the coach' };
      const response = await admin.post('/notes', values).catch(() => null);
      if (!response) return interruptedNotes.push(values);
      assert.equal(response.status, 201);
      acknowledgedNotes.push(response.body);
      if (acknowledgedNotes.length === WRITES_BEFORE_KILL) await server.stopProcess('SIGKILL');
    }
  }

  before(async () => {
    environment = await createTestEnvironment();
    server = await startProductionServer(environment.variables);
    admin = await createProductionAdmin(environment.variables, server.baseUrl);
    initialCursor = (await admin.get('/sync')).body.cursor;

    await Promise.all(Array.from({ length: WRITER_COUNT }, writeNotesUntilFailure));

    server = await startProductionServer(environment.variables);
    admin = createApiClient(server.baseUrl, admin.sessionToken);
  });

  after(async () => {
    await server.stopProcess();
    await environment.close();
  });

  test('every acknowledged write is stored as it was acknowledged', async () => {
    const storedNotes = await admin.getItems('/notes?limit=500');

    assert.deepEqual(
      acknowledgedNotes.map(({ id }) => storedNotes.find((note) => note.id === id)),
      acknowledgedNotes,
    );
  });

  test('a cursor from before the kill yields every stored write', async () => {
    const { body: page } = await admin.get(`/sync?cursor=${initialCursor}`);

    assert.equal(page.resetRequired, false);
    assert.deepEqual(
      getSortedValues(page.records.notes, 'id'),
      getSortedValues(await admin.getItems('/notes?limit=500'), 'id'),
    );
  });

  test('repeating the interrupted writes gives each note one feed item', async () => {
    await Promise.all(interruptedNotes.map((values) => admin.post('/notes', values)));

    assert.deepEqual(
      getSortedValues(await admin.getItems('/feed?limit=500'), 'refId'),
      getSortedValues([...acknowledgedNotes, ...interruptedNotes], 'id'),
    );
  });
});
