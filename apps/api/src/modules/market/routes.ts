import {
  idSchema,
  opportunityInputSchema,
  opportunitySchema,
  submissionInputSchema,
  submissionSchema,
} from '@openside/domain';

import { deleteRecord, getRecord, listRecords } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import {
  clientPageQuerySchema,
  createRecordSchemas,
  pageQuerySchema,
} from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { createOpportunity, updateOpportunity } from './opportunity-service';
import { createSubmission, deleteSubmission, updateSubmission } from './submission-service';

const opportunitySchemas = createRecordSchemas(
  opportunityInputSchema,
  opportunitySchema,
  pageQuerySchema.extend({ clubId: idSchema.optional() }),
);
const submissionSchemas = createRecordSchemas(
  submissionInputSchema,
  submissionSchema,
  clientPageQuerySchema.extend({ opportunityId: idSchema.optional() }),
);

export const marketRoutes: ApiPlugin = async (app, { database, clock }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/opportunities', { schema: opportunitySchemas.list }, ({ query }) =>
    listRecords(reader, 'opportunities', query),
  );

  app.get('/opportunities/:id', { schema: opportunitySchemas.read }, ({ params }) =>
    getRecord(reader, 'opportunities', params.id),
  );

  app.post('/opportunities', { schema: opportunitySchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) => createOpportunity(transaction, body));
    return sendInsertResult(reply, result);
  });

  app.put('/opportunities/:id', { schema: opportunitySchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateOpportunity(transaction, params.id, body)),
  );

  app.delete(
    '/opportunities/:id',
    { schema: opportunitySchemas.remove },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) =>
        deleteRecord(transaction, 'opportunities', params.id),
      );
      return reply.code(204).send();
    },
  );

  app.get('/submissions', { schema: submissionSchemas.list }, ({ query }) =>
    listRecords(reader, 'submissions', query),
  );

  app.get('/submissions/:id', { schema: submissionSchemas.read }, ({ params }) =>
    getRecord(reader, 'submissions', params.id),
  );

  app.post(
    '/submissions',
    { schema: submissionSchemas.create },
    async ({ body, session }, reply) => {
      const result = await runWriteTransaction((transaction) =>
        createSubmission(transaction, body, {
          agentId: session.agent.id,
          timestamp: clock.getTimestamp(),
        }),
      );
      return sendInsertResult(reply, result);
    },
  );

  app.put('/submissions/:id', { schema: submissionSchemas.update }, ({ params, body, session }) =>
    runWriteTransaction((transaction) =>
      updateSubmission(transaction, params.id, body, {
        agentId: session.agent.id,
        timestamp: clock.getTimestamp(),
      }),
    ),
  );

  app.delete(
    '/submissions/:id',
    { schema: submissionSchemas.remove },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) => deleteSubmission(transaction, params.id));
      return reply.code(204).send();
    },
  );
};
