// SIMULATION_SEQUENCE_COUNT and SIMULATION_FIRST_SEED select other sequences than the default ones.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_TEXT_LENGTH } from '@openside/domain';

import { setUpTestServer } from '../apps/api/test/test-server';
import { MAX_CHUNK_LENGTH } from '../services/sync/chunked-collection';
import { ACTIONS } from './simulation/actions';
import { buildNoteBody } from './simulation/edit-log';
import { assertNoteInvariants, assertReplicaEqualsDatabase } from './simulation/invariants';
import { readNoteHistories, startNoteHistory } from './simulation/note-history';
import { generateSequence } from './simulation/sequence';
import { createSimulatedDevice } from './simulation/simulated-device';

const SEQUENCE_COUNT = Number(process.env.SIMULATION_SEQUENCE_COUNT ?? 8);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);

const server = await setUpTestServer({ RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'error' });

/** Almost fills the first notes chunk, so that the sequence's edits cross a chunk boundary. */
async function fillFirstChunk(author, editLog) {
  while (editLog.length < MAX_CHUNK_LENGTH / MAX_TEXT_LENGTH - 2) {
    const editIndex = editLog.length;
    await author.createNote({ body: buildNoteBody(editIndex, true) });
    editLog.push({ editIndex, createIndex: editIndex, operation: 'create', isConfirmed: true });
  }
}

async function runSequence({ steps, faultPatterns }, devices, editLog) {
  for (const [deviceIndex, faults] of faultPatterns.entries()) {
    let requestCount = 0;
    devices[deviceIndex].network.chooseFault = () => faults[requestCount++ % faults.length];
  }
  for (const { actionName, deviceIndex, choice } of steps) {
    const device = devices[deviceIndex];
    if (!device.appProcess.isRunning) await device.restartProcess();
    await ACTIONS[actionName]({ device, editLog, choice });
  }
}

async function removeFaults(device) {
  device.storage.isFull = false;
  device.appProcess.remainingWriteCount = Infinity;
  device.network.chooseFault = () => undefined;
  device.network.setOnline(true);
  if (!device.appProcess.isRunning) await device.restartProcess();
}

async function assertConvergence(devices) {
  for (const device of devices) {
    await device.syncAndReplay();
    assert.deepEqual(device.getQueue().pendingMutations, []);
  }
  for (const device of devices) {
    await device.syncAndReplay();
    await assertReplicaEqualsDatabase(device, server.database);
    // A record missing from the cache, but older than its cursor, would stay missing from here on.
    await device.restartProcess();
    await device.syncAndReplay();
    await assertReplicaEqualsDatabase(device, server.database);
  }
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCE_COUNT; seed += 1) {
  test(`three devices converge and lose no edit under the faults of seed ${seed}`, async (t) => {
    const [agent, admin] = await Promise.all([server.createAgent(), server.createAdmin()]);
    const editLog = [];
    await startNoteHistory(server.database);
    if (seed % 4 === 0) await fillFirstChunk(await server.createAgent(), editLog);
    const devices = await Promise.all(
      [agent, agent, admin].map((session) => createSimulatedDevice(server.baseUrl, session)),
    );
    t.after(() => devices.forEach((device) => device.close()));

    await runSequence(generateSequence(seed), devices, editLog);
    await Promise.all(devices.map(removeFaults));

    await assertConvergence(devices);
    assertNoteInvariants({
      devices,
      editLog,
      notes: await admin.getItems('/notes?limit=500'),
      feedItems: await admin.getItems('/feed?limit=500'),
      noteHistories: await readNoteHistories(server.database),
    });
    assert.deepEqual(server.logLines, []);
  });
}
