import assert from 'node:assert/strict';

import { COLLECTION_NAMES } from '@openside/domain';

import { findRecords } from '../../apps/api/src/db/records';
import { getEditIndex } from './edit-log';

function indexRecords(records) {
  return new Map(records.map((record) => [record.id, record]));
}

export async function assertReplicaEqualsDatabase(device, database) {
  for (const collection of COLLECTION_NAMES) {
    const filter = collection === 'todos' ? { agentId: device.agent.id } : {};
    const records = await findRecords(database.reader, collection, filter);
    assert.deepEqual(indexRecords(device.getReplica()[collection].values()), indexRecords(records));
  }
}

function getRejectedNoteMutations(device) {
  return device.getQueue().rejectedMutations.filter(({ collection }) => collection === 'notes');
}

function assertNotesExistOnce({ editLog, notes }) {
  for (const { editIndex, createIndex, isConfirmed } of editLog) {
    if (editIndex !== createIndex) continue;
    const hasDeletion = editLog.some(
      (edit) => edit.createIndex === createIndex && edit.operation === 'delete',
    );
    if (hasDeletion) continue;
    const noteCount = notes.filter(
      (note) => editLog[getEditIndex(note)].createIndex === createIndex,
    ).length;
    const expectedCounts = isConfirmed === undefined ? [0, 1] : [Number(isConfirmed)];
    assert.ok(expectedCounts.includes(noteCount), `Note ${createIndex} exists ${noteCount} times`);
  }
}

function assertDeletionsApplied({ editLog, notes }) {
  for (const { editIndex, operation, isConfirmed, baseNote } of editLog) {
    if (operation !== 'delete' || !isConfirmed) continue;
    assert.ok(!notes.some(({ id }) => id === baseNote.id), `Deletion ${editIndex} was lost`);
  }
}

function assertOneFeedItemPerNote({ notes, feedItems }) {
  assert.deepEqual(feedItems.map(({ refId }) => refId).sort(), notes.map(({ id }) => id).sort());
}

/** A retry of a deleted note creates a new note at the time of the retry, so it is exempt. */
function assertFeedOrder({ devices, editLog, feedItems, noteHistories }) {
  const edits = feedItems.map(({ refId }) => editLog[noteHistories.get(refId)[0]]);
  for (const device of devices) {
    const editIndexes = edits
      .filter((edit) => edit.device === device && !edit.isRetried)
      .map(({ editIndex }) => editIndex);
    assert.deepEqual(
      editIndexes,
      editIndexes.toSorted((left, right) => right - left),
    );
  }
}

function assertNoTextLost({ editLog, noteHistories }) {
  const storedIndexes = [...noteHistories.values()].flat();
  for (const { editIndex, operation, isConfirmed, device } of editLog) {
    if (operation === 'delete' || !isConfirmed || storedIndexes.includes(editIndex)) continue;
    assert.ok(
      getRejectedNoteMutations(device).some(({ record }) => getEditIndex(record) === editIndex),
      `Edit ${editIndex} was neither stored nor rejected`,
    );
  }
}

function assertNoUnseenOverwrite({ editLog, noteHistories }) {
  for (const history of noteHistories.values()) {
    for (const [previousIndex, editIndex] of history.slice(1).entries()) {
      const { isRetried, baseNote } = editLog[editIndex];
      assert.ok(
        isRetried || getEditIndex(baseNote) === history[previousIndex],
        `Edit ${editIndex} overwrote edit ${history[previousIndex]} without a conflict`,
      );
    }
  }
}

function assertNoFalseConflict({ devices, editLog }) {
  for (const device of devices) {
    for (const { record, reason } of getRejectedNoteMutations(device)) {
      assert.ok(
        editLog.some((edit) => edit.baseNote?.id === record.id && edit.device !== device) ||
          editLog[getEditIndex(record)].isRetried,
        `Edit ${getEditIndex(record)} was rejected as ${reason}, but no other device made an edit`,
      );
    }
  }
}

/** `outcome.noteHistories` maps each note id to the edit indexes of its versions, oldest first. */
export function assertNoteInvariants(outcome) {
  assertNotesExistOnce(outcome);
  assertDeletionsApplied(outcome);
  assertOneFeedItemPerNote(outcome);
  assertFeedOrder(outcome);
  assertNoTextLost(outcome);
  assertNoUnseenOverwrite(outcome);
  assertNoFalseConflict(outcome);
}
