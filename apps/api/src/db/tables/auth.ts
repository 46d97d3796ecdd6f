import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, isoTimestamp } from './columns';
import { agents } from './team';

export const sessions = pgTable(
  'sessions',
  {
    ...idColumn,
    agentId: uuid()
      .notNull()
      .references(() => agents.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: isoTimestamp().notNull(),
    failedPasswordCount: integer().notNull().default(0),
  },
  (table) => [index('sessions_agent_index').on(table.agentId)],
);

/** One row per sign-in attempt that has not succeeded. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    ...idColumn,
    email: text().notNull(),
    ipAddress: text().notNull(),
    attemptedAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('sign_in_attempts_email_index').on(table.email),
    index('sign_in_attempts_time_index').on(table.attemptedAt),
  ],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    ...idColumn,
    agentId: uuid()
      .notNull()
      .references(() => agents.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('password_resets_agent_index').on(table.agentId)],
);
