// Installed apps hold unsent edits in this format. To change it, add a new key and a migration.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestServer } from '../apps/api/test/test-server';
import { queueNote, setUpDevices } from './simulation/device-scenario';

const server = await setUpTestServer();
const startDevice = setUpDevices(server);

function buildUuid(index) {
  return `00000000-0000-4000-8000-00000000000${index}`;
}

function getQueueKey(agentId) {
  return `offline-queue.v1.${agentId}`;
}

function buildVersion1Queue(agentId) {
  const note = {
    id: buildUuid(2),
    updatedAt: '1970-01-01T00:00:00.000Z',
    createdAt: '2025-03-01T10:00:00.000Z',
    authorId: agentId,
    clientId: null,
    opportunityId: null,
    body: 'Met the coach',
  };
  const todo = {
    id: buildUuid(4),
    updatedAt: '1970-01-01T00:00:00.000Z',
    agentId,
    clientId: null,
    text: 'Call the club',
    dueDate: '2025-03-02',
    done: false,
  };
  const deletedNote = { ...note, id: buildUuid(0), updatedAt: '2025-02-01T08:30:00.123Z' };
  const doneTodo = { ...todo, done: true };

  return {
    pendingMutations: [
      { mutationId: buildUuid(3), collection: 'notes', operation: 'create', record: note },
      { mutationId: buildUuid(5), collection: 'todos', operation: 'create', record: todo },
      { mutationId: buildUuid(6), collection: 'todos', operation: 'update', record: doneTodo },
      { mutationId: buildUuid(7), collection: 'notes', operation: 'delete', record: deletedNote },
    ],
    rejectedMutations: [
      {
        mutationId: buildUuid(1),
        collection: 'notes',
        operation: 'update',
        record: deletedNote,
        reason: 'deleted',
      },
    ],
  };
}

test('the queue is written in the version 1 format', async () => {
  const device = await startDevice(await server.createAgent());
  const { adapters, queuedEdits } = device.services;
  const expectedQueue = buildVersion1Queue(device.agent.id);
  const deletedNote = expectedQueue.rejectedMutations[0].record;
  let uuidCount = 0;
  adapters.random.createUuid = () => buildUuid(++uuidCount);

  await queuedEdits.updateNote(deletedNote);
  await device.syncAndReplay();
  device.network.setOnline(false);
  await queueNote(device, 'Met the coach');
  const todoInput = { text: 'Call the club', dueDate: '2025-03-02', clientId: null, done: false };
  await queuedEdits.createTodo(todoInput, device.agent.id);
  await queuedEdits.updateTodo({ ...device.getQueue().pendingMutations[1].record, done: true });
  await queuedEdits.deleteNote(deletedNote);

  const storedJson = device.storage.values.get(getQueueKey(device.agent.id));
  assert.deepEqual(JSON.parse(storedJson), expectedQueue);
});

test('a queue in the version 1 format is read and replayed', async () => {
  const agent = await server.createAgent();
  const device = await startDevice(agent);
  const storedQueue = buildVersion1Queue(device.agent.id);
  device.storage.values.set(getQueueKey(device.agent.id), JSON.stringify(storedQueue));

  await device.restartProcess();
  await device.syncAndReplay();

  assert.equal((await agent.get(`/notes/${buildUuid(2)}`)).body.body, 'Met the coach');
  assert.equal((await agent.get(`/todos/${buildUuid(4)}`)).body.done, true);
  assert.deepEqual(device.getQueue(), { ...storedQueue, pendingMutations: [] });
});
