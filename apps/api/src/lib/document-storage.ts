import { access, constants, mkdir } from 'node:fs/promises';

export interface DocumentStorage {
  /** Rejects unless the directory is readable and writable. */
  checkAccess(): Promise<void>;
}

export async function openDocumentStorage(directory: string): Promise<DocumentStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return { checkAccess: () => access(directory, constants.R_OK | constants.W_OK) };
}
