import { LIST_STATUSES } from '@openside/domain';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { clientIdColumn } from './clients';
import { clubIdColumn } from './clubs';
import { isOneOf, isoTimestamp, recordColumns } from './columns';
import { opportunities } from './market';
import { agents } from './team';

export const clubLists = pgTable(
  'club_lists',
  {
    ...recordColumns,
    ...clubIdColumn,
    opportunityId: uuid().references(() => opportunities.id, { onDelete: 'set null' }),
    name: text().notNull(),
    status: text({ enum: LIST_STATUSES }).notNull(),
    sentAt: isoTimestamp(),
    openedAt: isoTimestamp(),
    /** Maintained by the `refresh_link_expiry` trigger on `list_links`. */
    linkExpiresAt: isoTimestamp(),
  },
  (table) => [
    check('club_lists_status_check', isOneOf(table.status, LIST_STATUSES)),
    index('club_lists_club_index').on(table.clubId),
    index('club_lists_opportunity_index').on(table.opportunityId),
  ],
);

const listIdColumn = {
  listId: uuid()
    .notNull()
    .references(() => clubLists.id, { onDelete: 'cascade' }),
};

export const listEntries = pgTable(
  'list_entries',
  {
    ...recordColumns,
    ...listIdColumn,
    ...clientIdColumn,
    order: integer('sort_order').notNull(),
  },
  (table) => [
    unique('list_entries_list_client_unique').on(table.listId, table.clientId),
    index('list_entries_client_index').on(table.clientId),
  ],
);

export const listLinks = pgTable(
  'list_links',
  {
    tokenHash: text().primaryKey(),
    ...listIdColumn,
    agentId: uuid()
      .notNull()
      .references(() => agents.id),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('list_links_list_index').on(table.listId)],
);
