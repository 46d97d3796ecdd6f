import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { recordColumns } from './columns';

export const competitions = pgTable(
  'competitions',
  {
    ...recordColumns,
    name: text().notNull(),
    country: text().notNull(),
    level: integer().notNull(),
  },
  (table) => [check('competitions_level_check', sql`${table.level} BETWEEN 1 AND 5`)],
);

export const clubs = pgTable(
  'clubs',
  {
    ...recordColumns,
    name: text().notNull(),
    country: text().notNull(),
    competitionId: uuid().references(() => competitions.id),
    contactName: text(),
    contactEmail: text(),
    contactPhone: text(),
  },
  (table) => [index('clubs_competition_index').on(table.competitionId)],
);

export const clubIdColumn = {
  clubId: uuid()
    .notNull()
    .references(() => clubs.id),
};
