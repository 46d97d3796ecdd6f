import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer();

test('a validation failure is problem+json with field errors', async () => {
  const agent = await server.createAgent();
  const { status, headers, body } = await agent.post('/clients', {
    lastName: 'Rey',
    birthDate: '2001-02-30',
  });
  assert.equal(status, 400);
  assert.match(headers.get('content-type'), /^application\/problem\+json/);
  assert.deepEqual(body.fieldErrors, [{ path: 'birthDate', message: 'Choose a valid date' }]);
});

test('a JSON body over 1 MB returns 413', async () => {
  const agent = await server.createAgent();
  const { body } = await agent.post('/notes', { body: 'x'.repeat(1024 * 1024) });
  assert.deepEqual([body.status, body.code], [413, 'PAYLOAD_TOO_LARGE']);
});

test('an unknown route returns 404', async () => {
  assert.equal((await server.anonymous.get('/unknown')).body.code, 'NOT_FOUND');
});

test('a malformed URL returns 400', async () => {
  assert.equal((await server.anonymous.get('/invite/%ff')).body.code, 'MALFORMED_REQUEST');
});
