import type { CollectionName, Page, RecordTypes, VersionedRecord } from '@openside/domain';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import { ProblemError } from '../lib/problem-error';
import { getCollectionTable, getPublicColumns, type InsertValues } from './collections';
import type { QueryExecutor, Transaction } from './database';
import { isForeignKeyViolation } from './errors';
import { getPreparedStatement, toPlaceholders } from './prepared-statements';
import { recordChanges } from './tables';

// Drizzle cannot infer a row type from a table chosen at run time, so this file casts rows to
// RecordTypes. Values that go into a table are typed by InsertValues.

/** Equality conditions by field name; an undefined value is no condition. */
type RecordFilter<Name extends CollectionName> = {
  [Field in keyof RecordTypes[Name]]?: string | boolean;
};

export interface InsertResult<StoredRecord> {
  record: StoredRecord;
  /** False when a record with the requested id already existed. */
  isCreated: boolean;
}

function buildConditions(collection: CollectionName, filter: Record<string, unknown>): SQL[] {
  return Object.entries(getPublicColumns(collection))
    .filter(([field]) => filter[field] !== undefined)
    .map(([field, column]) => eq(column, filter[field]));
}

export async function findRecords<Name extends CollectionName>(
  executor: QueryExecutor,
  collection: Name,
  filter: RecordFilter<Name> = {},
): Promise<RecordTypes[Name][]> {
  const rows = await executor
    .select(getPublicColumns(collection))
    .from(getCollectionTable(collection))
    .where(and(...buildConditions(collection, filter)));
  return rows as RecordTypes[Name][];
}

export async function findRecord<Name extends CollectionName>(
  executor: QueryExecutor,
  collection: Name,
  id: string,
): Promise<RecordTypes[Name] | undefined> {
  const table = getCollectionTable(collection);
  const statement = getPreparedStatement(executor, `find ${collection}`, () =>
    executor
      .select(getPublicColumns(collection))
      .from(table)
      .where(eq(table.id, sql.placeholder('id'))),
  );
  const [row] = await statement.execute({ id });
  return row as RecordTypes[Name] | undefined;
}

export function createNotFoundError(collection: CollectionName, id: string): ProblemError {
  return new ProblemError('NOT_FOUND', `${collection} has no record with id ${id}`);
}

/** Like `findRecord`, but throws NOT_FOUND. */
export async function getRecord<Name extends CollectionName>(
  executor: QueryExecutor,
  collection: Name,
  id: string,
): Promise<RecordTypes[Name]> {
  const record = await findRecord(executor, collection, id);
  if (!record) throw createNotFoundError(collection, id);
  return record;
}

/** Returns one page in id order. `cursor` is the last id of the previous page. */
export async function listRecords<Name extends CollectionName>(
  executor: QueryExecutor,
  collection: Name,
  { cursor, limit, ...filter }: { cursor?: string; limit: number } & RecordFilter<Name>,
): Promise<Page<RecordTypes[Name]>> {
  const table = getCollectionTable(collection);
  const rows = await executor
    .select(getPublicColumns(collection))
    .from(table)
    .where(and(cursor ? gt(table.id, cursor) : undefined, ...buildConditions(collection, filter)))
    .orderBy(table.id)
    .limit(limit + 1);
  const items = rows.slice(0, limit) as RecordTypes[Name][];
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/**
 * Returns the record that an earlier request stored under the device-generated `id`, if any.
 * Throws RECORD_DELETED when that record has been deleted since.
 */
export async function findEarlierInsert<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  id: string | undefined,
): Promise<InsertResult<RecordTypes[Name]> | undefined> {
  if (id === undefined) return undefined;
  const statement = getPreparedStatement(transaction, `find change of ${collection}`, () =>
    transaction
      .select({ isDeleted: recordChanges.isDeleted })
      .from(recordChanges)
      .where(
        and(
          eq(recordChanges.collection, collection),
          eq(recordChanges.recordId, sql.placeholder('id')),
        ),
      ),
  );
  const [change] = await statement.execute({ id });
  if (!change) return undefined;
  if (change.isDeleted) {
    throw new ProblemError('RECORD_DELETED', `${collection} record ${id} was deleted`);
  }
  return { record: await getRecord(transaction, collection, id), isCreated: false };
}

/** Inserts a record; repeating the call with the same `values.id` returns the stored one. */
export async function insertRecord<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  values: InsertValues<Name> & { id?: string },
): Promise<InsertResult<RecordTypes[Name]>> {
  const earlierInsert = await findEarlierInsert(transaction, collection, values.id);
  if (earlierInsert) return earlierInsert;
  const placeholders = toPlaceholders(values);
  const key = `insert ${collection} ${Object.keys(placeholders)}`;
  const statement = getPreparedStatement(transaction, key, () =>
    transaction
      .insert(getCollectionTable(collection))
      .values(placeholders)
      .returning(getPublicColumns(collection)),
  );
  const [row] = await statement.execute(values);
  return { record: row as RecordTypes[Name], isCreated: true };
}

function createStaleRecordError(currentRecord: VersionedRecord): ProblemError {
  const detail = `updatedAt differs from the stored value ${currentRecord.updatedAt}`;
  return new ProblemError('STALE_RECORD', detail, { currentRecord });
}

/** Like `getRecord`, but throws STALE_RECORD unless the stored version is `updatedAt`. */
export async function getRecordAtVersion<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  { id, updatedAt }: VersionedRecord,
): Promise<RecordTypes[Name]> {
  const record = await getRecord(transaction, collection, id);
  if (Date.parse(record.updatedAt) !== Date.parse(updatedAt)) throw createStaleRecordError(record);
  return record;
}

/** Updates a record. When `updatedAt` is given, throws STALE_RECORD unless it is the stored one. */
export async function updateRecord<Name extends CollectionName>(
  transaction: Transaction,
  collection: Name,
  id: string,
  { updatedAt, ...values }: Partial<InsertValues<Name>> & { updatedAt?: string },
): Promise<RecordTypes[Name]> {
  const table = getCollectionTable(collection);
  const [row] = await transaction
    .update(table)
    .set(values as Record<string, unknown>)
    .where(and(eq(table.id, id), updatedAt ? eq(table.updatedAt, updatedAt) : undefined))
    .returning(getPublicColumns(collection));
  if (!row) throw createStaleRecordError(await getRecord(transaction, collection, id));
  return row as RecordTypes[Name];
}

/** Deletes a record if it exists. Throws RECORD_IN_USE when another record refers to it. */
export async function deleteRecord(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
): Promise<void> {
  const table = getCollectionTable(collection);
  try {
    await transaction.delete(table).where(eq(table.id, id));
  } catch (error) {
    if (!isForeignKeyViolation(error)) throw error;
    throw new ProblemError('RECORD_IN_USE', `${collection} record ${id} is referenced by others`);
  }
}
