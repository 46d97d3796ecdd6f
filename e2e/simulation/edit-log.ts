import { MAX_TEXT_LENGTH } from '@openside/domain';

/** A note's body starts with the index of the edit that wrote it. */
export function getEditIndex({ body }) {
  return Number.parseInt(body, 10);
}

/** Long bodies fill cache chunks, so that an edit can move a note to another chunk. */
export function buildNoteBody(editIndex, isLong) {
  return String(editIndex).padEnd(isLong ? MAX_TEXT_LENGTH : 0, '.');
}

/**
 * Runs `enqueueEdit(queuedEdits, editIndex)` on `device` and appends the edit to `editLog`.
 * `baseNote` is the note as the user saw it. `isConfirmed` stays undefined when the process
 * terminated before the user saw a result.
 */
export async function runNoteEdit({ editLog, device }, { operation, baseNote }, enqueueEdit) {
  const editIndex = editLog.length;
  const createIndex = baseNote ? editLog[getEditIndex(baseNote)].createIndex : editIndex;
  const edit = { editIndex, createIndex, device, operation, baseNote };
  editLog.push(edit);
  const result = await device.runOperation(({ queuedEdits }) =>
    enqueueEdit(queuedEdits, editIndex),
  );
  edit.isConfirmed = result?.ok;
}
