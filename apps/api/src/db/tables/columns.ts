import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, uuid } from 'drizzle-orm/pg-core';

/** A millisecond-precision timestamp that is read and written as an ISO 8601 string. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

/** The `advance_updated_at` trigger sets `updatedAt` on every update of a replicated table. */
export const recordColumns = {
  ...idColumn,
  updatedAt: isoTimestamp()
    .notNull()
    .default(sql`clock_timestamp()`),
};

/** Builds the check expression `column IN (values)` from compile-time constants. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} IN ${values}`.inlineParams();
}
