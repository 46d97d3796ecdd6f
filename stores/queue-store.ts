import type { Note, Todo } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A record as the user left it. Its `updatedAt` is the version that the edit is based on. */
export type QueuedRecord =
  { collection: 'notes'; record: Note } | { collection: 'todos'; record: Todo };

export type QueuedEdit = QueuedRecord & { operation: 'create' | 'update' | 'delete' };

export type Mutation = QueuedEdit & { mutationId: string };

export type RejectionReason = 'conflict' | 'deleted' | 'forbidden' | 'invalid';

export type RejectedMutation = Mutation & { reason: RejectionReason };

/** Stored on the device as JSON. A change to this shape needs a new key and a migration. */
export interface QueueState {
  /** In replay order. */
  pendingMutations: Mutation[];
  /** The "Not synced" list. */
  rejectedMutations: RejectedMutation[];
}

export function createQueueStore(): StoreApi<QueueState> {
  return createStore<QueueState>(() => ({ pendingMutations: [], rejectedMutations: [] }));
}
