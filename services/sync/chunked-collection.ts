import type { VersionedRecord } from '@openside/domain';

/** In UTF-16 code units. Each takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. */
export const MAX_CHUNK_LENGTH = 300_000;

export interface Chunk {
  records: VersionedRecord[];
  /** The length of the chunk's JSON text. */
  jsonLength: number;
  isDirty: boolean;
}

export interface ChunkedCollection {
  chunks: Chunk[];
  putRecord(record: VersionedRecord): void;
  removeRecord(id: string): void;
}

function getJsonLength(record: VersionedRecord): number {
  return JSON.stringify(record).length + ','.length;
}

/**
 * Assigns one collection's records to chunks. Only a changed record ever moves, and only to the
 * last chunk. When chunks are written in index order, an interrupted write can therefore drop only
 * records that the next sync sends again, and cannot store a record twice.
 */
export function createChunkedCollection(chunks: Chunk[] = []): ChunkedCollection {
  let chunksByRecordId: Map<string, Chunk> | undefined;

  /** Built at the first change, to keep it out of the launch path. */
  function getChunkIndex(): Map<string, Chunk> {
    if (!chunksByRecordId) {
      chunksByRecordId = new Map();
      for (const chunk of chunks) {
        for (const { id } of chunk.records) chunksByRecordId.set(id, chunk);
      }
    }
    return chunksByRecordId;
  }

  function removeRecord(id: string): void {
    const chunk = getChunkIndex().get(id);
    const record = chunk?.records.find((candidate) => candidate.id === id);
    if (!chunk || !record) return;
    chunk.records.splice(chunk.records.indexOf(record), 1);
    chunk.jsonLength -= getJsonLength(record);
    chunk.isDirty = true;
    getChunkIndex().delete(id);
  }

  function putRecord(record: VersionedRecord): void {
    const candidates = [getChunkIndex().get(record.id), chunks.at(-1)];
    const jsonLength = getJsonLength(record);
    removeRecord(record.id);

    let chunk = candidates.find(
      (candidate) => candidate && candidate.jsonLength + jsonLength <= MAX_CHUNK_LENGTH,
    );
    if (!chunk) {
      chunk = { records: [], jsonLength: '[]'.length, isDirty: true };
      chunks.push(chunk);
    }
    chunk.records.push(record);
    chunk.jsonLength += jsonLength;
    chunk.isDirty = true;
    getChunkIndex().set(record.id, chunk);
  }

  return { chunks, putRecord, removeRecord };
}
