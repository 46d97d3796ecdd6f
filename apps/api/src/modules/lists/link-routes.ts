import { listLinkSchema } from '@openside/domain';

import type { ApiPlugin } from '../../dependencies';
import { idParamsSchema, noContentResponse } from '../../lib/record-schemas';
import { createListLink } from './link-service';
import { deleteListLinks } from './repository';

export const listLinkRoutes: ApiPlugin = async (app, { config, database, clock }) => {
  const { runWriteTransaction } = database;

  app.post(
    '/lists/:id/links',
    { schema: { params: idParamsSchema, response: { 201: listLinkSchema } } },
    async ({ params, session }, reply) => {
      const origin = { agentId: session.agent.id, timestamp: clock.getTimestamp() };
      const { token, expiresAt } = await runWriteTransaction((transaction) =>
        createListLink(transaction, params.id, origin),
      );
      return reply.code(201).send({ url: `${config.PUBLIC_URL}/shared/${token}`, expiresAt });
    },
  );

  app.delete(
    '/lists/:id/links',
    { schema: { params: idParamsSchema, response: noContentResponse } },
    async ({ params }, reply) => {
      await runWriteTransaction((transaction) => deleteListLinks(transaction, params.id));
      return reply.code(204).send();
    },
  );
};
