import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clients } from './clients';
import { isoTimestamp, recordColumns } from './columns';
import { opportunities } from './market';
import { agents } from './team';

export const notes = pgTable(
  'notes',
  {
    ...recordColumns,
    clientId: uuid().references(() => clients.id),
    opportunityId: uuid().references(() => opportunities.id, { onDelete: 'set null' }),
    authorId: uuid()
      .notNull()
      .references(() => agents.id),
    body: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('notes_client_index').on(table.clientId),
    index('notes_opportunity_index').on(table.opportunityId),
  ],
);
