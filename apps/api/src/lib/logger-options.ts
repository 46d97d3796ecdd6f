import type { FastifyServerOptions } from 'fastify';

import { unwrapQueryError } from '../db/errors';
import type { Dependencies } from '../dependencies';

export function createLoggerOptions({
  config,
  logStream,
}: Dependencies): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream: logStream,
    serializers: {
      // The route pattern replaces the URL, because invite, list and document URLs hold tokens.
      req: (request) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      // Other properties are dropped, because a PostgreSQL error's `detail` quotes row values.
      err(error) {
        const cause = unwrapQueryError(error);
        const {
          name,
          message,
          stack = '',
        } = cause instanceof Error ? cause : new Error(String(cause));
        return { type: name, message, stack };
      },
    },
  };
}
