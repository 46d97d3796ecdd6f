import { concatenateArrays, type VersionedRecord } from '../common';

type Partitions<Item> = Readonly<Record<string, ReadonlyMap<string, Item>>>;

/**
 * An immutable map of records by id, partitioned by the id's first character. A change copies only
 * its partition, and two versions are compared by skipping the partitions that they share.
 */
export class RecordMap<Item extends VersionedRecord> {
  constructor(private readonly partitions: Partitions<Item> = {}) {}

  get size(): number {
    return Object.values(this.partitions).reduce((count, partition) => count + partition.size, 0);
  }

  get(id: string): Item | undefined {
    return this.partitions[id.charAt(0)]?.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** Returns a new array of the records, in no defined order. */
  values(): Item[] {
    return concatenateArrays(
      Object.values(this.partitions).map((partition) => [...partition.values()]),
    );
  }

  /** Returns a map with `records` added or replaced, and then `deletedIds` removed. */
  applyChanges(records: readonly Item[], deletedIds: readonly string[]): RecordMap<Item> {
    const copies: Record<string, Map<string, Item>> = {};
    for (const record of records) {
      const key = record.id.charAt(0);
      (copies[key] ??= new Map(this.partitions[key])).set(record.id, record);
    }
    for (const id of deletedIds) {
      const key = id.charAt(0);
      (copies[key] ??= new Map(this.partitions[key])).delete(id);
    }
    return new RecordMap({ ...this.partitions, ...copies });
  }

  /** Returns the records that `other` lacks, or holds in another version. */
  findRecordsNotIn(other: RecordMap<VersionedRecord>): Item[] {
    return Object.entries(this.partitions)
      .filter(([key, partition]) => partition !== other.partitions[key])
      .flatMap(([, partition]) =>
        [...partition.values()].filter((record) => record !== other.get(record.id)),
      );
  }
}
