import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';

import type { Dependencies } from './dependencies';
import { createLoggerOptions } from './lib/logger-options';
import { authRoutes } from './modules/auth/routes';
import { clientRoutes } from './modules/clients/routes';
import { clubPageRoutes } from './modules/club-page/routes';
import { clubRoutes } from './modules/clubs/routes';
import { contractRoutes } from './modules/contracts/routes';
import { documentRoutes } from './modules/documents/routes';
import { exportRoutes } from './modules/exports/routes';
import { feedRoutes } from './modules/feed/routes';
import { healthRoutes } from './modules/health/routes';
import { importRoutes } from './modules/imports/routes';
import { listRoutes } from './modules/lists/routes';
import { marketRoutes } from './modules/market/routes';
import { noteRoutes } from './modules/notes/routes';
import { permitRoutes } from './modules/permits/routes';
import { syncRoutes } from './modules/sync/routes';
import { teamRoutes } from './modules/team/routes';
import { todoRoutes } from './modules/todos/routes';
import { registerAccessControl } from './plugins/access-control';
import { registerErrorHandlers, sendProblem } from './plugins/error-handlers';
import { registerResponseHeaders } from './plugins/response-headers';
import { registerSchemaSupport } from './plugins/schema-support';
import { staticAssetRoutes } from './plugins/static-assets';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const ROUTE_PLUGINS = [
  authRoutes,
  clientRoutes,
  clubPageRoutes,
  clubRoutes,
  contractRoutes,
  documentRoutes,
  exportRoutes,
  feedRoutes,
  healthRoutes,
  importRoutes,
  listRoutes,
  marketRoutes,
  noteRoutes,
  permitRoutes,
  staticAssetRoutes,
  syncRoutes,
  teamRoutes,
  todoRoutes,
];

/** Builds the API. `configureApp` runs first, so the hooks that it adds precede the API's own. */
export async function createApp(
  dependencies: Dependencies,
  configureApp?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(dependencies),
    trustProxy: dependencies.config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    genReqId: () => crypto.randomUUID(),
    frameworkErrors: sendProblem,
  });

  await configureApp?.(app);
  registerErrorHandlers(app);
  registerResponseHeaders(app);
  await registerAccessControl(app, dependencies);
  await registerSchemaSupport(app);
  await app.register(compress, { global: false, encodings: ['gzip'] });
  for (const routePlugin of ROUTE_PLUGINS) await app.register(routePlugin, dependencies);

  return app;
}
