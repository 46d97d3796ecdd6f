import { buildPdf } from '../../../dev/server/demo/build-pdf';

export const PDF_BYTES = buildPdf([['Contract']]);
/** A PNG of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Uploads `bytes`, always declared as a PDF, after the multipart `fields`. */
export async function uploadDocument(
  server,
  agent,
  clientId,
  { bytes = PDF_BYTES, fileName = 'Contract.pdf', ...fields } = {},
) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([bytes], { type: 'application/pdf' }), fileName);
  const response = await fetch(`${server.baseUrl}/clients/${clientId}/documents`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${agent.sessionToken}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}

/** Uploads `bytes` for a new client as a new agent, and requests a link. */
export async function createLinkedDocument(server, bytes = PDF_BYTES) {
  const agent = await server.createAgent();
  const client = await agent.createClient();
  const { body: document } = await uploadDocument(server, agent, client.id, { bytes });
  const { body: link } = await agent.get(`/documents/${document.id}/link`);
  return { agent, document, link };
}
