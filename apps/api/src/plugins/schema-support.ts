import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import packageJson from '../../package.json';
import { PUBLIC_ACCESS } from './access-control';

/** Validates requests with the routes' zod schemas, and serves them as an OpenAPI document. */
export async function registerSchemaSupport(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. They are not parsed per request:
  // repositories select only public columns.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));

  app.addHook('preValidation', (request, _reply, done) => {
    // `?cursor=&limit=` is equivalent to omitting both parameters.
    const parameters = Object.entries(request.query ?? {});
    request.query = Object.fromEntries(parameters.filter(([, value]) => value !== ''));
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Openside API', version: packageJson.version },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(routeDocument) {
      const { schema, url } = jsonSchemaTransform(routeDocument);
      const isPublic = routeDocument.route.config?.access === 'public';
      return { url, schema: { ...schema, security: isPublic ? [] : [{ sessionToken: [] }] } };
    },
  });
  app.get('/openapi.json', { config: PUBLIC_ACCESS }, () => app.swagger());
}
