import { randomUUID } from 'node:crypto';

import { DOCUMENT_LINK_LIFETIME_MS } from '@openside/domain';

import { createFailure } from '@/services/api-result';
import type { DocumentApi } from '@/services/documents/document-api';

/** An in-memory `DocumentApi`. Its links expire on `clock`, and a test settles each upload. */
export function createFakeDocumentApi(clock) {
  const links = [];
  /** Each upload request, with `resolve(result)` to end it. */
  const uploadRequests = [];

  const api: DocumentApi = {
    uploadDocument: (request) =>
      new Promise((resolve) => {
        request.signal.addEventListener('abort', () => resolve(createFailure('CANCELLED')));
        uploadRequests.push({ ...request, resolve });
      }),
    async requestLink() {
      const baseUrl = `https://atlas.example/document-links/${randomUUID()}`;
      const expiresAt = new Date(clock.getTime() + DOCUMENT_LINK_LIFETIME_MS).toISOString();
      links.push({ url: `${baseUrl}/content`, viewerUrl: `${baseUrl}/viewer`, expiresAt });
      return { ok: true, data: links.at(-1) };
    },
  };

  return {
    ...api,
    uploadRequests,
    getValidLinks: () => links.filter(({ expiresAt }) => clock.getTime() < Date.parse(expiresAt)),
  };
}
