import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildNote } from '../../test/builders';
import { RecordMap } from './record-map';

const notes = Array.from({ length: 40 }, () => buildNote());
const [firstNote, secondNote] = notes;
const editedNote = { ...firstNote, body: 'Edited' };
const original = new RecordMap().applyChanges(notes, []);
const changed = original.applyChanges([editedNote], [secondNote.id]);

test('applyChanges replaces and deletes records', () => {
  assert.deepEqual(new Set(changed.values()), new Set([editedNote, ...notes.slice(2)]));
});

test('applyChanges leaves the original map unchanged', () => {
  assert.deepEqual(new Set(original.values()), new Set(notes));
});

test('findRecordsNotIn returns only what differs', () => {
  assert.deepEqual(changed.findRecordsNotIn(original), [editedNote]);
  assert.deepEqual(new Set(original.findRecordsNotIn(changed)), new Set([firstNote, secondNote]));
});
