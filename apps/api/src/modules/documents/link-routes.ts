import { getDocumentFormatName } from '@openside/domain';
import { z } from 'zod';

import type { ApiPlugin } from '../../dependencies';
import { ProblemError } from '../../lib/problem-error';
import { sendPage } from '../../lib/templates';
import { hashToken } from '../../lib/tokens';
import { PUBLIC_ACCESS } from '../../plugins/access-control';
import { findLinkedFile, type LinkedFile } from './repository';
import { CONTENT_POLICY, VIEWER_POLICY } from './security-policies';

const routeOptions = {
  config: PUBLIC_ACCESS,
  schema: { params: z.object({ token: z.string() }) },
};

/** The two URLs of a link. A WebView sends no session, so the token is the only credential. */
export const documentLinkRoutes: ApiPlugin = async (app, dependencies) => {
  const { config, database, documentStorage, clock } = dependencies;

  function findFile(token: string): Promise<LinkedFile | undefined> {
    return findLinkedFile(database.reader, hashToken(token), clock.getTimestamp());
  }

  app.get('/document-links/:token/content', routeOptions, async ({ params }, reply) => {
    const file = await findFile(params.token);
    if (!file) throw new ProblemError('LINK_EXPIRED', 'token is expired, revoked or unknown');
    const content = await documentStorage.openFile(file.storagePath);
    return reply
      .headers({
        'Content-Type': file.mimeType,
        'Content-Length': file.sizeBytes,
        'Content-Disposition': 'inline',
        'Content-Security-Policy': CONTENT_POLICY,
      })
      .send(content);
  });

  app.get('/document-links/:token/viewer', routeOptions, async ({ params }, reply) => {
    const file = await findFile(params.token);
    if (!file) {
      return sendPage(reply.code(410), 'notice', {
        agencyName: config.AGENCY_NAME,
        title: 'Link expired – reopen',
        message: 'Open the document again in the app.',
      });
    }
    return sendPage(reply.header('Content-Security-Policy', VIEWER_POLICY), 'document-viewer', {
      formatName: getDocumentFormatName(file.mimeType),
    });
  });
};
