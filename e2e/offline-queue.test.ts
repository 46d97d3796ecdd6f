import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MAX_TEXT_LENGTH } from '@openside/domain';

import { setUpTestServer } from '../apps/api/test/test-server';
import { queueNote, reconnectDevice, setUpDevices } from './simulation/device-scenario';

const PROBLEM_TYPE = 'application/problem+json';

const server = await setUpTestServer();
const startDevice = setUpDevices(server);
let agent, device;

beforeEach(async () => {
  agent = await server.createAdmin();
  device = await startDevice(agent);
});

async function getStoredBodies() {
  return (await agent.getItems('/notes')).map(({ body }) => body);
}

function getRejections() {
  return device.getQueue().rejectedMutations.map(({ reason, record }) => [reason, record.body]);
}

function retryFirstRejection() {
  return device.services.queuedEdits.retryMutation(device.getQueue().rejectedMutations[0]);
}

function applyFaultToWrites(fault) {
  device.network.chooseFault = ({ method }) => (method === 'GET' ? undefined : fault);
}

/** Returns a stored note that has an edit with body "Mine" waiting on the offline device. */
async function editNoteOffline() {
  const note = await agent.createNote();
  await device.syncAndReplay();
  device.network.setOnline(false);
  await device.services.queuedEdits.updateNote({ ...note, body: 'Mine' });
  return note;
}

test('consecutive edits of a new note survive a restart and replay without a conflict', async () => {
  device.network.setOnline(false);
  await queueNote(device, 'First');
  const [{ record }] = device.getQueue().pendingMutations;
  await device.services.queuedEdits.updateNote({ ...record, body: 'Second' });
  await device.services.queuedEdits.updateNote({ ...record, body: 'Third' });

  await device.restartProcess();
  await reconnectDevice(device);

  assert.deepEqual(await getStoredBodies(), ['Third']);
  assert.deepEqual(getRejections(), []);
});

test('a to-do update whose response was lost is not a conflict', async () => {
  const todo = await agent.createTodo();
  applyFaultToWrites('drop_response');
  await device.services.queuedEdits.updateTodo({ ...todo, done: true });
  await device.syncAndReplay();

  await reconnectDevice(device);

  assert.deepEqual(device.getQueue(), { pendingMutations: [], rejectedMutations: [] });
  assert.equal(device.getReplica().todos.get(todo.id).done, true);
});

test('an edit queued behind a repeated create conflicts with an edit made elsewhere', async () => {
  applyFaultToWrites('drop_response');
  await queueNote(device, 'First');
  const [{ record }] = device.getQueue().pendingMutations;
  await device.services.queuedEdits.updateNote({ ...record, body: 'Mine' });
  await device.syncAndReplay();
  const [storedNote] = await agent.getItems('/notes');
  await agent.put(`/notes/${record.id}`, { ...storedNote, body: 'Theirs' });

  await reconnectDevice(device);

  assert.deepEqual(await getStoredBodies(), ['Theirs']);
  assert.deepEqual(getRejections(), [['conflict', 'Mine']]);
});

for (const [description, status, contentType, body] of [
  ['a 429', 429, PROBLEM_TYPE, '{"code":"RATE_LIMITED"}'],
  ['a 500', 500, PROBLEM_TYPE, '{"code":"INTERNAL_ERROR"}'],
  ['a proxy’s 502', 502, 'text/html', 'Bad Gateway'],
  ['a proxy’s 401', 401, 'text/html', 'Unauthorized'],
  ['a captive portal’s page', 200, 'text/html', '<h1>Train Wi-Fi</h1>'],
  ['a captive portal’s plain text', 200, 'text/plain', 'OK'],
]) {
  test(`an edit that gets ${description} is sent again`, async () => {
    applyFaultToWrites({ status, contentType, body });
    await queueNote(device, 'Mine');
    await device.syncAndReplay();

    await reconnectDevice(device);

    assert.deepEqual(await getStoredBodies(), ['Mine']);
  });
}

test('the queue continues after a refused edit', async () => {
  const note = await editNoteOffline();
  await queueNote(device, 'Later');
  await agent.delete(`/notes/${note.id}`);

  await reconnectDevice(device);

  assert.deepEqual(await getStoredBodies(), ['Later']);
  assert.deepEqual(getRejections(), [['deleted', 'Mine']]);
});

test('retrying a note on a deleted opportunity stores it without the opportunity', async () => {
  const { id: opportunityId } = await agent.createOpportunity();
  await agent.delete(`/opportunities/${opportunityId}`);
  await queueNote(device, 'Mine', { opportunityId });
  await device.syncAndReplay();

  await retryFirstRejection();
  await device.syncAndReplay();

  assert.deepEqual(await getStoredBodies(), ['Mine']);
});

test('retrying a conflict before the first sync creates no second note', async () => {
  const note = await editNoteOffline();
  await agent.put(`/notes/${note.id}`, { ...note, body: 'Theirs' });
  await reconnectDevice(device);
  device.network.setOnline(false);
  await device.services.session.endSession('session_ended');
  await device.signIn();

  await retryFirstRejection();
  await reconnectDevice(device);

  assert.deepEqual(await getStoredBodies(), ['Theirs']);
  assert.deepEqual(getRejections(), [['conflict', 'Mine']]);
});

test('a full queue refuses the next edit and stays readable on Android', async () => {
  device.network.setOnline(false);
  const results = [];
  while (results.at(-1)?.ok !== false) {
    results.push(await queueNote(device, '語'.repeat(MAX_TEXT_LENGTH)));
  }

  await device.restartProcess();

  assert.equal(results.at(-1).error.code, 'QUEUE_FULL');
  assert.equal(device.getQueue().pendingMutations.length, results.length - 1);
});

test('an unreadable queue is reported and does not block later edits', async () => {
  device.storage.values.set(`offline-queue.v1.${agent.agent.id}`, '{"pendingMut');

  await device.restartProcess();
  await queueNote(device, 'Later');
  await device.syncAndReplay();

  assert.match(device.services.stores.feedback.getState().toast.message, /could not be read/);
  assert.deepEqual(await getStoredBodies(), ['Later']);
});
