// FUZZ_REQUEST_COUNT (per route with a body) and FUZZ_SEED select other requests than the default ones.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createFixtureLoader } from '../test/malformed-input/fixtures';
import { createRequestArbitrary } from '../test/malformed-input/request-arbitrary';
import { setUpTestServer } from '../test/test-server';

const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 60);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Deletions come last, because they remove the fixtures. */
const METHOD_ORDER = ['GET', 'PUT', 'POST', 'DELETE'];
const EARLY_REJECTION_CODES = ['VALIDATION_FAILED', 'MALFORMED_REQUEST', 'UNSUPPORTED_MEDIA_TYPE'];

const routes = [];

/** As an `onRoute` hook, it also sees the routes that /openapi.json hides. */
function collectRoute({ method: methods, url, schema }) {
  for (const method of [methods].flat()) {
    if (method !== 'HEAD') routes.push({ method, url, schema, pathSegment: url.split('/')[1] });
  }
}

const server = await setUpTestServer(
  { RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'error' },
  async (app) => void app.addHook('onRoute', collectRoute),
);

let sentRequestCount = 0;

function sendRequest(method, { url, contentType, payload }, sessionToken) {
  sentRequestCount += 1;
  return server.app.inject({
    method,
    url,
    payload,
    headers: {
      authorization: `Bearer ${sessionToken}`,
      ...(contentType && { 'content-type': contentType }),
    },
    // Public routes are rate limited per client address.
    remoteAddress: `127.0.0.${1 + (sentRequestCount % 250)}`,
  });
}

async function checkRoute(route, loadFixtures) {
  const { method, url } = route;
  const hasBody = method === 'POST' || method === 'PUT';
  const numRuns = hasBody ? REQUEST_COUNT : Math.ceil(REQUEST_COUNT / 3);
  let fixtures = await loadFixtures();
  const requestTexts = new Set();
  let handledCount = 0;

  for (const seed of fc.sample(fc.noBias(fc.nat()), { seed: SEED + fc.hash(url), numRuns })) {
    const arbitrary = createRequestArbitrary(route, fixtures.knownValues, fixtures.recordIds);
    const [request] = fc.sample(fc.noBias(arbitrary), { seed, numRuns: 1 });
    const requestText = `${method} ${JSON.stringify(request)}`;
    if (requestTexts.has(requestText)) continue;
    requestTexts.add(requestText);

    const { statusCode, body } = await sendRequest(method, request, fixtures.sessionToken);

    assert.ok(statusCode < 500, `${statusCode} for ${requestText}\n${server.logLines.join('')}`);
    if (!EARLY_REJECTION_CODES.some((code) => body.includes(`"code":"${code}"`))) handledCount += 1;
    // A write changes the record's version, or ends the session.
    if (hasBody && (statusCode < 300 || statusCode === 401)) fixtures = await loadFixtures();
  }
  assert.ok(handledCount > 0, `No ${method} ${url} passed validation; add a value to fixtures.ts`);
}

function compareRoutes(left, right) {
  const methodOrder = METHOD_ORDER.indexOf(left.method) - METHOD_ORDER.indexOf(right.method);
  return methodOrder || right.url.length - left.url.length;
}

for (const pathSegment of new Set(routes.map((route) => route.pathSegment))) {
  test(`/${pathSegment} routes answer malformed and boundary values without a 5xx`, async () => {
    const loadFixtures = createFixtureLoader(server, pathSegment);
    const segmentRoutes = routes.filter((route) => route.pathSegment === pathSegment);

    for (const route of segmentRoutes.sort(compareRoutes)) await checkRoute(route, loadFixtures);
  });
}
