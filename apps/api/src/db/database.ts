import { userInfo } from 'node:os';

import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const WRITE_LOCK_ID = 1;
const READ_POOL_SIZE = 10;
const WRITE_POOL_SIZE = 3;
const CONNECTION_TIMEOUT_MS = 10_000;
/** The operating system's default, usually two hours, would hide a half-open LISTEN connection. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the write lock of an instance that froze or lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// node-postgres takes its default role from USER, which service managers leave unset.
pg.defaults.user ??= userInfo().username;

export type QueryExecutor = NodePgDatabase;
/** An executor on the one connection that holds the write lock. */
export type Transaction = QueryExecutor & { $client: pg.PoolClient };

export interface Database {
  reader: NodePgDatabase;
  /**
   * Runs `operation` while holding the global write lock. Every write to a replicated table uses
   * it: the lock makes change numbers follow commit order, so a sync cursor never skips a change.
   */
  runWriteTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Returns an unconnected client outside the pools, for LISTEN and session-level locks. */
  createDedicatedClient(): pg.Client;
  close(): Promise<void>;
}

/** Prevents an unhandled `error` event. The failure also rejects the query that it affects. */
function ignoreConnectionError(): void {}

function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool(config);
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

export function openDatabase(connectionString: string): Database {
  const config = {
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
  const readPool = createPool({ ...config, max: READ_POOL_SIZE });
  // A separate pool, so that writers waiting for the lock cannot exhaust the read pool.
  const writePool = createPool({ ...config, max: WRITE_POOL_SIZE });

  // One executor per connection, unlike Drizzle's `transaction`, so prepared statements are reused.
  const executors = new WeakMap<pg.PoolClient, Transaction>();

  return {
    reader: drizzle(readPool, { casing: 'snake_case' }),
    async runWriteTransaction(operation) {
      const client = await writePool.connect();
      const transaction = executors.get(client) ?? drizzle(client, { casing: 'snake_case' });
      executors.set(client, transaction);
      try {
        await transaction.execute(`BEGIN; SELECT pg_advisory_xact_lock(${WRITE_LOCK_ID})`);
        const result = await operation(transaction);
        await transaction.execute('COMMIT');
        return result;
      } catch (error) {
        await transaction.execute('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },
    createDedicatedClient: () => new pg.Client(config).on('error', ignoreConnectionError),
    async close() {
      await Promise.all([readPool.end(), writePool.end()]);
    },
  };
}

export async function checkConnection(database: Database): Promise<void> {
  await database.reader.execute(sql`SELECT 1`);
}
