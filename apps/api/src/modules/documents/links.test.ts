import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { createLinkedDocument, PDF_BYTES } from '../../../test/document-uploads';
import { setUpTestServer } from '../../../test/test-server';
import { createApp } from '../../app';
import { openDependencies } from '../../dependencies';

const LIFETIME_MS = 300_000;

const server = await setUpTestServer();
let agent;
let document;
let link;
beforeEach(async () => {
  ({ agent, document, link } = await createLinkedDocument(server));
});

function fetchStatuses({ url, viewerUrl }) {
  return Promise.all([url, viewerUrl].map(async (linkUrl) => (await fetch(linkUrl)).status));
}

test('expiresAt is 5 minutes after the request by the server clock', () => {
  assert.equal(link.expiresAt, '2025-03-01T10:05:00.000Z');
});

test('a link opens until the last millisecond of its 5 minutes', async () => {
  server.clock.advanceTime(LIFETIME_MS - 1);
  assert.deepEqual(await fetchStatuses(link), [200, 200]);
});

test('a link is 410 after 5 minutes', async () => {
  server.clock.advanceTime(LIFETIME_MS);
  assert.deepEqual(await fetchStatuses(link), [410, 410]);
});

test('a new link neither ends nor extends an earlier one', async () => {
  server.clock.advanceTime(LIFETIME_MS - 1);
  const { body: newLink } = await agent.get(`/documents/${document.id}/link`);
  assert.deepEqual(await fetchStatuses(link), [200, 200]);
  server.clock.advanceTime(1);
  assert.deepEqual(await fetchStatuses(link), [410, 410]);
  assert.deepEqual(await fetchStatuses(newLink), [200, 200]);
});

test('sign-out ends a link', async () => {
  await agent.post('/auth/logout');
  assert.deepEqual(await fetchStatuses(link), [410, 410]);
});

test('deactivation ends a link', async () => {
  await (await server.createAdmin()).post(`/agents/${agent.agent.id}/deactivate`, {});
  assert.deepEqual(await fetchStatuses(link), [410, 410]);
});

test('deleting the document ends a link', async () => {
  await agent.delete(`/documents/${document.id}`);
  assert.deepEqual(await fetchStatuses(link), [410, 410]);
});

test('a link opens on another API instance', async (context) => {
  const dependencies = {
    ...server,
    ...(await openDependencies(server.config)),
    clock: server.clock,
  };
  const otherApp = await createApp(dependencies);
  context.after(() => otherApp.close().then(dependencies.database.close));
  assert.deepEqual((await otherApp.inject(link.url)).rawPayload, PDF_BYTES);
});

test('requesting a link requires a session', async () => {
  assert.equal((await server.anonymous.get(`/documents/${document.id}/link`)).status, 401);
});

test('an unknown document has no link', async () => {
  assert.equal((await agent.get(`/documents/${randomUUID()}/link`)).status, 404);
});

test('a document id is not a link token', async () => {
  assert.equal((await agent.get(`/document-links/${document.id}/content`)).status, 410);
});

test('the bytes are served inline with their detected type', async () => {
  const { headers } = await fetch(link.url);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('content-disposition'), 'inline');
});

for (const field of ['url', 'viewerUrl']) {
  test(`${field} forbids caching, sniffing and referrers`, async () => {
    const { headers } = await fetch(link[field]);
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
  });
}

test('a link token is not logged', async () => {
  await fetchStatuses(link);
  assert.ok(!server.logLines.join().includes(link.url.split('/').at(-2)));
});

test('pdf.js is served compressed', async () => {
  const { headers } = await server.anonymous.get('/pdfjs/legacy/build/pdf.min.mjs');
  assert.equal(headers.get('content-encoding'), 'gzip');
});

test('other files of the pdf.js package are not served', async () => {
  assert.equal((await server.anonymous.get('/pdfjs/package.json')).status, 404);
});

test('a link is created while the write lock is held', { timeout: 30_000 }, async () => {
  const { status } = await server.database.runWriteTransaction(() =>
    agent.get(`/documents/${document.id}/link`),
  );
  assert.equal(status, 200);
});
