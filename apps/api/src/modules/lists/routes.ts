import { idSchema, listInputSchema, listSchema } from '@openside/domain';

import { deleteRecord, getRecord, listRecords } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { createRecordSchemas, pageQuerySchema } from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { listEntryRoutes } from './entry-routes';
import { listLinkRoutes } from './link-routes';
import { createList, updateList } from './service';

const listSchemas = createRecordSchemas(
  listInputSchema,
  listSchema,
  pageQuerySchema.extend({ clubId: idSchema.optional(), opportunityId: idSchema.optional() }),
);

export const listRoutes: ApiPlugin = async (app, dependencies) => {
  const { database, clock } = dependencies;
  const { reader, runWriteTransaction } = database;

  await app.register(listEntryRoutes, dependencies);
  await app.register(listLinkRoutes, dependencies);

  app.get('/lists', { schema: listSchemas.list }, ({ query }) =>
    listRecords(reader, 'lists', query),
  );

  app.get('/lists/:id', { schema: listSchemas.read }, ({ params }) =>
    getRecord(reader, 'lists', params.id),
  );

  app.post('/lists', { schema: listSchemas.create }, async ({ body, session }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      createList(transaction, body, { agentId: session.agent.id, timestamp: clock.getTimestamp() }),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/lists/:id', { schema: listSchemas.update }, ({ params, body, session }) =>
    runWriteTransaction((transaction) =>
      updateList(transaction, params.id, body, {
        agentId: session.agent.id,
        timestamp: clock.getTimestamp(),
      }),
    ),
  );

  app.delete('/lists/:id', { schema: listSchemas.remove }, async ({ params }, reply) => {
    await runWriteTransaction((transaction) => deleteRecord(transaction, 'lists', params.id));
    return reply.code(204).send();
  });
};
