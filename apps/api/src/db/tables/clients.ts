import { CLIENT_TYPES, ELIGIBILITY_STATUSES, JIFF_STATUSES } from '@openside/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubIdColumn, clubs } from './clubs';
import { isOneOf, recordColumns } from './columns';
import { agents } from './team';

export const clients = pgTable(
  'clients',
  {
    ...recordColumns,
    type: text({ enum: CLIENT_TYPES }).notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    birthDate: date(),
    nationality: text().array().notNull(),
    positions: text().array().notNull(),
    currentClubId: uuid().references(() => clubs.id),
    ownerAgentId: uuid()
      .notNull()
      .references(() => agents.id),
    jiffStatus: text({ enum: JIFF_STATUSES }).notNull(),
    archived: boolean().notNull(),
    phone: text(),
    email: text(),
    heightCm: integer(),
    weightKg: integer(),
    mandateEndDate: date(),
  },
  (table) => [
    check('clients_type_check', isOneOf(table.type, CLIENT_TYPES)),
    check('clients_jiff_status_check', isOneOf(table.jiffStatus, JIFF_STATUSES)),
    check('clients_last_name_check', sql`${table.lastName} <> ''`),
    index('clients_club_index').on(table.currentClubId),
    index('clients_owner_index').on(table.ownerAgentId),
  ],
);

export const clientIdColumn = {
  clientId: uuid()
    .notNull()
    .references(() => clients.id),
};

export const eligibilities = pgTable(
  'eligibilities',
  {
    ...recordColumns,
    ...clientIdColumn,
    country: text().notNull(),
    status: text({ enum: ELIGIBILITY_STATUSES }).notNull(),
    note: text(),
  },
  (table) => [
    check('eligibilities_status_check', isOneOf(table.status, ELIGIBILITY_STATUSES)),
    unique('eligibilities_client_country_unique').on(table.clientId, table.country),
  ],
);

export const careerEntries = pgTable(
  'career_entries',
  {
    ...recordColumns,
    ...clientIdColumn,
    ...clubIdColumn,
    from: date('from_date').notNull(),
    to: date('to_date'),
    appearances: integer(),
  },
  (table) => [
    check('career_entries_dates_check', sql`${table.to} >= ${table.from}`),
    check('career_entries_appearances_check', sql`${table.appearances} >= 0`),
    index('career_entries_client_index').on(table.clientId),
    index('career_entries_club_index').on(table.clubId),
  ],
);
