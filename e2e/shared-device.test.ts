import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { TEST_PASSWORD } from '../apps/api/test/constants';
import { setUpTestServer } from '../apps/api/test/test-server';
import { waitUntil } from '../apps/api/test/wait-until';
import { getAgentKey } from '../constants/storage-keys';
import { queueNote, reconnectDevice, setUpDevices } from './simulation/device-scenario';
import { assertReplicaEqualsDatabase } from './simulation/invariants';

const server = await setUpTestServer();
const startDevice = setUpDevices(server);
let firstAgent, secondAgent, device, valuesBeforeSignOut;

// Each test starts after a 401 signed out an agent who has a private to-do and an unsent note.
beforeEach(async () => {
  [firstAgent, secondAgent] = await Promise.all([server.createAgent(), server.createAgent()]);
  await firstAgent.createTodo();
  device = await startDevice(firstAgent);
  device.network.setOnline(false);
  await queueNote(device, 'Unsent');
  valuesBeforeSignOut = new Map(device.storage.values);
  await firstAgent.post('/auth/logout');
  await reconnectDevice(device);
});

async function signIn({ agent: { email } }) {
  const response = await server.anonymous.post('/auth/login', { email, password: TEST_PASSWORD });
  await device.services.session.beginSession(response.body);
  await device.syncAndReplay();
}

test('a forced sign-out leaves only the queue in storage', async () => {
  await waitUntil(() => device.storage.values.size <= 1);

  assert.deepEqual(await device.storage.getAllKeys(), [
    getAgentKey('offline-queue', firstAgent.agent.id),
  ]);
  assert.equal(device.services.adapters.secureStorage.values.size, 0);
});

test('the queue is sent at the same agent’s next sign-in', async () => {
  await signIn(firstAgent);

  const [{ body, authorId }] = await secondAgent.getItems('/notes');
  assert.deepEqual([body, authorId], ['Unsent', firstAgent.agent.id]);
});

test('a second agent neither sees nor sends the queue of the first', async () => {
  await signIn(secondAgent);

  assert.deepEqual(device.getQueue(), { pendingMutations: [], rejectedMutations: [] });
  assert.deepEqual(await secondAgent.getItems('/notes'), []);
});

test('a second agent gets only his own replica', async () => {
  await secondAgent.createTodo();

  await signIn(secondAgent);

  await assertReplicaEqualsDatabase({ ...device, agent: secondAgent.agent }, server.database);
});

test('a second agent does not load a cache that the sign-out failed to erase', async () => {
  await waitUntil(() => device.storage.values.size <= 1);
  for (const [key, value] of valuesBeforeSignOut) device.storage.values.set(key, value);
  device.network.setOnline(false);

  await signIn(secondAgent);
  await device.restartProcess();

  assert.equal(device.getReplica().todos.size, 0);
});
