import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@openside/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { ProblemError } from '../lib/problem-error';
import { type ActiveSession, createSessionResolver } from '../modules/auth/session-service';

const ANONYMOUS_REQUESTS_PER_MINUTE = 120;

/** Route `config` values. A route without one requires the session of an active agent. */
export const ADMIN_ACCESS = { access: 'admin' } as const;
export const PUBLIC_ACCESS = { access: 'public' } as const;
export const UNLIMITED_PUBLIC_ACCESS = { access: 'public', isRateLimitExempt: true } as const;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'admin';
    isRateLimitExempt?: boolean;
  }
  interface FastifyRequest {
    optionalSession: ActiveSession | null;
    /** The caller's session. Reading it without one throws UNAUTHENTICATED. */
    readonly session: ActiveSession;
    /** Reads the session again, and throws UNAUTHENTICATED when it has ended. */
    revalidateSession(): Promise<void>;
  }
}

function requireSession(request: FastifyRequest): ActiveSession {
  if (request.optionalSession) return request.optionalSession;
  throw new ProblemError('UNAUTHENTICATED', 'Authorization must carry an active session token');
}

function isPublicRequest(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.access === 'public';
}

/** Adds three hooks, in order: resolve the session, apply the rate limit, enforce route access. */
export async function registerAccessControl(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const resolveSession = createSessionResolver(dependencies);

  async function loadSession(request: FastifyRequest): Promise<void> {
    const sessionToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.optionalSession = sessionToken ? await resolveSession(sessionToken) : null;
  }

  app.decorateRequest('optionalSession', null);
  app.decorateRequest('session', {
    getter() {
      return requireSession(this);
    },
  });
  app.decorateRequest('revalidateSession', async function revalidateSession() {
    await loadSession(this);
    requireSession(this);
  });

  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.optionalSession?.id ?? request.ip,
    max: (request) =>
      request.optionalSession
        ? dependencies.config.RATE_LIMIT_PER_MINUTE
        : ANONYMOUS_REQUESTS_PER_MINUTE,
    allowList: (request) => request.routeOptions.config.isRateLimitExempt === true,
    errorResponseBuilder: (_request, { max }) =>
      new ProblemError('RATE_LIMITED', `More than ${max} requests in one minute`),
  });

  app.addHook('onRequest', async (request) => {
    if (!isPublicRequest(request)) await loadSession(request);
  });
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onRequest', async (request) => {
    if (isPublicRequest(request)) return;
    const { agent } = requireSession(request);
    if (request.routeOptions.config.access === 'admin' && !agent.isAdmin) {
      throw new ProblemError('FORBIDDEN', 'This route requires isAdmin');
    }
  });
}
