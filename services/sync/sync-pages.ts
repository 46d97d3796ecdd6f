import {
  type ChangeSet,
  COLLECTION_NAMES,
  type CollectionName,
  type SyncPage,
} from '@openside/domain';

import type { ApiResult } from '../api-result';
import type { HttpClient } from '../http-client';

export interface SyncBatch extends ChangeSet {
  cursor: string;
  /** True when the batch holds every record, and replaces the replica. */
  isComplete: boolean;
}

interface SyncRequest {
  cursor: string | null;
  timeoutSeconds: number;
  signal: AbortSignal;
}

type ArraysByCollection = Partial<Record<CollectionName, unknown[]>>;

function appendArrays(target: ArraysByCollection, source: ArraysByCollection): void {
  for (const collection of COLLECTION_NAMES) {
    const items = source[collection];
    if (items) (target[collection] ??= []).push(...items);
  }
}

/** Fetches every page after `cursor`. One page alone can refer to records in a later page. */
export async function fetchSyncBatch(
  http: HttpClient,
  { cursor, timeoutSeconds, signal }: SyncRequest,
): Promise<ApiResult<SyncBatch>> {
  let batch = { records: {}, deletedIds: {}, isComplete: cursor === null };
  let params = { cursor, timeoutSeconds };

  for (;;) {
    const result = await http.sendRequest<SyncPage>({ url: '/sync', params, signal });
    if (!result.ok) return result;
    const page = result.data;
    if (page.resetRequired) batch = { records: {}, deletedIds: {}, isComplete: true };
    appendArrays(batch.records, page.records);
    appendArrays(batch.deletedIds, page.deletedIds);
    if (!page.hasMore) return { ok: true, data: { ...batch, cursor: page.cursor } };
    params = { cursor: page.cursor, timeoutSeconds: 0 };
  }
}
