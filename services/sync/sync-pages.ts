import {
  type ChangeSet,
  COLLECTION_NAMES,
  type CollectionName,
  type SyncPage,
} from '@openside/domain';

import { type ApiResult, createFailure } from '../api-result';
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

type BatchFetcher = (request: SyncRequest) => Promise<ApiResult<SyncBatch>>;

type ArraysByCollection = Partial<Record<CollectionName, unknown[]>>;

function appendArrays(target: ArraysByCollection, source: ArraysByCollection): void {
  for (const collection of COLLECTION_NAMES) {
    const items = source[collection];
    if (items) (target[collection] ??= []).push(...items);
  }
}

/**
 * Returns a function that fetches every page after `cursor`; one page alone can refer to records
 * in a later page. After a failure, the next call continues with the page that failed, so a large
 * sync also completes on an unstable connection. Each session needs its own fetcher.
 */
export function createBatchFetcher(http: HttpClient): BatchFetcher {
  let partialBatch: SyncBatch | null = null;

  return async ({ cursor, timeoutSeconds, signal }) => {
    for (;;) {
      const params = partialBatch ? { cursor: partialBatch.cursor } : { cursor, timeoutSeconds };
      const result = await http.sendRequest<SyncPage>({ url: '/sync', params, signal });
      // `partialBatch` now belongs to the call that replaced this one.
      if (signal.aborted) return createFailure('CANCELLED');
      if (!result.ok) return result;

      const page = result.data;
      const batch: SyncBatch =
        partialBatch && !page.resetRequired
          ? { ...partialBatch, cursor: page.cursor }
          : {
              records: {},
              deletedIds: {},
              cursor: page.cursor,
              isComplete: cursor === null || page.resetRequired,
            };
      appendArrays(batch.records, page.records);
      appendArrays(batch.deletedIds, page.deletedIds);
      partialBatch = page.hasMore ? batch : null;
      if (!page.hasMore) return { ok: true, data: batch };
    }
  };
}
