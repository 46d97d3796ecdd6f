import type { Note, NoteInput, Todo, TodoInput, VersionedRecord } from '@openside/domain';

import type { QueuedEdit, RejectedMutation, RejectionReason } from '@/stores/queue-store';

import type { ApiResult } from '../api-result';
import type { ServiceContext } from '../service-context';
import { type QueueService, UNSAVED_VERSION } from './queue-service';

type EnqueueResult = Promise<ApiResult<null>>;

/** Note and to-do edits. They always go through the offline queue, online too. */
export interface QueuedEditService {
  createNote(input: NoteInput, authorId: string): EnqueueResult;
  updateNote(note: Note): EnqueueResult;
  deleteNote(note: Note): EnqueueResult;
  createTodo(input: TodoInput, agentId: string): EnqueueResult;
  updateTodo(todo: Todo): EnqueueResult;
  deleteTodo(todo: Todo): EnqueueResult;
  /** Queues a rejected edit again: over the current version, or as a new record if it is gone. */
  retryMutation(mutation: RejectedMutation): EnqueueResult;
}

function patchRecord<Edit extends QueuedEdit>(edit: Edit, patch: Partial<Note & Todo>): Edit {
  return { ...edit, record: { ...edit.record, ...patch } };
}

export function createQueuedEditService(
  { adapters, stores }: ServiceContext,
  { enqueueEdit }: QueueService,
): QueuedEditService {
  function createIdentity(): VersionedRecord {
    return { id: adapters.random.createUuid(), updatedAt: UNSAVED_VERSION };
  }

  /** Clears references to records that no longer exist, which the server would refuse again. */
  function detachMissingParents(edit: QueuedEdit): QueuedEdit {
    const { replica, isLoaded } = stores.records.getState();
    if (!isLoaded) return edit;
    const { clients, opportunities } = replica;
    const clientId = clients.get(edit.record.clientId ?? '')?.id ?? null;
    if (edit.collection === 'todos') return patchRecord(edit, { clientId });
    const opportunityId = opportunities.get(edit.record.opportunityId ?? '')?.id ?? null;
    return patchRecord(edit, { clientId, opportunityId });
  }

  /** Only the server's `reason` proves a deletion: the replica may not be loaded yet. */
  function retargetEdit(edit: QueuedEdit, reason: RejectionReason): QueuedEdit {
    if (edit.operation === 'delete') return edit;
    if (reason === 'deleted') {
      return { ...patchRecord(edit, createIdentity()), operation: 'create' };
    }
    const storedRecord = stores.records.getState().replica[edit.collection].get(edit.record.id);
    return storedRecord ? patchRecord(edit, { updatedAt: storedRecord.updatedAt }) : edit;
  }

  return {
    createNote(input, authorId) {
      const createdAt = new Date(adapters.clock.getTime()).toISOString();
      const record = { ...input, ...createIdentity(), authorId, createdAt };
      return enqueueEdit({ collection: 'notes', operation: 'create', record });
    },
    updateNote: (record) => enqueueEdit({ collection: 'notes', operation: 'update', record }),
    deleteNote: (record) => enqueueEdit({ collection: 'notes', operation: 'delete', record }),
    createTodo(input, agentId) {
      const record = { ...input, ...createIdentity(), agentId };
      return enqueueEdit({ collection: 'todos', operation: 'create', record });
    },
    updateTodo: (record) => enqueueEdit({ collection: 'todos', operation: 'update', record }),
    deleteTodo: (record) => enqueueEdit({ collection: 'todos', operation: 'delete', record }),
    retryMutation: ({ mutationId, reason, ...edit }) =>
      enqueueEdit(retargetEdit(detachMissingParents(edit), reason), mutationId),
  };
}
