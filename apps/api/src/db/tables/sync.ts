import type { CollectionName } from '@openside/domain';
import { bigserial, boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** The latest change of each replicated record, written only by the `record_change` trigger. */
export const recordChanges = pgTable(
  'record_changes',
  {
    collection: text().$type<CollectionName>().notNull(),
    recordId: uuid().notNull(),
    changeNumber: bigserial({ mode: 'number' }).notNull().unique('record_changes_number_unique'),
    isDeleted: boolean().notNull(),
    /** The only agent who receives the change; null when every agent does. */
    privateToAgentId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.recordId] })],
);
