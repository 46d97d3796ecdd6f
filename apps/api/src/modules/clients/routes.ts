import {
  careerEntryInputSchema,
  careerEntrySchema,
  clientInputSchema,
  clientSchema,
  eligibilityInputSchema,
  eligibilitySchema,
} from '@openside/domain';

import { deleteRecord, getRecord, insertRecord, listRecords, updateRecord } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import {
  clientPageQuerySchema,
  createRecordSchemas,
  pageQuerySchema,
} from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { archiveClient, createClient, updateClient } from './service';

const clientSchemas = createRecordSchemas(clientInputSchema, clientSchema, pageQuerySchema);
const eligibilitySchemas = createRecordSchemas(
  eligibilityInputSchema,
  eligibilitySchema,
  clientPageQuerySchema,
);
const careerEntrySchemas = createRecordSchemas(
  careerEntryInputSchema,
  careerEntrySchema,
  clientPageQuerySchema,
);

export const clientRoutes: ApiPlugin = async (app, { database }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/clients', { schema: clientSchemas.list }, ({ query }) =>
    listRecords(reader, 'clients', query),
  );

  app.get('/clients/:id', { schema: clientSchemas.read }, ({ params }) =>
    getRecord(reader, 'clients', params.id),
  );

  app.post('/clients', { schema: clientSchemas.create }, async ({ body, session }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      createClient(transaction, body, session.agent.id),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/clients/:id', { schema: clientSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateClient(transaction, params.id, body)),
  );

  app.delete('/clients/:id', { schema: clientSchemas.remove }, async ({ params }, reply) => {
    await runWriteTransaction((transaction) => archiveClient(transaction, params.id));
    return reply.code(204).send();
  });

  app.get('/eligibilities', { schema: eligibilitySchemas.list }, ({ query }) =>
    listRecords(reader, 'eligibilities', query),
  );

  app.get('/eligibilities/:id', { schema: eligibilitySchemas.read }, ({ params }) =>
    getRecord(reader, 'eligibilities', params.id),
  );

  app.post('/eligibilities', { schema: eligibilitySchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      insertRecord(transaction, 'eligibilities', body),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/eligibilities/:id', { schema: eligibilitySchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) =>
      updateRecord(transaction, 'eligibilities', params.id, body),
    ),
  );

  app.delete(
    '/eligibilities/:id',
    { schema: eligibilitySchemas.remove },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) =>
        deleteRecord(transaction, 'eligibilities', params.id),
      );
      return reply.code(204).send();
    },
  );

  app.get('/career-entries', { schema: careerEntrySchemas.list }, ({ query }) =>
    listRecords(reader, 'careerEntries', query),
  );

  app.get('/career-entries/:id', { schema: careerEntrySchemas.read }, ({ params }) =>
    getRecord(reader, 'careerEntries', params.id),
  );

  app.post('/career-entries', { schema: careerEntrySchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      insertRecord(transaction, 'careerEntries', body),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/career-entries/:id', { schema: careerEntrySchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) =>
      updateRecord(transaction, 'careerEntries', params.id, body),
    ),
  );

  app.delete(
    '/career-entries/:id',
    { schema: careerEntrySchemas.remove },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) =>
        deleteRecord(transaction, 'careerEntries', params.id),
      );
      return reply.code(204).send();
    },
  );
};
