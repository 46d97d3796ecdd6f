import type { CollectionName } from '@openside/domain';
import { getTableColumns, type InferInsertModel } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import * as tables from './tables';

type ReplicatedTable = PgTable & { id: PgColumn; updatedAt: PgColumn };

const REPLICATED_TABLES = {
  agents: tables.agents,
  competitions: tables.competitions,
  clubs: tables.clubs,
  clients: tables.clients,
  eligibilities: tables.eligibilities,
  careerEntries: tables.careerEntries,
  contracts: tables.contracts,
  options: tables.contractOptions,
  exits: tables.earlyExits,
  permits: tables.permits,
  documents: tables.documents,
  notes: tables.notes,
  todos: tables.todos,
  opportunities: tables.opportunities,
  submissions: tables.submissions,
  lists: tables.clubLists,
  entries: tables.listEntries,
} satisfies Record<CollectionName, ReplicatedTable>;

export type InsertValues<Name extends CollectionName> = InferInsertModel<
  (typeof REPLICATED_TABLES)[Name]
>;

export function getCollectionTable(collection: CollectionName): ReplicatedTable {
  return REPLICATED_TABLES[collection];
}

/** Returns the columns that responses contain, by field name: all except `storagePath`. */
export function getPublicColumns(collection: CollectionName): Record<string, PgColumn> {
  const { storagePath, ...publicColumns } = getTableColumns<PgTable>(
    getCollectionTable(collection),
  );
  return publicColumns;
}
