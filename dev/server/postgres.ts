import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://127.0.0.1:5432';

/** Returns the URL of `databaseName` on the server in DATABASE_URL. */
function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${databaseName ?? (url.pathname.slice(1) || 'postgres')}`;
  return url.href;
}

async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl());
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${String(error)}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT.`,
    );
  }
  return client.query(text, values).finally(() => client.end());
}

export async function checkServerConnection(): Promise<void> {
  await queryServer('SELECT 1');
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await queryServer('SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await queryServer(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function createTemporaryDatabase(): Promise<{
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}> {
  const databaseName = `openside_test_${randomUUID().replaceAll('-', '')}`;
  return {
    databaseUrl: await ensureDatabase(databaseName),
    async dropDatabase() {
      await queryServer(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}
