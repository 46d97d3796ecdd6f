import { todoInputSchema, todoSchema } from '@openside/domain';

import { listRecords } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { clientPageQuerySchema, createRecordSchemas } from '../../lib/record-schemas';
import { sendInsertResult } from '../../lib/replies';
import { createTodo, deleteTodo, getOwnTodo, updateTodo } from './service';

const todoSchemas = createRecordSchemas(todoInputSchema, todoSchema, clientPageQuerySchema);

export const todoRoutes: ApiPlugin = async (app, { database }) => {
  const { reader, runWriteTransaction } = database;

  app.get('/todos', { schema: todoSchemas.list }, ({ query, session }) =>
    listRecords(reader, 'todos', { ...query, agentId: session.agent.id }),
  );

  app.get('/todos/:id', { schema: todoSchemas.read }, ({ params, session }) =>
    getOwnTodo(reader, params.id, session.agent.id),
  );

  app.post('/todos', { schema: todoSchemas.create }, async ({ body, session }, reply) => {
    const result = await runWriteTransaction((transaction) =>
      createTodo(transaction, body, session.agent.id),
    );
    return sendInsertResult(reply, result);
  });

  app.put('/todos/:id', { schema: todoSchemas.update }, ({ params, body, session }) =>
    runWriteTransaction((transaction) =>
      updateTodo(transaction, params.id, body, session.agent.id),
    ),
  );

  app.delete('/todos/:id', { schema: todoSchemas.remove }, async ({ params, session }, reply) => {
    await runWriteTransaction((transaction) =>
      deleteTodo(transaction, params.id, session.agent.id),
    );
    return reply.code(204).send();
  });
};
