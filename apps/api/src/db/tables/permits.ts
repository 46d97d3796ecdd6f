import { PERMIT_KINDS } from '@openside/domain';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { clientIdColumn } from './clients';
import { isOneOf, recordColumns } from './columns';

export const permits = pgTable(
  'permits',
  {
    ...recordColumns,
    ...clientIdColumn,
    kind: text({ enum: PERMIT_KINDS }).notNull(),
    country: text().notNull(),
    number: text().notNull(),
    issueDate: date().notNull(),
    expiryDate: date().notNull(),
    reminderLeadDays: integer().notNull(),
  },
  (table) => [
    check('permits_kind_check', isOneOf(table.kind, PERMIT_KINDS)),
    check('permits_dates_check', sql`${table.expiryDate} > ${table.issueDate}`),
    check('permits_lead_days_check', sql`${table.reminderLeadDays} BETWEEN 1 AND 365`),
    index('permits_client_index').on(table.clientId),
  ],
);
