import { agentSchema } from '@openside/domain';

import { listRecords } from '../../db/records';
import type { ApiPlugin } from '../../dependencies';
import { createPageSchema, pageQuerySchema } from '../../lib/record-schemas';
import { inviteRoutes } from './invite-routes';

export const teamRoutes: ApiPlugin = async (app, dependencies) => {
  await app.register(inviteRoutes, dependencies);

  app.get(
    '/agents',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(agentSchema) } } },
    ({ query }) => listRecords(dependencies.database.reader, 'agents', query),
  );
};
