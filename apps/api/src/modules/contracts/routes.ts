import {
  contractInputSchema,
  contractSchema,
  contractWithClausesSchema,
  exitInputSchema,
  exitSchema,
  idSchema,
  optionInputSchema,
  optionSchema,
} from '@openside/domain';

import { deleteRecord, getRecord, insertRecord, listRecords, updateRecord } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import {
  clientPageQuerySchema,
  createPageSchema,
  createRecordSchemas,
  pageQuerySchema,
} from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import {
  createContract,
  createOption,
  getContractWithClauses,
  updateContract,
  updateOption,
} from './service';

const clauseQuerySchema = pageQuerySchema.extend({ contractId: idSchema.optional() });

const contractSchemas = {
  ...createRecordSchemas(contractInputSchema, contractWithClausesSchema, clientPageQuerySchema),
  list: { querystring: clientPageQuerySchema, response: { 200: createPageSchema(contractSchema) } },
};
const optionSchemas = createRecordSchemas(optionInputSchema, optionSchema, clauseQuerySchema);
const exitSchemas = createRecordSchemas(exitInputSchema, exitSchema, clauseQuerySchema);

export const contractRoutes: ApiPlugin = async (app, { database }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/contracts', { schema: contractSchemas.list }, ({ query }) =>
    listRecords(reader, 'contracts', query),
  );

  app.get('/contracts/:id', { schema: contractSchemas.read }, ({ params }) =>
    getContractWithClauses(reader, params.id),
  );

  app.post('/contracts', { schema: contractSchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) => createContract(transaction, body));
    return sendInsertResult(reply, result);
  });

  app.put('/contracts/:id', { schema: contractSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateContract(transaction, params.id, body)),
  );

  app.delete('/contracts/:id', { schema: contractSchemas.remove }, async ({ params }, reply) => {
    await runWriteTransaction((transaction) => deleteRecord(transaction, 'contracts', params.id));
    return reply.code(204).send();
  });

  app.get('/options', { schema: optionSchemas.list }, ({ query }) =>
    listRecords(reader, 'options', query),
  );

  app.get('/options/:id', { schema: optionSchemas.read }, ({ params }) =>
    getRecord(reader, 'options', params.id),
  );

  app.post('/options', { schema: optionSchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) => createOption(transaction, body));
    return sendInsertResult(reply, result);
  });

  app.put('/options/:id', { schema: optionSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateOption(transaction, params.id, body)),
  );

  app.delete('/options/:id', { schema: optionSchemas.remove }, async ({ params }, reply) => {
    await runWriteTransaction((transaction) => deleteRecord(transaction, 'options', params.id));
    return reply.code(204).send();
  });

  app.get('/exits', { schema: exitSchemas.list }, ({ query }) =>
    listRecords(reader, 'exits', query),
  );

  app.get('/exits/:id', { schema: exitSchemas.read }, ({ params }) =>
    getRecord(reader, 'exits', params.id),
  );

  app.post('/exits', { schema: exitSchemas.create }, async ({ body }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      insertRecord(transaction, 'exits', body),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/exits/:id', { schema: exitSchemas.update }, ({ params, body }) =>
    runWriteTransaction((transaction) => updateRecord(transaction, 'exits', params.id, body)),
  );

  app.delete('/exits/:id', { schema: exitSchemas.remove }, async ({ params }, reply) => {
    await runWriteTransaction((transaction) => deleteRecord(transaction, 'exits', params.id));
    return reply.code(204).send();
  });
};
