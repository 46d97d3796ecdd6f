import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { agents, documentLinks, documents, sessions } from '../../db/tables';
import type { FileProperties } from '../../lib/document-storage';

export interface LinkedFile extends FileProperties {
  storagePath: string;
}

export async function isStoragePathReferenced(
  executor: QueryExecutor,
  storagePath: string,
): Promise<boolean> {
  return (await executor.$count(documents, eq(documents.storagePath, storagePath))) > 0;
}

/** Returns the `storagePath` of the deleted row, or undefined when no row has this `id`. */
export async function deleteDocumentRow(
  transaction: Transaction,
  id: string,
): Promise<string | undefined> {
  const [row] = await transaction
    .delete(documents)
    .where(eq(documents.id, id))
    .returning({ storagePath: documents.storagePath });
  return row?.storagePath;
}

export async function insertLink(
  executor: QueryExecutor,
  values: typeof documentLinks.$inferInsert,
): Promise<void> {
  await executor.insert(documentLinks).values(values);
}

/** Skips locked rows, so that it cannot wait for or deadlock with a cascading delete. */
export async function deleteExpiredLinks(executor: QueryExecutor, now: string): Promise<void> {
  const expiredHashes = executor
    .select({ tokenHash: documentLinks.tokenHash })
    .from(documentLinks)
    .where(lte(documentLinks.expiresAt, now))
    .for('update', { skipLocked: true });
  await executor.delete(documentLinks).where(inArray(documentLinks.tokenHash, expiredHashes));
}

/** Finds the file of an unexpired link whose session belongs to an active agent. */
export async function findLinkedFile(
  executor: QueryExecutor,
  tokenHash: string,
  now: string,
): Promise<LinkedFile | undefined> {
  const { storagePath, mimeType, sizeBytes } = documents;
  const [file] = await executor
    .select({ storagePath, mimeType, sizeBytes })
    .from(documentLinks)
    .innerJoin(documents, eq(documents.id, documentLinks.documentId))
    .innerJoin(sessions, eq(sessions.id, documentLinks.sessionId))
    .innerJoin(agents, eq(agents.id, sessions.agentId))
    .where(
      and(
        eq(documentLinks.tokenHash, tokenHash),
        gt(documentLinks.expiresAt, now),
        eq(agents.status, 'active'),
      ),
    );
  return file;
}
