import { randomUUID } from 'node:crypto';

import { CACHE_KEY_PREFIX } from '../../constants/storage-keys';
import { overlayPendingEdits } from '../../stores/selectors/pending-edits';
import { buildNoteBody, getEditIndex, runNoteEdit } from './edit-log';

/** Devices edit only the newest records, so that their edits often conflict. */
const CANDIDATE_COUNT = 3;
const MAX_WRITES_BEFORE_TERMINATION = 8;

function pickItem(items, choice) {
  return items[choice % items.length];
}

function getVisibleRecords(device, collection) {
  const storedRecords = device.getReplica()[collection].values();
  return overlayPendingEdits(collection, storedRecords, device.getQueue().pendingMutations).map(
    ({ record }) => record,
  );
}

function pickNote({ device, choice }, { includesOtherAuthors = false } = {}) {
  const notes = getVisibleRecords(device, 'notes')
    .filter(({ authorId }) => includesOtherAuthors || authorId === device.agent.id)
    .sort((left, right) => getEditIndex(left) - getEditIndex(right));
  return pickItem(notes.slice(-CANDIDATE_COUNT), choice);
}

/** Each action takes `{ device, editLog, choice }`; `choice` is a random non-negative integer. */
export const ACTIONS = {
  createNote: (step) =>
    runNoteEdit(step, { operation: 'create' }, (queuedEdits, editIndex) => {
      const body = buildNoteBody(editIndex, step.choice % 4 === 0);
      const input = { body, clientId: null, opportunityId: null };
      return queuedEdits.createNote(input, step.device.agent.id);
    }),
  async updateNote(step) {
    const baseNote = pickNote(step);
    if (!baseNote) return;
    await runNoteEdit(step, { operation: 'update', baseNote }, (queuedEdits, editIndex) => {
      const body = buildNoteBody(editIndex, step.choice % 2 === 0);
      return queuedEdits.updateNote({ ...baseNote, body });
    });
  },
  async deleteNote(step) {
    const baseNote = pickNote(step, { includesOtherAuthors: step.device.agent.isAdmin });
    if (!baseNote) return;
    await runNoteEdit(step, { operation: 'delete', baseNote }, (queuedEdits) =>
      queuedEdits.deleteNote(baseNote),
    );
  },
  async retryRejectedEdit({ device, editLog, choice }) {
    const mutation = pickItem(device.getQueue().rejectedMutations, choice);
    if (!mutation) return;
    if (mutation.collection === 'notes') editLog[getEditIndex(mutation.record)].isRetried = true;
    await device.runOperation(({ queuedEdits }) => queuedEdits.retryMutation(mutation));
  },
  editTodo: ({ device, choice }) =>
    device.runOperation(({ queuedEdits }) => {
      const todo = getVisibleRecords(device, 'todos')[choice % CANDIDATE_COUNT];
      const values = { text: `To-do ${choice}`, dueDate: null, clientId: null, done: false };
      if (!todo) return queuedEdits.createTodo(values, device.agent.id);
      if (choice % 5 === 0) return queuedEdits.deleteTodo(todo);
      return queuedEdits.updateTodo({ ...todo, ...values, done: !todo.done });
    }),
  editClient: ({ device, choice }) =>
    device.runOperation(({ records }) => {
      const client = [...device.getReplica().clients.values()][choice % CANDIDATE_COUNT];
      const values = { type: 'player', firstName: '', lastName: `Client ${choice}` };
      return client
        ? records.updateRecord('clients', { ...client, ...values })
        : records.createRecord('clients', { id: randomUUID(), ...values });
    }),

  syncAndReplay: ({ device }) => device.syncAndReplay(),
  setConnectivity: ({ device, choice }) => device.network.setOnline(choice % 3 !== 0),
  setStorageFull: ({ device, choice }) => void (device.storage.isFull = choice % 3 === 0),
  restartProcess: ({ device }) => device.restartProcess(),
  scheduleTermination({ device, choice }) {
    device.appProcess.remainingWriteCount = choice % MAX_WRITES_BEFORE_TERMINATION;
  },
  corruptCache({ device: { storage }, choice }) {
    const cacheKeys = [...storage.values.keys()].filter((key) => key.startsWith(CACHE_KEY_PREFIX));
    const key = pickItem(cacheKeys, choice);
    if (key) storage.values.set(key, storage.values.get(key).slice(0, -1));
  },
  async signOutAndIn({ device }) {
    await device.runOperation(({ session }) => session.endSession('session_ended'));
    if (device.appProcess.isRunning) await device.signIn();
  },
};
