import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer({ RATE_LIMIT_PER_MINUTE: '3' });

async function collectStatuses(client, path, requestCount) {
  const statuses = [];
  while (statuses.length < requestCount) statuses.push((await client.get(path)).status);
  return statuses;
}

test('each session has its own request limit', async () => {
  for (const agent of [await server.createAgent(), await server.createAgent()]) {
    assert.deepEqual(await collectStatuses(agent, '/clubs', 4), [200, 200, 200, 429]);
  }
});

test('the 121st request without a session is refused', async () => {
  assert.equal((await collectStatuses(server.anonymous, '/clubs', 121)).indexOf(429), 120);
});

for (const path of ['/health', '/ready', '/assets/page.css']) {
  test(`${path} has no request limit`, async () => {
    assert.deepEqual(new Set(await collectStatuses(server.anonymous, path, 121)), new Set([200]));
  });
}
