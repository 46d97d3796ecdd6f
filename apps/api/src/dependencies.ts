import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Config } from './config';
import { type Database, openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { type Clock, systemClock } from './lib/clock';
import { type DocumentStorage, openDocumentStorage } from './lib/document-storage';
import { createSmtpMailer, type Mailer } from './lib/mailer';

export interface Dependencies {
  config: Config;
  database: Database;
  mailer: Mailer;
  documentStorage: DocumentStorage;
  clock: Clock;
  /** Receives the log lines; standard output when omitted. */
  logStream?: { write(line: string): void };
}

export type ApiPlugin = FastifyPluginAsyncZod<Dependencies>;

/** Opens the real dependencies and migrates the database. The caller closes `database`. */
export async function openDependencies(config: Config): Promise<Dependencies> {
  const documentStorage = await openDocumentStorage(config.DOCUMENT_DIRECTORY).catch(
    (cause: unknown) => {
      throw new Error('DOCUMENT_DIRECTORY cannot be opened', { cause });
    },
  );
  const database = openDatabase(config.DATABASE_URL);
  await migrateDatabase(database).catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be opened and migrated', { cause });
  });
  return {
    config,
    database,
    documentStorage,
    mailer: createSmtpMailer(config),
    clock: systemClock,
  };
}
