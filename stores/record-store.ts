import {
  type ChangeSet,
  COLLECTION_NAMES,
  type CollectionName,
  RecordMap,
  type Replica,
  type VersionedRecord,
} from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface RecordState {
  /** Immutable. A collection keeps its identity until one of its records changes. */
  replica: Replica;
  /** False until the cache or the first sync has been published. */
  isLoaded: boolean;
}

export interface CollectionChange {
  collection: CollectionName;
  records: VersionedRecord[];
  deletedIds: string[];
}

export const EMPTY_REPLICA: Replica = {
  agents: new RecordMap(),
  competitions: new RecordMap(),
  clubs: new RecordMap(),
  clients: new RecordMap(),
  eligibilities: new RecordMap(),
  careerEntries: new RecordMap(),
  contracts: new RecordMap(),
  options: new RecordMap(),
  exits: new RecordMap(),
  permits: new RecordMap(),
  documents: new RecordMap(),
  notes: new RecordMap(),
  todos: new RecordMap(),
  opportunities: new RecordMap(),
  submissions: new RecordMap(),
  lists: new RecordMap(),
  entries: new RecordMap(),
};

export function createRecordStore(): StoreApi<RecordState> {
  return createStore<RecordState>(() => ({ replica: EMPTY_REPLICA, isLoaded: false }));
}

/**
 * Returns the part of `changeSet` that would change `replica`. It omits versions that are not
 * newer than the stored one, and records whose id is in `tombstoneIds`.
 */
export function findEffectiveChanges(
  replica: Replica,
  changeSet: ChangeSet,
  tombstoneIds: ReadonlySet<string>,
): CollectionChange[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const storedRecords = replica[collection];
    const incomingRecords: VersionedRecord[] = changeSet.records[collection] ?? [];
    const records = incomingRecords.filter(
      ({ id, updatedAt }) =>
        !tombstoneIds.has(id) && updatedAt > (storedRecords.get(id)?.updatedAt ?? ''),
    );
    const deletedIds = (changeSet.deletedIds[collection] ?? []).filter((id) =>
      storedRecords.has(id),
    );
    return records.length + deletedIds.length > 0 ? [{ collection, records, deletedIds }] : [];
  });
}

export function applyChanges(replica: Replica, changes: CollectionChange[]): Replica {
  let nextReplica = replica;
  for (const { collection, records, deletedIds } of changes) {
    const storedRecords: RecordMap<VersionedRecord> = replica[collection];
    nextReplica = { ...nextReplica, [collection]: storedRecords.applyChanges(records, deletedIds) };
  }
  return nextReplica;
}
