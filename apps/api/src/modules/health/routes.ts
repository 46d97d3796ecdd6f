import { z } from 'zod';

import { checkConnection } from '../../db/database';
import type { ApiPlugin } from '../../dependencies';
import { ProblemError } from '../../lib/problem-error';
import { UNLIMITED_PUBLIC_ACCESS } from '../../plugins/access-control';

const routeOptions = {
  config: UNLIMITED_PUBLIC_ACCESS,
  logLevel: 'warn',
  schema: { response: { 200: z.object({ status: z.string() }) } },
} as const;

export const healthRoutes: ApiPlugin = async (app, { database, documentStorage }) => {
  app.get('/health', routeOptions, () => ({ status: 'ok' }));

  app.get('/ready', routeOptions, async () => {
    await checkConnection(database).catch(() => {
      throw new ProblemError('SERVICE_UNAVAILABLE', 'The database at DATABASE_URL is unreachable');
    });
    await documentStorage.checkAccess().catch(() => {
      throw new ProblemError('SERVICE_UNAVAILABLE', 'DOCUMENT_DIRECTORY is not writable');
    });
    return { status: 'ready' };
  });
};
