import {
  clubInputSchema,
  clubSchema,
  competitionInputSchema,
  competitionSchema,
  idSchema,
} from '@openside/domain';

import { deleteRecord, getRecord, insertRecord, listRecords, updateRecord } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { createRecordSchemas, pageQuerySchema } from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { ADMIN_ACCESS } from '../../plugins/access-control';

const clubSchemas = createRecordSchemas(
  clubInputSchema,
  clubSchema,
  pageQuerySchema.extend({ competitionId: idSchema.optional() }),
);
const competitionSchemas = createRecordSchemas(
  competitionInputSchema,
  competitionSchema,
  pageQuerySchema,
);

export const clubRoutes: ApiPlugin = async (app, { database }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/clubs', { schema: clubSchemas.list }, ({ query }) =>
    listRecords(reader, 'clubs', query),
  );

  app.get('/clubs/:id', { schema: clubSchemas.read }, ({ params }) =>
    getRecord(reader, 'clubs', params.id),
  );

  app.post(
    '/clubs',
    { config: ADMIN_ACCESS, schema: clubSchemas.create },
    async ({ body }, reply) => {
      const result = await runWriteTransaction((transaction) =>
        insertRecord(transaction, 'clubs', body),
      );
      return sendInsertResult(reply, result);
    },
  );

  app.put('/clubs/:id', { config: ADMIN_ACCESS, schema: clubSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateRecord(transaction, 'clubs', params.id, body)),
  );

  app.delete(
    '/clubs/:id',
    { config: ADMIN_ACCESS, schema: clubSchemas.remove },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) => deleteRecord(transaction, 'clubs', params.id));
      return reply.code(204).send();
    },
  );

  app.get('/competitions', { schema: competitionSchemas.list }, ({ query }) =>
    listRecords(reader, 'competitions', query),
  );

  app.get('/competitions/:id', { schema: competitionSchemas.read }, ({ params }) =>
    getRecord(reader, 'competitions', params.id),
  );

  app.post(
    '/competitions',
    { config: ADMIN_ACCESS, schema: competitionSchemas.create },
    async ({ body }, reply) => {
      const result = await runWriteTransaction((transaction) =>
        insertRecord(transaction, 'competitions', body),
      );
      return sendInsertResult(reply, result);
    },
  );

  app.put(
    '/competitions/:id',
    { config: ADMIN_ACCESS, schema: competitionSchemas.update },
    ({ params, body }) =>
      runWriteTransaction((transaction) =>
        updateRecord(transaction, 'competitions', params.id, body),
      ),
  );

  app.delete(
    '/competitions/:id',
    { config: ADMIN_ACCESS, schema: competitionSchemas.remove },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) =>
        deleteRecord(transaction, 'competitions', params.id),
      );
      return reply.code(204).send();
    },
  );
};
