import { FEED_KINDS, feedItemSchema } from '@openside/domain';
import { z } from 'zod';

import type { ApiPlugin } from '../../dependencies';
import { createPageSchema, pageQuerySchema } from '../../lib/record-schemas';
import { listFeedItems } from './repository';

const feedSchema = {
  querystring: pageQuerySchema.extend({
    kind: z.enum(FEED_KINDS).optional(),
    cursor: z.coerce.number().int().positive().optional(),
  }),
  response: { 200: createPageSchema(feedItemSchema) },
};

export const feedRoutes: ApiPlugin = async (app, { database }) => {
  app.get('/feed', { schema: feedSchema }, ({ query }) => listFeedItems(database.reader, query));
};
