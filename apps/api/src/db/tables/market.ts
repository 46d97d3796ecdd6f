import { OPPORTUNITY_STATUSES, SUBMISSION_STATUSES } from '@openside/domain';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { clientIdColumn } from './clients';
import { clubIdColumn } from './clubs';
import { isOneOf, isoTimestamp, recordColumns } from './columns';

export const opportunities = pgTable(
  'opportunities',
  {
    ...recordColumns,
    ...clubIdColumn,
    position: text().notNull(),
    minLevel: integer().notNull(),
    maxLevel: integer().notNull(),
    deadline: date(),
    requirements: text().notNull(),
    status: text({ enum: OPPORTUNITY_STATUSES }).notNull(),
  },
  (table) => [
    check(
      'opportunities_levels_check',
      sql`${table.minLevel} >= 1 AND ${table.maxLevel} BETWEEN ${table.minLevel} AND 5`,
    ),
    check('opportunities_status_check', isOneOf(table.status, OPPORTUNITY_STATUSES)),
    index('opportunities_club_index').on(table.clubId),
  ],
);

export const submissions = pgTable(
  'submissions',
  {
    ...recordColumns,
    ...clientIdColumn,
    opportunityId: uuid()
      .notNull()
      .references(() => opportunities.id, { onDelete: 'cascade' }),
    status: text({ enum: SUBMISSION_STATUSES }).notNull(),
    clubComment: text(),
    answeredAt: isoTimestamp(),
  },
  (table) => [
    check('submissions_status_check', isOneOf(table.status, SUBMISSION_STATUSES)),
    unique('submissions_opportunity_client_unique').on(table.opportunityId, table.clientId),
    index('submissions_client_index').on(table.clientId),
  ],
);
