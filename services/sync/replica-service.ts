import type { ChangeSet, CollectionName } from '@openside/domain';

import {
  applyChanges,
  type CollectionChange,
  EMPTY_REPLICA,
  findEffectiveChanges,
} from '@/stores/record-store';

import type { ServiceContext } from '../service-context';
import { reportStorageWrite } from '../storage-writes';
import { createReplicaCache } from './replica-cache';

/** Keeps the record store and its cache equal. Each method updates the store before the cache. */
export interface ReplicaService {
  /** Null when the next sync must load everything. */
  getCursor(): string | null;
  /** Publishes cached collections. An unreadable cache clears the cursor and resolves to false. */
  loadCollections(collections: readonly CollectionName[]): Promise<boolean>;
  applyWriteResponse(changeSet: Partial<ChangeSet>): Promise<void>;
  applySyncChanges(changeSet: ChangeSet, cursor: string): Promise<void>;
  replaceReplica(changeSet: ChangeSet, cursor: string): Promise<void>;
  eraseReplica(): Promise<void>;
}

export function createReplicaService({ adapters, stores }: ServiceContext): ReplicaService {
  const cache = createReplicaCache(adapters.keyValueStorage);
  /** Stops a late response from restoring a deleted record. The server never reuses an id. */
  const tombstoneIds = new Set<string>();
  let cursor: string | null = null;
  let eraseCount = 0;

  function publishChanges(
    changeSet: ChangeSet,
    { isReplacement = false } = {},
  ): CollectionChange[] {
    const replica = isReplacement ? EMPTY_REPLICA : stores.records.getState().replica;
    for (const id of Object.values(changeSet.deletedIds).flat()) tombstoneIds.add(id);
    const changes = findEffectiveChanges(replica, changeSet, tombstoneIds);
    if (isReplacement) {
      stores.records.setState({ replica: applyChanges(replica, changes), isLoaded: true });
    } else if (changes.length > 0) {
      stores.records.setState({ replica: applyChanges(replica, changes) });
    }
    return changes;
  }

  async function storeChanges(changes: CollectionChange[]): Promise<void> {
    if (cursor === null) return;
    const isStored = await reportStorageWrite(stores, cache.writeChanges(changes, cursor));
    if (isStored) stores.connection.setState({ hasStorageFailed: false });
  }

  async function eraseReplica(): Promise<void> {
    cursor = null;
    eraseCount += 1;
    tombstoneIds.clear();
    await reportStorageWrite(stores, cache.eraseCache());
  }

  return {
    getCursor: () => cursor,

    async loadCollections(collections) {
      const initialEraseCount = eraseCount;
      const cached = await Promise.all([
        cache.readCursor(),
        cache.readCollections(collections),
      ]).catch(() => null);
      // A sign-out during the read must not publish the previous agent's records.
      if (eraseCount !== initialEraseCount) return false;
      const [cachedCursor = null, changes] = cached ?? [];
      cursor = cachedCursor;
      if (!changes) return false;
      stores.records.setState(({ replica }) => ({
        replica: applyChanges(replica, changes),
        isLoaded: true,
      }));
      return true;
    },

    applyWriteResponse: ({ records = {}, deletedIds = {} }) =>
      storeChanges(publishChanges({ records, deletedIds })),

    async applySyncChanges(changeSet, nextCursor) {
      cursor = nextCursor;
      const isEmpty = Object.keys({ ...changeSet.records, ...changeSet.deletedIds }).length === 0;
      // After a failed write, each sync tries again, in case the user has freed space.
      if (isEmpty && !stores.connection.getState().hasStorageFailed) return;
      await storeChanges(publishChanges(changeSet));
    },

    async replaceReplica(changeSet, nextCursor) {
      // Not awaited: the cache runs its operations in call order.
      void eraseReplica();
      cursor = nextCursor;
      await storeChanges(publishChanges(changeSet, { isReplacement: true }));
    },

    eraseReplica,
  };
}
