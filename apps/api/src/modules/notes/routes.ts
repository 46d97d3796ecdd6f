import { idSchema, noteInputSchema, noteSchema } from '@openside/domain';

import { getRecord, listRecords } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { clientPageQuerySchema, createRecordSchemas } from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { createNote, deleteNote, updateNote } from './service';

const noteSchemas = createRecordSchemas(
  noteInputSchema,
  noteSchema,
  clientPageQuerySchema.extend({ opportunityId: idSchema.optional() }),
);

export const noteRoutes: ApiPlugin = async (app, { database, clock }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/notes', { schema: noteSchemas.list }, ({ query }) =>
    listRecords(reader, 'notes', query),
  );

  app.get('/notes/:id', { schema: noteSchemas.read }, ({ params }) =>
    getRecord(reader, 'notes', params.id),
  );

  app.post('/notes', { schema: noteSchemas.create }, async ({ body, session }, reply) => {
    const origin = { agentId: session.agent.id, timestamp: clock.getTimestamp() };
    const result = await runWriteTransaction((transaction) =>
      createNote(transaction, body, origin),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/notes/:id', { schema: noteSchemas.update }, ({ params, body, session }) =>
    runWriteTransaction((transaction) =>
      updateNote(transaction, params.id, body, session.agent.id),
    ),
  );

  app.delete('/notes/:id', { schema: noteSchemas.remove }, async ({ params, session }, reply) => {
    await runWriteTransaction((transaction) => deleteNote(transaction, params.id, session.agent));
    return reply.code(204).send();
  });
};
