import { idSchema, listEntriesInputSchema, listEntriesSchema } from '@openside/domain';

import { getRecord } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { idParamsSchema, noContentResponse } from '../../lib/record-schemas';
import { addListEntries, reorderListEntries } from './entry-service';
import { deleteListEntry, findListEntries } from './repository';

const readSchema = { params: idParamsSchema, response: { 200: listEntriesSchema } };
const writeSchema = { ...readSchema, body: listEntriesInputSchema };
const removeSchema = {
  params: idParamsSchema.extend({ clientId: idSchema }),
  response: noContentResponse,
};

export const listEntryRoutes: ApiPlugin = async (app, { database }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/lists/:id/entries', { schema: readSchema }, async ({ params }) => {
    const list = await getRecord(reader, 'lists', params.id);
    return { items: await findListEntries(reader, list.id) };
  });

  app.post('/lists/:id/entries', { schema: writeSchema }, ({ params, body }) =>
    runWriteTransaction(async (transaction) => {
      const list = await getRecord(transaction, 'lists', params.id);
      await addListEntries(transaction, list, body.clientIds);
      return { items: await findListEntries(transaction, list.id) };
    }),
  );

  app.put('/lists/:id/entries', { schema: writeSchema }, ({ params, body }) =>
    runWriteTransaction(async (transaction) => {
      const list = await getRecord(transaction, 'lists', params.id);
      await reorderListEntries(transaction, list, body.clientIds);
      return { items: await findListEntries(transaction, list.id) };
    }),
  );

  app.delete(
    '/lists/:id/entries/:clientId',
    { schema: removeSchema },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) =>
        deleteListEntry(transaction, params.id, params.clientId),
      );
      return reply.code(204).send();
    },
  );
};
