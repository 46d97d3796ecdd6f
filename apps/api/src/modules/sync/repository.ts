import { COLLECTION_NAMES, type CollectionName } from '@openside/domain';
import { type SQL, sql } from 'drizzle-orm';

import { getCollectionTable, getPublicColumns } from '../../db/collections';
import type { QueryExecutor } from '../../db/database';
import { recordChanges } from '../../db/tables';

export const SYNC_PAGE_SIZE = 2_000;

export interface SyncPosition {
  /** Changes when PostgreSQL restarts or fails over, or `record_changes` is restored. */
  epoch: string;
  changeNumber: number;
}

export interface ChangePage {
  changeCount: number;
  lastChangeNumber: number;
  recordsJson: string;
  deletedIdsJson: string;
}

export interface SyncRepository {
  readPosition(): Promise<SyncPosition>;
  readChangePage(agentId: string, afterChangeNumber: number): Promise<ChangePage>;
}

/** Builds the CASE branch that serializes the records `changed.ids` of one collection. */
function buildCollectionBranch(collection: CollectionName): SQL {
  const table = getCollectionTable(collection);
  const fields = Object.entries(getPublicColumns(collection)).map(([field, column]) => {
    const value = column.getSQLType().startsWith('timestamp')
      ? sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : column;
    return sql`${value} AS ${sql.identifier(field)}`;
  });
  return sql`WHEN ${sql`${collection}`.inlineParams()} THEN (
    SELECT json_agg(record) FROM (
      SELECT ${sql.join(fields, sql`, `)} FROM ${table} WHERE ${table.id} = ANY(changed.ids)
    ) AS record
  )`;
}

function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('An aggregate query returned no row');
  return row;
}

export function createSyncRepository(executor: QueryExecutor): SyncRepository {
  const positionStatement = executor
    .select({
      epoch: sql<string>`left(md5(
        extract(epoch FROM pg_postmaster_start_time()) || ':' || 'record_changes'::regclass::oid
      ), 16)`,
      changeNumber: sql`coalesce(max(${recordChanges.changeNumber}), 0)`.mapWith(Number),
    })
    .from(recordChanges)
    .prepare('read_sync_position');

  // One statement reads the changes and their records, so both come from one snapshot.
  // PostgreSQL serializes them, and the API forwards the text without parsing it.
  const pageStatement = executor
    .select({
      changeCount: sql`coalesce(sum(change_count), 0)`.mapWith(Number),
      lastChangeNumber: sql`coalesce(max(last_change_number), 0)`.mapWith(Number),
      recordsJson: sql<string>`coalesce(json_object_agg(
        collection,
        CASE collection ${sql.join(COLLECTION_NAMES.map(buildCollectionBranch), sql` `)} END
      ) FILTER (WHERE NOT is_deleted), '{}')::text`,
      deletedIdsJson: sql<string>`coalesce(
        json_object_agg(collection, ids) FILTER (WHERE is_deleted), '{}'
      )::text`,
    })
    .from(
      sql`(
        SELECT collection, is_deleted, array_agg(record_id) AS ids,
          count(*) AS change_count, max(change_number) AS last_change_number
        FROM (
          SELECT * FROM record_changes
          WHERE change_number > ${sql.placeholder('afterChangeNumber')}
            AND (private_to_agent_id IS NULL OR private_to_agent_id = ${sql.placeholder('agentId')})
          ORDER BY change_number
          LIMIT ${sql.raw(String(SYNC_PAGE_SIZE))}
        ) AS page
        GROUP BY collection, is_deleted
      ) AS changed`,
    )
    .prepare('read_change_page');

  return {
    readPosition: async () => getOnlyRow(await positionStatement.execute()),
    readChangePage: async (agentId, afterChangeNumber) =>
      getOnlyRow(await pageStatement.execute({ agentId, afterChangeNumber })),
  };
}
