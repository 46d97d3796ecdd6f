import { type Note, noteSchema, type Todo, todoSchema } from '@openside/domain';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import type { Mutation, RejectionReason } from '@/stores/queue-store';

import { type ApiErrorCode, isTransientError } from '../api-result';
import type { HttpClient } from '../http-client';

/** `storedRecord` is the server's version, when the response had one. */
export type MutationOutcome =
  | { kind: 'saved'; storedRecord: Note | Todo }
  /** An earlier attempt created the record, and another device has changed it since. */
  | { kind: 'superseded'; storedRecord: Note | Todo }
  | { kind: 'deleted' }
  | { kind: 'rejected'; reason: RejectionReason; storedRecord?: Note | Todo };

const METHODS = { create: 'POST', update: 'PUT', delete: 'DELETE' } as const;

const REJECTION_REASONS: Partial<Record<ApiErrorCode, RejectionReason>> = {
  FORBIDDEN: 'forbidden',
  NOT_FOUND: 'deleted',
  RECORD_DELETED: 'deleted',
  STALE_RECORD: 'conflict',
};

const storedRecordSchema = z.union([noteSchema, todoSchema]);

function hasQueuedValues(storedRecord: Note | Todo, { record }: Mutation): boolean {
  if ('body' in storedRecord && 'body' in record) return storedRecord.body === record.body;
  return shallow(storedRecord, { ...record, updatedAt: storedRecord.updatedAt });
}

/** Resolves to null when `mutation` must be sent again later. */
export async function sendMutation(
  http: HttpClient,
  mutation: Mutation,
): Promise<MutationOutcome | null> {
  const { collection, operation, record } = mutation;
  const result = await http.sendRequest<Note | Todo>({
    method: METHODS[operation],
    url: operation === 'create' ? `/${collection}` : `/${collection}/${record.id}`,
    data: operation === 'delete' ? undefined : record,
  });
  if (result.ok) {
    if (operation === 'delete') return { kind: 'deleted' };
    const isRepeatedCreate = operation === 'create' && result.status === 200;
    const isSuperseded = isRepeatedCreate && !hasQueuedValues(result.data, mutation);
    return { kind: isSuperseded ? 'superseded' : 'saved', storedRecord: result.data };
  }

  const { code, currentRecord } = result.error;
  if (code === 'SESSION_CHANGED' || isTransientError(result.error)) return null;
  const storedRecord = storedRecordSchema.safeParse(currentRecord).data;
  // A conflict with equal values means that the response to an earlier attempt was lost.
  if (storedRecord && hasQueuedValues(storedRecord, mutation)) {
    return { kind: 'saved', storedRecord };
  }
  return { kind: 'rejected', reason: REJECTION_REASONS[code] ?? 'invalid', storedRecord };
}
