import { COLLECTION_NAMES, type Session } from '@openside/domain';

import { STORAGE_KEYS } from '@/constants/storage-keys';
import { resetAgentStores } from '@/stores/create-stores';
import type { SignOutReason } from '@/stores/session-store';

import type { FeedService } from './feed-service';
import type { QueueService } from './queue/queue-service';
import type { ServiceContext } from './service-context';
import { eraseStoredSession, readStoredSession, storeSession } from './session-storage';
import { reportStorageWrite } from './storage-writes';
import type { ReplicaService } from './sync/replica-service';
import type { SyncService } from './sync/sync-service';

/** Notes are most of the cache and no first screen needs them, so they load after the others. */
const LAUNCH_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'notes');

export interface SessionService {
  /** Publishes the stored session and its cache. Resolves after the first sync attempt. */
  restoreSession(): Promise<void>;
  /** Stores and publishes a session that the server has just issued, and starts its first sync. */
  beginSession(session: Session): Promise<void>;
  /** Ends the session here and, when reachable, on the server. The offline queue is kept. */
  endSession(reason: SignOutReason): Promise<void>;
}

interface SessionDependencies extends ServiceContext {
  feed: FeedService;
  queue: QueueService;
  replica: ReplicaService;
  sync: SyncService;
}

export function createSessionService({
  adapters,
  stores,
  http,
  feed,
  queue,
  replica,
  sync,
}: SessionDependencies): SessionService {
  function isCurrentSession(session: Session): boolean {
    return stores.session.getState().session === session;
  }

  async function eraseDeviceData(): Promise<void> {
    await Promise.all([
      replica.eraseReplica(),
      reportStorageWrite(stores, eraseStoredSession(adapters)),
    ]);
  }

  async function loadLastSyncTime(): Promise<void> {
    const storedTime = await adapters.keyValueStorage
      .getItem(STORAGE_KEYS.lastSyncTime)
      .catch(() => null);
    stores.connection.setState({ lastSyncTime: Number(storedTime) || null });
  }

  async function restoreSession(): Promise<void> {
    const session = await readStoredSession(adapters);
    if (!session) {
      // Completes a sign-out that was interrupted.
      await eraseDeviceData();
      stores.session.setState({ isLoading: false });
      return;
    }

    const [isCacheReadable] = await Promise.all([
      replica.loadCollections(LAUNCH_COLLECTIONS),
      feed.loadCachedFeed(),
      loadLastSyncTime(),
    ]);
    stores.session.setState({ isLoading: false, session, isRestored: true });
    await queue.loadQueue();
    if (isCacheReadable && isCurrentSession(session)) await replica.loadCollections(['notes']);
    if (isCurrentSession(session)) await sync.startSync();
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    if (reason !== 'session_ended') void http.sendRequest({ method: 'POST', url: '/auth/logout' });
    sync.stopSync();
    stores.session.setState({ session: null, signOutReason: reason });
    resetAgentStores(stores);
    await eraseDeviceData();
  }

  async function beginSession(session: Session): Promise<void> {
    if (stores.session.getState().session) await endSession('requested');
    // The erase at the previous sign-out may have failed.
    await replica.eraseReplica();
    await reportStorageWrite(stores, storeSession(adapters, session));
    stores.session.setState({ isLoading: false, session, isRestored: false, signOutReason: null });
    await queue.loadQueue();
    if (isCurrentSession(session)) void sync.startSync();
  }

  return { restoreSession, beginSession, endSession };
}
