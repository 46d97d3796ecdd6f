import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './auth';
import { clientIdColumn } from './clients';
import { isoTimestamp, recordColumns } from './columns';
import { agents } from './team';

export const documents = pgTable(
  'documents',
  {
    ...recordColumns,
    ...clientIdColumn,
    title: text().notNull(),
    mimeType: text().notNull(),
    storagePath: text().notNull().unique('documents_storage_path_unique'),
    sizeBytes: integer().notNull(),
    uploadedBy: uuid()
      .notNull()
      .references(() => agents.id),
    uploadedAt: isoTimestamp().notNull(),
  },
  (table) => [index('documents_client_index').on(table.clientId)],
);

/** A link ends with its session or its document, through the cascades. */
export const documentLinks = pgTable(
  'document_links',
  {
    tokenHash: text().primaryKey(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('document_links_document_index').on(table.documentId),
    index('document_links_session_index').on(table.sessionId),
  ],
);
