import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { beforeEach, test } from 'node:test';

import { PDF_BYTES, PNG_BYTES, uploadDocument } from '../../../test/document-uploads';
import { setUpTestServer } from '../../../test/test-server';
import { waitUntil } from '../../../test/wait-until';

const MAX_BYTES = 26_214_400;
const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';

const server = await setUpTestServer();
const listFiles = () => readdir(server.config.DOCUMENT_DIRECTORY);
let agent;
let client;
beforeEach(async () => {
  await Promise.all((await listFiles()).map(server.documentStorage.deleteFile));
  agent = await server.createAgent();
  client = await agent.createClient();
});

const uploadFile = (options?) => uploadDocument(server, agent, client.id, options);

function buildLargePdf(sizeBytes) {
  return Buffer.concat([PDF_BYTES, randomBytes(sizeBytes - PDF_BYTES.length)]);
}

/** Sends the start of a PDF, by default without Content-Length. The caller ends the request. */
function startUpload(headers = {}) {
  const request = createRequest(`${server.baseUrl}/clients/${client.id}/documents`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${agent.sessionToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  request.write(FILE_PART_HEADER + PDF_BYTES);
  return request;
}

async function readStatus(request) {
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

function waitForFileCount(expectedCount) {
  return waitUntil(async () => (await listFiles()).length === expectedCount);
}

async function assertNothingStored() {
  assert.deepEqual([await listFiles(), await agent.getItems('/documents')], [[], []]);
}

test('an upload returns the record without its storage path', async () => {
  const { status, body } = await uploadFile({ title: 'Signed contract' });
  assert.equal(status, 201);
  assert.deepEqual(body, {
    id: body.id,
    updatedAt: body.updatedAt,
    clientId: client.id,
    title: 'Signed contract',
    mimeType: 'application/pdf',
    sizeBytes: PDF_BYTES.length,
    uploadedBy: agent.agent.id,
    uploadedAt: server.clock.getTimestamp(),
  });
});

test('exactly 26,214,400 bytes are accepted and returned identical', async () => {
  const bytes = buildLargePdf(MAX_BYTES);
  const { body: document } = await uploadFile({ bytes });
  const { body: link } = await agent.get(`/documents/${document.id}/link`);
  assert.ok(bytes.equals(Buffer.from(await (await fetch(link.url)).arrayBuffer())));
});

test('26,214,401 bytes are refused with 413', async () => {
  assert.equal((await uploadFile({ bytes: buildLargePdf(MAX_BYTES + 1) })).status, 413);
  await assertNothingStored();
});

test('an excessive Content-Length is refused before the body arrives', async () => {
  const request = startUpload({ 'Content-Length': MAX_BYTES * 2 });
  assert.equal(await readStatus(request), 413);
  request.destroy();
});

test('a client can finish sending a body that exceeded the limit in transit', async () => {
  const request = startUpload();
  request.end(Buffer.alloc(MAX_BYTES * 2));
  const [status] = await Promise.all([readStatus(request), once(request, 'finish')]);
  assert.equal(status, 413);
  await assertNothingStored();
});

for (const [description, bytes] of Object.entries({
  'an SVG image': '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>',
  'an HTML page': '<!doctype html><p>%PDF-1.4</p>',
  'an executable': Buffer.concat([Buffer.from('MZ'), Buffer.alloc(200)]),
  'a truncated ZIP archive': 'PK\x03\x04',
  'an empty file': '',
})) {
  test(`${description} named and declared as a PDF is refused with 415`, async () => {
    assert.equal((await uploadFile({ bytes })).status, 415);
    await assertNothingStored();
  });
}

test('the type comes from the content', async () => {
  assert.equal((await uploadFile({ bytes: PNG_BYTES })).body.mimeType, 'image/png');
});

test('a file name keeps its accents as the title', async () => {
  const { body } = await uploadFile({ fileName: 'Contrat signé Médard.pdf' });
  assert.equal(body.title, 'Contrat signé Médard.pdf');
});

test('a file name with ../ is stored under a generated name', async () => {
  const { body } = await uploadFile({ fileName: '../../contract.pdf' });
  assert.equal(body.title, 'contract.pdf');
  assert.match((await listFiles()).join(), /^[\da-f-]{36}$/);
});

test('a line break in a file name or title reaches no response header', async () => {
  const name = 'a\r\nX-Extra: 1.pdf';
  const { body: document } = await uploadFile({ fileName: name, title: name });
  const { body: link } = await agent.get(`/documents/${document.id}/link`);
  const { status, headers } = await fetch(link.url);
  assert.equal(status, 200);
  assert.doesNotMatch([...headers].join(), /x-extra/i);
});

test('repeating an upload with the same id stores one document', async () => {
  const id = randomUUID();
  const { body } = await uploadFile({ id });
  assert.deepEqual(await uploadFile({ id }), { status: 200, body });
  assert.equal((await listFiles()).length, 1);
});

for (const [description, fields] of Object.entries({
  'a title of 201 characters': { title: 'a'.repeat(201) },
  'an id that is not a UUID': { id: '1' },
  'two files': { attachment: new Blob([PDF_BYTES]) },
})) {
  test(`an upload with ${description} is refused with 400`, async () => {
    assert.equal((await uploadFile(fields)).status, 400);
    await assertNothingStored();
  });
}

test('a body without its closing boundary is refused with 400', async () => {
  assert.equal(await readStatus(startUpload().end()), 400);
  await assertNothingStored();
});

test('a Content-Type without a boundary is refused with 400', async () => {
  assert.equal(await readStatus(startUpload({ 'Content-Type': 'multipart/form-data' }).end()), 400);
});

test('a JSON body is refused with 415', async () => {
  assert.equal((await agent.post(`/clients/${client.id}/documents`, {})).status, 415);
});

test('an upload for an unknown client is refused with 404', async () => {
  assert.equal((await uploadDocument(server, agent, randomUUID())).status, 404);
});

test('an aborted upload leaves no file and no row', async () => {
  const request = startUpload();
  await waitForFileCount(1);
  await once(request.destroy(), 'error');
  await waitForFileCount(0);
  await assertNothingStored();
});

test('an upload whose session ends in transit is refused with 401', async () => {
  const request = startUpload();
  await waitForFileCount(1);
  await agent.post('/auth/logout');
  assert.equal(await readStatus(request.end(CLOSING_BOUNDARY)), 401);
  assert.deepEqual(await listFiles(), []);
});

test('PUT changes only the title', async () => {
  const { body: document } = await uploadFile();
  const changes = { title: 'Renamed', mimeType: 'text/html', sizeBytes: 1 };
  const { body } = await agent.put(`/documents/${document.id}`, { ...document, ...changes });
  assert.deepEqual(body, { ...document, title: 'Renamed', updatedAt: body.updatedAt });
});

test('DELETE removes the file and the row, and can be repeated', async () => {
  const { body: document } = await uploadFile();
  await agent.delete(`/documents/${document.id}`);
  assert.equal((await agent.delete(`/documents/${document.id}`)).status, 204);
  await assertNothingStored();
});
