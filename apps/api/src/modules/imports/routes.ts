import multipart from '@fastify/multipart';
import { importResultSchema, MINUTE_MS } from '@openside/domain';

import type { ApiPlugin } from '../../dependencies';
import { createSubprocessRunner, SubprocessLimitError } from '../../lib/subprocess';
import { ADMIN_ACCESS } from '../../plugins/access-control';
import { assertActiveAdmin } from '../team/caller';
import { createFileLimitError } from './files/file-errors';
import type { ParsedFile, ParseRequest } from './parse-file';
import { importBodySchema, readMultipartBody } from './request-body';
import { commitImport, previewImport } from './service';

const importRouteSchema = {
  consumes: ['multipart/form-data'],
  body: importBodySchema,
  response: { 200: importResultSchema },
};

function rethrowParseError(error: unknown): never {
  if (!(error instanceof SubprocessLimitError)) throw error;
  throw createFileLimitError(
    'Parsing file exceeded the time or memory limit',
    'This file has too many cells to read. Copy the clients into a new spreadsheet.',
  );
}

export const importRoutes: ApiPlugin = async (app, { database, clock }) => {
  await app.register(multipart);
  const parser = createSubprocessRunner<ParseRequest, ParsedFile>(
    new URL('parse-process.ts', import.meta.url),
    { taskTimeoutMs: MINUTE_MS, idleTimeoutMs: MINUTE_MS / 2, maxHeapMegabytes: 512 },
  );
  app.addHook('onClose', async () => parser.stopSubprocess());

  app.post(
    '/imports',
    { config: ADMIN_ACCESS, schema: importRouteSchema, preValidation: readMultipartBody },
    async (request) => {
      const { file: bytes, dryRun, ...options } = request.body;
      const currentYear = new Date(clock.getTimestamp()).getUTCFullYear();
      const parsedFile = await parser
        .runTask({ bytes, options, currentYear })
        .catch(rethrowParseError);
      if (dryRun) return previewImport(database.reader, parsedFile, options);

      return database.runWriteTransaction(async (transaction) => {
        // A caller who was deactivated during the upload must not become the owner of clients.
        await assertActiveAdmin(transaction, request.session.agent.id);
        return commitImport(transaction, parsedFile, options, request.session.agent.id);
      });
    },
  );
};
