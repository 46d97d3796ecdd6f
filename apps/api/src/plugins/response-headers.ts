import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Built once. @fastify/helmet would build it again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** Sets the security headers, and `no-store` unless a route overrides it. */
export function registerResponseHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('Cache-Control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
