import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../use-services';

/** `loading` and `failed` occur only before the first sync after a sign-in or an unreadable cache. */
export function useReplicaStatus(): 'loading' | 'failed' | 'loaded' {
  const { stores } = useServices();
  const isLoaded = useStore(stores.records, (state) => state.isLoaded);
  const hasFailed = useStore(stores.connection, (state) => !isLoaded && state.hasSyncFailed);
  if (isLoaded) return 'loaded';
  return hasFailed ? 'failed' : 'loading';
}

export function useIsOffline(): boolean {
  return useStore(useServices().stores.connection, (state) => state.isOffline);
}

export function useRefresh(): { isRefreshing: boolean; handleRefresh(): Promise<void> } {
  const { sync } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await sync.refreshReplica();
    setIsRefreshing(false);
  }

  return { isRefreshing, handleRefresh };
}

interface SyncStatus {
  isOffline: boolean;
  /** Null while online, so that each poll does not cause a render. */
  lastSyncTime: number | null;
  hasStorageFailed: boolean;
  pendingCount: number;
  rejectedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { connection, queue } = useServices().stores;
  return {
    isOffline: useIsOffline(),
    lastSyncTime: useStore(connection, (state) => (state.isOffline ? state.lastSyncTime : null)),
    hasStorageFailed: useStore(connection, (state) => state.hasStorageFailed),
    pendingCount: useStore(queue, (state) => state.pendingMutations.length),
    rejectedCount: useStore(queue, (state) => state.rejectedMutations.length),
  };
}
