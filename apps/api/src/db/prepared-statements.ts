import { hash } from 'node:crypto';

import { type SQL, sql } from 'drizzle-orm';

import type { QueryExecutor } from './database';

const statementsByExecutor = new WeakMap<QueryExecutor, Map<string, unknown>>();

/**
 * Builds and prepares a query once per executor. Building costs more than running a simple query.
 * `key` must identify the SQL that `buildQuery` produces.
 */
export function getPreparedStatement<Statement>(
  executor: QueryExecutor,
  key: string,
  buildQuery: () => { prepare(name: string): Statement },
): Statement {
  const statements = statementsByExecutor.get(executor) ?? new Map<string, unknown>();
  statementsByExecutor.set(executor, statements);
  // PostgreSQL truncates a statement name at 63 bytes.
  if (!statements.has(key)) statements.set(key, buildQuery().prepare(hash('sha1', key)));
  return statements.get(key) as Statement;
}

/**
 * Returns a placeholder for each defined field of `values`. Each is wrapped in SQL so that the
 * driver encodes the value: Drizzle's column encoders do not accept null through a placeholder.
 */
export function toPlaceholders(values: object): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([field]) => [field, sql`${sql.placeholder(field)}`]),
  );
}
