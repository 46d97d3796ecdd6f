import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestServer } from '../../test/test-server';

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /assets/*',
  'GET /document-links/:token/content',
  'GET /document-links/:token/viewer',
  'GET /health',
  'GET /invite/:token',
  'GET /openapi.json',
  'GET /pdfjs/*',
  'GET /ready',
  'GET /shared/:token',
  'POST /auth/login',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
  'POST /invites/accept',
  'POST /invites/lookup',
  'POST /shared/:token',
];

const ADMIN_ROUTES = [
  'DELETE /agents/:id/invite',
  'DELETE /clubs/:id',
  'DELETE /competitions/:id',
  'GET /exports/workbook',
  'POST /agents/:id/deactivate',
  'POST /agents/:id/reactivate',
  'POST /clubs',
  'POST /competitions',
  'POST /imports',
  'POST /invites',
  'PUT /clubs/:id',
  'PUT /competitions/:id',
];

const registeredRoutes = [];
const server = await setUpTestServer(
  { APPLE_TEAM_ID: 'A1B2C3D4E5', ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':') },
  async (app) => {
    app.addHook('onRoute', ({ method: methods, url }) => {
      for (const method of [methods].flat()) {
        registeredRoutes.push({
          method,
          url,
          name: `${method === 'HEAD' ? 'GET' : method} ${url}`,
        });
      }
    });
  },
);

/** Requests each of `routes`, and returns the sorted names of those whose status matches. */
async function findRouteNames(routes, headers, matchesStatus) {
  const names = new Set();
  for (const [index, { method, url, name }] of routes.entries()) {
    const { statusCode } = await server.app.inject({
      method,
      url: url.replace(/:\w+|\*/g, crypto.randomUUID()),
      headers,
      // One address per route keeps the walk under the anonymous rate limit.
      remoteAddress: `127.0.1.${index}`,
    });
    if (matchesStatus(statusCode)) names.add(name);
  }
  return [...names].sort();
}

test('every route that is not listed as public gives 401 without a session', async () => {
  const names = await findRouteNames(registeredRoutes, {}, (status) => status !== 401);
  assert.deepEqual(names, PUBLIC_ROUTES);
});

test('exactly the admin routes give 403 to an agent', async () => {
  const { sessionToken } = await server.createAgent();
  const headers = { authorization: `Bearer ${sessionToken}` };
  // Logout would end the session in the middle of the walk.
  const routes = registeredRoutes.filter(({ url }) => url !== '/auth/logout');
  const names = await findRouteNames(routes, headers, (status) => status === 403);
  assert.deepEqual(names, ADMIN_ROUTES);
});
