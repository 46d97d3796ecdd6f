import type { CollectionName, VersionedRecord } from '@openside/domain';
import { z } from 'zod';

import { CACHE_KEY_PREFIX, getCacheChunkKey, STORAGE_KEYS } from '@/constants/storage-keys';
import type { KeyValueStorage } from '@/platform/storage';
import type { CollectionChange } from '@/stores/record-store';
import { createSerialExecutor } from '@/utils/serial-executor';

import { type Chunk, type ChunkedCollection, createChunkedCollection } from './chunked-collection';

const manifestSchema = z.object({
  cursor: z.string(),
  chunkCounts: z.record(z.string(), z.number()),
});

export interface ReplicaCache {
  /** Rejects when there is no readable cache. Call it before `readCollections`. */
  readCursor(): Promise<string>;
  /** Rejects when a chunk is missing or unreadable. */
  readCollections(collections: readonly CollectionName[]): Promise<CollectionChange[]>;
  /** Writes the changed chunks, then the cursor. After a rejection the next call retries them. */
  writeChanges(changes: CollectionChange[], cursor: string): Promise<void>;
  /** Erases all agency data, cursor first. */
  eraseCache(): Promise<void>;
}

export function createReplicaCache(storage: KeyValueStorage): ReplicaCache {
  const runSerially = createSerialExecutor();
  const collections = new Map<CollectionName, ChunkedCollection>();
  let chunkCounts: Record<string, number> = {};

  async function readCursor(): Promise<string> {
    const json = await storage.getItem(STORAGE_KEYS.cacheManifest);
    const manifest = manifestSchema.parse(JSON.parse(json ?? 'null'));
    chunkCounts = manifest.chunkCounts;
    return manifest.cursor;
  }

  async function readChunk(key: string): Promise<Chunk> {
    const json = (await storage.getItem(key)) ?? 'null';
    const records: unknown = JSON.parse(json);
    if (!Array.isArray(records)) throw new Error(`Cache chunk ${key} is not a JSON array`);
    return { records, jsonLength: json.length, isDirty: false };
  }

  function readChunks(collection: CollectionName): Promise<Chunk[]> {
    return Promise.all(
      Array.from({ length: chunkCounts[collection] ?? 0 }, (_, index) =>
        readChunk(getCacheChunkKey(collection, index)),
      ),
    );
  }

  async function readCollections(names: readonly CollectionName[]): Promise<CollectionChange[]> {
    // Nothing is kept until every read has succeeded: after a rejection, the other reads can
    // finish later than the `eraseCache` that follows.
    const results = await Promise.all(
      names.map(async (collection) => ({ collection, chunks: await readChunks(collection) })),
    );
    return results.map(({ collection, chunks }) => {
      collections.set(collection, createChunkedCollection(chunks));
      const records = ([] as VersionedRecord[]).concat(...chunks.map((chunk) => chunk.records));
      return { collection, records, deletedIds: [] };
    });
  }

  async function writeChanges(changes: CollectionChange[], cursor: string): Promise<void> {
    for (const { collection, records, deletedIds } of changes) {
      const chunkedCollection = collections.get(collection) ?? createChunkedCollection();
      collections.set(collection, chunkedCollection);
      records.forEach(chunkedCollection.putRecord);
      deletedIds.forEach(chunkedCollection.removeRecord);
    }
    for (const [collection, { chunks }] of collections) {
      for (const [index, chunk] of chunks.entries()) {
        if (!chunk.isDirty) continue;
        await storage.setItem(getCacheChunkKey(collection, index), JSON.stringify(chunk.records));
        chunk.isDirty = false;
      }
      chunkCounts[collection] = chunks.length;
    }
    await storage.setItem(STORAGE_KEYS.cacheManifest, JSON.stringify({ cursor, chunkCounts }));
  }

  async function eraseCache(): Promise<void> {
    collections.clear();
    chunkCounts = {};
    await storage.removeItem(STORAGE_KEYS.cacheManifest);
    const cacheKeys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(CACHE_KEY_PREFIX),
    );
    await Promise.all(cacheKeys.map((key) => storage.removeItem(key)));
  }

  return {
    readCursor: () => runSerially(readCursor),
    readCollections: (names) => runSerially(() => readCollections(names)),
    writeChanges: (changes, cursor) => runSerially(() => writeChanges(changes, cursor)),
    eraseCache: () => runSerially(eraseCache),
  };
}
