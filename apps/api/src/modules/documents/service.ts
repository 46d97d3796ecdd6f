import {
  type ClientDocument,
  DOCUMENT_LINK_LIFETIME_MS,
  type DocumentLink,
  isDocumentMimeType,
} from '@openside/domain';

import { isForeignKeyViolation } from '../../db/errors';
import { createNotFoundError, getRecord, insertRecord, type InsertResult } from '../../db/records';
import type { Dependencies } from '../../dependencies';
import { addMilliseconds } from '../../lib/clock';
import { ProblemError } from '../../lib/problem-error';
import { generateToken } from '../../lib/tokens';
import {
  deleteDocumentRow,
  deleteExpiredLinks,
  insertLink,
  isStoragePathReferenced,
} from './repository';
import type { ContentWriter, ReceivedUpload } from './upload-request';

/** Stores the file before its row, so that a row never refers to a missing file. */
export async function createDocument(
  { database, documentStorage, clock }: Dependencies,
  values: Pick<ClientDocument, 'clientId' | 'uploadedBy'>,
  receiveUpload: (writeContent: ContentWriter) => Promise<ReceivedUpload>,
): Promise<InsertResult<ClientDocument>> {
  await getRecord(database.reader, 'clients', values.clientId);
  const storagePath = crypto.randomUUID();

  try {
    const upload = await receiveUpload((content) =>
      documentStorage.writeFile(storagePath, content),
    );
    if (!isDocumentMimeType(upload.mimeType)) {
      const detail = `file must be a PDF or a raster image, detected ${upload.mimeType}`;
      throw new ProblemError('UNSUPPORTED_MEDIA_TYPE', detail);
    }
    const row = { ...upload, ...values, storagePath, uploadedAt: clock.getTimestamp() };
    return await database.runWriteTransaction((transaction) =>
      insertRecord(transaction, 'documents', row),
    );
  } finally {
    // The database decides: a repeated `id` inserts no row, and a COMMIT can succeed unacknowledged.
    if (!(await isStoragePathReferenced(database.reader, storagePath))) {
      await documentStorage.deleteFile(storagePath);
    }
  }
}

export async function deleteDocument(
  { database, documentStorage }: Dependencies,
  id: string,
): Promise<void> {
  const storagePath = await database.runWriteTransaction((transaction) =>
    deleteDocumentRow(transaction, id),
  );
  if (storagePath) await documentStorage.deleteFile(storagePath);
}

export async function createDocumentLink(
  { config, database, clock }: Dependencies,
  documentId: string,
  sessionId: string,
): Promise<DocumentLink> {
  const { token, tokenHash } = generateToken();
  const now = clock.getTimestamp();
  const expiresAt = addMilliseconds(now, DOCUMENT_LINK_LIFETIME_MS);

  // Links are not replicated, so they need no write lock, which a long import may be holding.
  await deleteExpiredLinks(database.reader, now);
  try {
    await insertLink(database.reader, { tokenHash, documentId, sessionId, expiresAt });
  } catch (error) {
    throw isForeignKeyViolation(error) ? createNotFoundError('documents', documentId) : error;
  }

  const baseUrl = `${config.PUBLIC_URL}/document-links/${token}`;
  return { url: `${baseUrl}/content`, viewerUrl: `${baseUrl}/viewer`, expiresAt };
}
