import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** True while the API is unreachable, whatever the device's network state. */
  isOffline: boolean;
  /** True when the latest sync request failed for any reason. */
  hasSyncFailed: boolean;
  lastSyncTime: number | null;
  /** True from a failed write to the device's storage until the cache is stored in full. */
  hasStorageFailed: boolean;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    isOffline: false,
    hasSyncFailed: false,
    lastSyncTime: null,
    hasStorageFailed: false,
  }));
}
