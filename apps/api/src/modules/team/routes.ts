import { agentSchema, agentUpdateSchema, deactivationSchema } from '@openside/domain';

import type { Transaction } from '../../db/database';
import { getRecord, listRecords } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import {
  createPageSchema,
  idParamsSchema,
  noContentResponse,
  pageQuerySchema,
} from '../../lib/record-schemas';
import { ADMIN_ACCESS } from '../../plugins/access-control';
import { deactivateAgent, reactivateAgent, revokeInvite, updateAgent } from './agent-service';
import { appLinkRoutes } from './app-link-routes';
import { assertActiveAdmin } from './caller';
import { inviteRoutes } from './invite-routes';

const agentRouteSchema = { params: idParamsSchema, response: { 200: agentSchema } };

export const teamRoutes: ApiPlugin = async (app, dependencies) => {
  const { reader, runWriteTransaction } = dependencies.database;
  await app.register(appLinkRoutes, dependencies);
  await app.register(inviteRoutes, dependencies);

  function runAdminTransaction<Result>(
    callerId: string,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return runWriteTransaction(async (transaction) => {
      await assertActiveAdmin(transaction, callerId);
      return operation(transaction);
    });
  }

  app.get(
    '/agents',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(agentSchema) } } },
    ({ query }) => listRecords(reader, 'agents', query),
  );

  app.get('/agents/:id', { schema: agentRouteSchema }, ({ params }) =>
    getRecord(reader, 'agents', params.id),
  );

  app.put(
    '/agents/:id',
    { schema: { ...agentRouteSchema, body: agentUpdateSchema } },
    ({ params, body, session }) =>
      runWriteTransaction((transaction) =>
        updateAgent(transaction, session.agent.id, params.id, body),
      ),
  );

  app.post(
    '/agents/:id/deactivate',
    { config: ADMIN_ACCESS, schema: { ...agentRouteSchema, body: deactivationSchema.nullish() } },
    ({ params, body, session }) =>
      runAdminTransaction(session.agent.id, (transaction) =>
        deactivateAgent(transaction, params.id, body?.successorAgentId ?? session.agent.id),
      ),
  );

  app.post(
    '/agents/:id/reactivate',
    { config: ADMIN_ACCESS, schema: agentRouteSchema },
    ({ params, session }) =>
      runAdminTransaction(session.agent.id, (transaction) =>
        reactivateAgent(transaction, params.id),
      ),
  );

  app.delete(
    '/agents/:id/invite',
    { config: ADMIN_ACCESS, schema: { params: idParamsSchema, response: noContentResponse } },
    async ({ params, session }, reply) => {
      await runAdminTransaction(session.agent.id, (transaction) =>
        revokeInvite(transaction, params.id),
      );
      return reply.code(204).send();
    },
  );
};
