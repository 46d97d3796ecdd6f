import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MAX_TEXT_LENGTH } from '@openside/domain';

import { notes } from '../apps/api/src/db/tables';
import { SYNC_PAGE_SIZE } from '../apps/api/src/modules/sync/repository';
import { TEST_START_TIME } from '../apps/api/test/constants';
import { setUpTestServer } from '../apps/api/test/test-server';
import { waitUntil } from '../apps/api/test/wait-until';
import { getCacheChunkKey, STORAGE_KEYS } from '../constants/storage-keys';
import { queueNote, reconnectDevice, setUpDevices } from './simulation/device-scenario';
import { assertReplicaEqualsDatabase } from './simulation/invariants';

/** Each character takes 3 bytes in UTF-8, the most per UTF-16 code unit. */
const LONGEST_BODY = '語'.repeat(MAX_TEXT_LENGTH);

const server = await setUpTestServer();
const startDevice = setUpDevices(server);
let agent;

beforeEach(async () => {
  agent = await server.createAdmin();
});

function insertNotes(noteCount, body) {
  const values = { body, authorId: agent.agent.id, createdAt: TEST_START_TIME };
  return server.database.runWriteTransaction((transaction) =>
    transaction.insert(notes).values(Array(noteCount).fill(values)),
  );
}

/** Waits for the last write of the launch, then returns the keys that `operation` writes. */
async function recordWrittenKeys({ storage }, operation) {
  await waitUntil(() => storage.values.has(STORAGE_KEYS.cachedFeed));
  storage.writtenKeys.length = 0;
  await operation();
  return new Set(storage.writtenKeys);
}

async function restartOffline(device) {
  device.network.setOnline(false);
  await device.restartProcess();
}

/** Saves `club`, and resolves to a function that delivers the response to the device. */
async function saveWithHeldResponse(device, club) {
  device.network.injectFault('PUT /clubs', 'hold_response');
  const save = device.services.records.updateRecord('clubs', { ...club, name: 'Older name' });
  await waitUntil(() => device.network.heldResponses.length > 0);
  return function deliverResponse() {
    device.network.releaseResponses();
    return save;
  };
}

test('a 3 MB collection is cached in values of at most 1 MB, and loads offline', async () => {
  await insertNotes(100, LONGEST_BODY);
  const device = await startDevice(agent);

  await restartOffline(device);

  const byteLengths = [...device.storage.values.values()].map((json) => Buffer.byteLength(json));
  assert.ok(Math.max(...byteLengths) <= 1_000_000);
  await assertReplicaEqualsDatabase(device, server.database);
});

test('a change rewrites only its own chunk, and then the cursor', async () => {
  await insertNotes(100, LONGEST_BODY);
  const device = await startDevice(agent);
  const chunkKey = getCacheChunkKey('notes', 1);
  const [note] = JSON.parse(device.storage.values.get(chunkKey));

  const writtenKeys = await recordWrittenKeys(device, async () => {
    await agent.put(`/notes/${note.id}`, { ...note, body: 'Shortened' });
    await device.syncAndReplay();
  });

  writtenKeys.delete(STORAGE_KEYS.cachedFeed);
  assert.deepEqual([...writtenKeys], [chunkKey, STORAGE_KEYS.cacheManifest]);
});

test('a sync with no change stores and publishes nothing', async () => {
  await agent.createClient();
  const device = await startDevice(agent);
  const initialReplica = device.getReplica();

  const writtenKeys = await recordWrittenKeys(device, device.syncAndReplay);

  assert.deepEqual([...writtenKeys], []);
  assert.equal(device.getReplica(), initialReplica);
});

for (const [description, key, json] of [
  ['a corrupt clients chunk', getCacheChunkKey('clients', 0), '[{"id":'],
  ['a corrupt notes chunk', getCacheChunkKey('notes', 0), '{}'],
  ['a missing chunk', getCacheChunkKey('clients', 0), null],
  ['a corrupt manifest', STORAGE_KEYS.cacheManifest, '{"cursor":'],
]) {
  test(`${description} leads to a full sync and leaves the queue intact`, async () => {
    await Promise.all([agent.createClient(), agent.createNote({ body: 'Cached' })]);
    const device = await startDevice(agent);
    device.network.setOnline(false);
    await queueNote(device, 'Queued');
    device.storage.values.set(key, json);

    await device.restartProcess();
    await reconnectDevice(device);

    const bodies = (await agent.getItems('/notes')).map(({ body }) => body);
    assert.deepEqual(bodies.sort(), ['Cached', 'Queued']);
    await assertReplicaEqualsDatabase(device, server.database);
  });
}

test('a cursor from another epoch replaces the replica and keeps the queue', async () => {
  const client = await agent.createClient();
  const device = await startDevice(agent);
  device.network.setOnline(false);
  await queueNote(device, 'Queued');
  const { values } = device.storage;
  const manifest = JSON.parse(values.get(STORAGE_KEYS.cacheManifest));
  values.set(STORAGE_KEYS.cacheManifest, JSON.stringify({ ...manifest, cursor: 'other.1' }));
  values.set(getCacheChunkKey('clients', 0), JSON.stringify([{ ...client, id: 'not-restored' }]));

  await device.restartProcess();
  await reconnectDevice(device);

  assert.equal((await agent.getItems('/notes')).length, 1);
  await assertReplicaEqualsDatabase(device, server.database);
});

test('a sync of two pages completes when every second request fails', async () => {
  const device = await startDevice(agent);
  await restartOffline(device);
  await insertNotes(SYNC_PAGE_SIZE + 1, 'Short');
  let requestCount = 0;
  device.network.chooseFault = () => (++requestCount % 2 === 0 ? 'drop_request' : undefined);

  device.network.setOnline(true);
  await waitUntil(() => device.getReplica().notes.size > 0);

  await assertReplicaEqualsDatabase(device, server.database);
});

test('a late response does not replace a newer version', async () => {
  const club = await agent.createClub();
  const device = await startDevice(agent);
  const deliverResponse = await saveWithHeldResponse(device, club);
  const [savedClub] = await agent.getItems('/clubs');
  await agent.put(`/clubs/${club.id}`, { ...savedClub, name: 'Newer name' });
  await device.syncAndReplay();

  await deliverResponse();

  assert.equal(device.getReplica().clubs.get(club.id).name, 'Newer name');
});

test('a late response does not restore a deleted record', async () => {
  const club = await agent.createClub();
  const device = await startDevice(agent);
  const deliverResponse = await saveWithHeldResponse(device, club);
  await agent.delete(`/clubs/${club.id}`);
  await device.syncAndReplay();

  await deliverResponse();

  assert.equal(device.getReplica().clubs.size, 0);
});

test('a response that arrives after sign-out is discarded', async () => {
  const club = await agent.createClub();
  const device = await startDevice(agent);
  const deliverResponse = await saveWithHeldResponse(device, club);
  await device.services.session.endSession('requested');

  await deliverResponse();

  assert.equal(device.getReplica().clubs.size, 0);
  assert.deepEqual(await device.storage.getAllKeys(), []);
});

test('changes that a full storage refused are cached by the first sync after it has space', async () => {
  const device = await startDevice(agent);
  device.storage.isFull = true;
  await agent.createClient();
  await device.syncAndReplay();

  device.storage.isFull = false;
  await device.syncAndReplay();

  await restartOffline(device);
  await assertReplicaEqualsDatabase(device, server.database);
});
