import {
  CONTRACT_STATUSES,
  EXIT_DECISIONS,
  OPTION_DECISIONS,
  OPTION_KINDS,
  OPTION_PARTIES,
} from '@openside/domain';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clientIdColumn } from './clients';
import { clubIdColumn } from './clubs';
import { isOneOf, recordColumns } from './columns';

export const contracts = pgTable(
  'contracts',
  {
    ...recordColumns,
    ...clientIdColumn,
    ...clubIdColumn,
    startDate: date().notNull(),
    guaranteedEndDate: date().notNull(),
    salary: numeric({ precision: 14, scale: 2, mode: 'number' }),
    currency: text(),
    reminderLeadDays: integer().notNull(),
    status: text({ enum: CONTRACT_STATUSES }).notNull(),
  },
  (table) => [
    check('contracts_dates_check', sql`${table.guaranteedEndDate} > ${table.startDate}`),
    check(
      'contracts_salary_check',
      sql`${table.salary} IS NULL OR (${table.salary} >= 0 AND ${table.currency} IS NOT NULL)`,
    ),
    check('contracts_lead_days_check', sql`${table.reminderLeadDays} BETWEEN 1 AND 365`),
    check('contracts_status_check', isOneOf(table.status, CONTRACT_STATUSES)),
    index('contracts_client_index').on(table.clientId),
    index('contracts_club_index').on(table.clubId),
  ],
);

const contractIdColumn = {
  contractId: uuid()
    .notNull()
    .references(() => contracts.id, { onDelete: 'cascade' }),
};

export const contractOptions = pgTable(
  'contract_options',
  {
    ...recordColumns,
    ...contractIdColumn,
    kind: text({ enum: OPTION_KINDS }).notNull(),
    party: text({ enum: OPTION_PARTIES }).notNull(),
    decisionDeadline: date().notNull(),
    extendsTo: date(),
    decision: text({ enum: OPTION_DECISIONS }).notNull(),
  },
  (table) => [
    check('contract_options_kind_check', isOneOf(table.kind, OPTION_KINDS)),
    check('contract_options_party_check', isOneOf(table.party, OPTION_PARTIES)),
    check('contract_options_decision_check', isOneOf(table.decision, OPTION_DECISIONS)),
    index('contract_options_contract_index').on(table.contractId),
  ],
);

export const earlyExits = pgTable(
  'early_exits',
  {
    ...recordColumns,
    ...contractIdColumn,
    deadline: date().notNull(),
    condition: text().notNull(),
    decision: text({ enum: EXIT_DECISIONS }).notNull(),
  },
  (table) => [
    check('early_exits_decision_check', isOneOf(table.decision, EXIT_DECISIONS)),
    index('early_exits_contract_index').on(table.contractId),
  ],
);
