import { AGENT_STATUSES } from '@openside/domain';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, isOneOf, isoTimestamp, recordColumns } from './columns';

/** Separate from `agents`, so that password hashes are never replicated. */
export const authUsers = pgTable('auth_users', {
  ...idColumn,
  passwordHash: text(),
});

export const agents = pgTable(
  'agents',
  {
    ...recordColumns,
    authUserId: uuid()
      .notNull()
      .unique('agents_auth_user_unique')
      .references(() => authUsers.id),
    email: text().notNull().unique(),
    name: text().notNull().default(''),
    isAdmin: boolean().notNull().default(false),
    status: text({ enum: AGENT_STATUSES }).notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [check('agents_status_check', isOneOf(table.status, AGENT_STATUSES))],
);

export const invites = pgTable(
  'invites',
  {
    ...idColumn,
    email: text().notNull(),
    tokenHash: text().notNull().unique('invites_token_hash_unique'),
    expiresAt: isoTimestamp().notNull(),
    usedAt: isoTimestamp(),
    /** Null for an invite from the `invite-admin` command. */
    invitedBy: uuid().references(() => agents.id),
  },
  (table) => [index('invites_email_index').on(table.email)],
);
