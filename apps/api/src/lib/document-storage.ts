import { access, constants, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import { fileTypeFromFile } from 'file-type';

export type FileContent = AsyncIterable<Buffer> | Buffer;

export interface FileProperties {
  /** Detected from the content; `application/octet-stream` when it has no known signature. */
  mimeType: string;
  sizeBytes: number;
}

/** `storagePath` is relative to the directory. The server generates it; no request supplies it. */
export interface DocumentStorage {
  /** Rejects unless the directory is readable and writable. */
  checkAccess(): Promise<void>;
  /** Resolves once the new file is flushed to disk. A rejection can leave a partial file. */
  writeFile(storagePath: string, content: FileContent): Promise<FileProperties>;
  /** Rejects before any byte is read when the file cannot be opened. */
  openFile(storagePath: string): Promise<Readable>;
  /** Does nothing when the file does not exist. */
  deleteFile(storagePath: string): Promise<void>;
}

/** Flushing a file does not flush its directory entry, which a power failure could then lose. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function openDocumentStorage(directory: string): Promise<DocumentStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });

  return {
    checkAccess: () => access(directory, constants.R_OK | constants.W_OK),
    async writeFile(storagePath, content) {
      const path = join(directory, storagePath);
      await writeFile(path, content, { flag: 'wx', mode: 0o600, flush: true });
      await flushDirectory(directory);
      const [fileType, { size }] = await Promise.all([fileTypeFromFile(path), stat(path)]);
      return { mimeType: fileType?.mime ?? 'application/octet-stream', sizeBytes: size };
    },
    openFile: async (storagePath) => (await open(join(directory, storagePath))).createReadStream(),
    deleteFile: (storagePath) => rm(join(directory, storagePath), { force: true }),
  };
}
