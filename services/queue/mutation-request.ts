import { type Note, noteSchema, type Todo, todoSchema } from '@openside/domain';
import { shallow } from 'zustand/vanilla/shallow';

import type { Mutation, QueuedRecord, RejectionReason } from '@/stores/queue-store';

import { type ApiErrorCode, isTransientError } from '../api-result';
import type { HttpClient } from '../http-client';

export type MutationOutcome =
  /** `storedRecord` is null after a deletion. */
  | { kind: 'accepted'; storedRecord: Note | Todo | null }
  | { kind: 'rejected'; reason: RejectionReason }
  | { kind: 'deferred' };

const METHODS = { create: 'POST', update: 'PUT', delete: 'DELETE' } as const;

const REJECTION_REASONS: Partial<Record<ApiErrorCode, RejectionReason>> = {
  FORBIDDEN: 'forbidden',
  NOT_FOUND: 'deleted',
  RECORD_DELETED: 'deleted',
  STALE_RECORD: 'conflict',
};

/** Returns the server's record when it has the queued values: an earlier response was lost. */
function matchCurrentRecord(
  { collection, record }: QueuedRecord,
  currentRecord: unknown,
): Note | Todo | null {
  if (collection === 'notes') {
    const note = noteSchema.parse(currentRecord);
    return note.body === record.body ? note : null;
  }
  const todo = todoSchema.parse(currentRecord);
  return shallow(todo, { ...record, updatedAt: todo.updatedAt }) ? todo : null;
}

export async function sendMutation(http: HttpClient, mutation: Mutation): Promise<MutationOutcome> {
  const { collection, operation, record } = mutation;
  const result = await http.sendRequest<Note | Todo>({
    method: METHODS[operation],
    url: operation === 'create' ? `/${collection}` : `/${collection}/${record.id}`,
    data: operation === 'delete' ? undefined : record,
  });
  if (result.ok) {
    return { kind: 'accepted', storedRecord: operation === 'delete' ? null : result.data };
  }

  const { code, currentRecord } = result.error;
  if (code === 'SESSION_CHANGED' || isTransientError(result.error)) return { kind: 'deferred' };
  const storedRecord = code === 'STALE_RECORD' ? matchCurrentRecord(mutation, currentRecord) : null;
  if (storedRecord) return { kind: 'accepted', storedRecord };
  return { kind: 'rejected', reason: REJECTION_REASONS[code] ?? 'invalid' };
}
