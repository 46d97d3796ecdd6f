import { MAX_SYNC_TIMEOUT_SECONDS } from '@openside/domain';

import { STORAGE_KEYS } from '@/constants/storage-keys';
import type { Unsubscribe } from '@/platform/device';

import type { ServiceContext } from '../service-context';
import { reportStorageWrite } from '../storage-writes';
import type { ReplicaService } from './replica-service';
import { createBatchFetcher, type SyncBatch } from './sync-pages';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface SyncService {
  /** Starts long polling, which runs while the app is in the foreground. */
  startSync(): Promise<void>;
  stopSync(): void;
  /** Syncs without waiting for the current poll or backoff. Resolves when that attempt ends. */
  refreshReplica(): Promise<void>;
}

export function createSyncService(
  { adapters, stores, http }: ServiceContext,
  replica: ReplicaService,
  onSynced: (batch: SyncBatch) => void,
): SyncService {
  let subscriptions: Unsubscribe[] = [];
  let fetchBatch = createBatchFetcher(http);
  let controller = new AbortController();
  let latestAttempt = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  /** Does not run for each poll, so that a sync with no change writes nothing. */
  function storeLastSyncTime(): void {
    const { lastSyncTime } = stores.connection.getState();
    if (lastSyncTime === null) return;
    void reportStorageWrite(
      stores,
      adapters.keyValueStorage.setItem(STORAGE_KEYS.lastSyncTime, String(lastSyncTime)),
    );
  }

  function cancelAttempt(): void {
    clearTimeout(retryTimer);
    controller.abort();
  }

  async function pullChanges(timeoutSeconds: number, signal: AbortSignal): Promise<boolean> {
    const result = await fetchBatch({ cursor: replica.getCursor(), timeoutSeconds, signal });
    if (signal.aborted) return false;
    if (!result.ok) {
      if (!stores.connection.getState().hasSyncFailed) storeLastSyncTime();
      const { code, status = 0 } = result.error;
      const isOffline = code === 'UNREACHABLE' || code === 'TIMEOUT' || status >= 500;
      stores.connection.setState({ isOffline, hasSyncFailed: true });
      return false;
    }

    const batch = result.data;
    stores.connection.setState({
      isOffline: false,
      hasSyncFailed: false,
      lastSyncTime: adapters.clock.getTime(),
    });
    if (batch.isComplete) {
      await replica.replaceReplica(batch, batch.cursor);
      storeLastSyncTime();
    } else {
      await replica.applySyncChanges(batch, batch.cursor);
    }
    onSynced(batch);
    return true;
  }

  async function runAttempt(timeoutSeconds: number, signal: AbortSignal): Promise<void> {
    const isSynced = await pullChanges(timeoutSeconds, signal);
    if (signal.aborted || adapters.appState.getState() === 'background') return;
    if (isSynced) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      void runAttempt(MAX_SYNC_TIMEOUT_SECONDS, signal);
    } else {
      retryTimer = setTimeout(() => void runAttempt(0, signal), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  async function refreshReplica(): Promise<void> {
    if (subscriptions.length === 0) return;
    cancelAttempt();
    controller = new AbortController();
    latestAttempt = runAttempt(0, controller.signal);
    // A later call aborts this attempt; its own attempt then provides the data.
    let awaitedAttempt: Promise<void> | undefined;
    while (awaitedAttempt !== latestAttempt) {
      awaitedAttempt = latestAttempt;
      await awaitedAttempt;
    }
  }

  function stopSync(): void {
    cancelAttempt();
    for (const unsubscribe of subscriptions) unsubscribe();
    subscriptions = [];
    // Discards the pages of an unfinished batch, which can hold this agent's to-dos.
    fetchBatch = createBatchFetcher(http);
  }

  function startSync(): Promise<void> {
    stopSync();
    subscriptions = [
      adapters.connectivity.subscribe(() => void refreshReplica()),
      adapters.appState.subscribe((state) => {
        if (state === 'active') void refreshReplica();
        else storeLastSyncTime();
        if (state === 'background') cancelAttempt();
      }),
    ];
    return refreshReplica();
  }

  return { startSync, stopSync, refreshReplica };
}
