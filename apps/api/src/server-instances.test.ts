import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createConnectionMonitor } from '../test/connection-monitor';
import { PDF_BYTES, uploadDocument } from '../test/document-uploads';
import { createProductionAdmin, startProductionServer } from '../test/production-server';
import { createTestEnvironment } from '../test/test-environment';
import { createApiClient } from '../test/test-server';

const environment = await createTestEnvironment();
const { variables } = environment;
const { startWaitingSync } = createConnectionMonitor(variables.DATABASE_URL);
const [firstInstance, secondInstance] = await Promise.all([
  startProductionServer(variables),
  startProductionServer(variables),
]);
const firstClient = await createProductionAdmin(variables, firstInstance.baseUrl);
const secondClient = createApiClient(secondInstance.baseUrl, firstClient.sessionToken);

after(async () => {
  await Promise.all([firstInstance.stopProcess(), secondInstance.stopProcess()]);
  await environment.close();
});

test('two instances that start on an empty database both become ready', async () => {
  const responses = [await firstClient.get('/ready'), await secondClient.get('/ready')];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200],
  );
});

test(
  'a write on one instance wakes a device that waits on the other',
  { timeout: 9000 },
  async () => {
    const { pendingResponse } = await startWaitingSync(secondClient);
    const note = await firstClient.createNote();
    assert.deepEqual((await pendingResponse).body.records.notes, [note]);
  },
);

test('a document link from one instance opens on the other', async () => {
  const client = await firstClient.createClient();
  const { body: document } = await uploadDocument(firstInstance, firstClient, client.id);
  const { body: link } = await firstClient.get(`/documents/${document.id}/link`);

  const response = await fetch(secondInstance.baseUrl + new URL(link.url).pathname);

  assert.deepEqual(Buffer.from(await response.arrayBuffer()), PDF_BYTES);
});

test('SIGTERM answers a waiting request at once and exits with status 0', async () => {
  const instance = await startProductionServer(variables);
  const { pendingResponse } = await startWaitingSync(
    createApiClient(instance.baseUrl, firstClient.sessionToken),
  );

  const { exitCode } = await instance.stopProcess('SIGTERM');

  assert.deepEqual([(await pendingResponse).status, exitCode], [200, 0]);
});

test('the OpenAPI document describes a request body from its zod schema', async () => {
  const { body: document } = await firstClient.get('/openapi.json');
  assert.match(
    JSON.stringify(document.paths['/permits'].post.requestBody),
    /"reminderLeadDays":\{[^}]*"maximum":365/,
  );
});
