import multipart from '@fastify/multipart';
import { documentInputSchema, documentLinkSchema, documentSchema } from '@openside/domain';

import { getRecord, listRecords, updateRecord } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import {
  clientPageQuerySchema,
  createRecordSchemas,
  idParamsSchema,
} from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { documentLinkRoutes } from './link-routes';
import { pdfjsAssetRoutes } from './pdfjs-routes';
import { createDocument, createDocumentLink, deleteDocument } from './service';
import { readUploadRequest } from './upload-request';

const documentSchemas = {
  ...createRecordSchemas(documentInputSchema, documentSchema, clientPageQuerySchema),
  upload: {
    description: 'Takes multipart/form-data: the optional fields `id` and `title`, then `file`.',
    params: idParamsSchema,
    response: { 200: documentSchema, 201: documentSchema },
  },
  link: { params: idParamsSchema, response: { 200: documentLinkSchema } },
};

export const documentRoutes: ApiPlugin = async (app, dependencies) => {
  const { reader, runWriteTransaction } = dependencies.database;

  await app.register(multipart);
  await app.register(documentLinkRoutes, dependencies);
  await app.register(pdfjsAssetRoutes, dependencies);

  app.post('/clients/:id/documents', { schema: documentSchemas.upload }, async (request, reply) => {
    const values = { clientId: request.params.id, uploadedBy: request.session.agent.id };
    const result = await createDocument(dependencies, values, async (writeContent) => {
      const upload = await readUploadRequest(request, writeContent);
      // The transfer can take minutes, during which the agent may have been deactivated.
      await request.revalidateSession();
      return upload;
    });
    return sendInsertResult(reply, result);
  });

  app.get('/documents', { schema: documentSchemas.list }, ({ query }) =>
    listRecords(reader, 'documents', query),
  );

  app.get('/documents/:id', { schema: documentSchemas.read }, ({ params }) =>
    getRecord(reader, 'documents', params.id),
  );

  app.get('/documents/:id/link', { schema: documentSchemas.link }, ({ params, session }) =>
    createDocumentLink(dependencies, params.id, session.id),
  );

  app.put('/documents/:id', { schema: documentSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateRecord(transaction, 'documents', params.id, body)),
  );

  app.delete('/documents/:id', { schema: documentSchemas.remove }, async ({ params }, reply) => {
    await deleteDocument(dependencies, params.id);
    return reply.code(204).send();
  });
};
