import { permitInputSchema, permitSchema } from '@openside/domain';

import { deleteRecord, getRecord, insertRecord, listRecords, updateRecord } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { clientPageQuerySchema, createRecordSchemas } from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';

const permitSchemas = createRecordSchemas(permitInputSchema, permitSchema, clientPageQuerySchema);

export const permitRoutes: ApiPlugin = async (app, { database }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/permits', { schema: permitSchemas.list }, ({ query }) =>
    listRecords(reader, 'permits', query),
  );

  app.get('/permits/:id', { schema: permitSchemas.read }, ({ params }) =>
    getRecord(reader, 'permits', params.id),
  );

  app.post('/permits', { schema: permitSchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      insertRecord(transaction, 'permits', body),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/permits/:id', { schema: permitSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateRecord(transaction, 'permits', params.id, body)),
  );

  app.delete('/permits/:id', { schema: permitSchemas.remove }, async ({ params }, reply) => {
    await runWriteTransaction((transaction) => deleteRecord(transaction, 'permits', params.id));
    return reply.code(204).send();
  });
};
