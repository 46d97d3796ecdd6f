import { MAX_SYNC_TIMEOUT_SECONDS, syncPageSchema } from '@openside/domain';
import { z } from 'zod';

import { type ChangeListener, startChangeListener } from '../../db/change-listener';
import type { ApiPlugin } from '../../dependencies';
import { createSyncRepository } from './repository';
import { readSyncPage, SYNC_CURSOR_PATTERN } from './service';

const syncSchema = {
  querystring: z.object({
    cursor: z.string().regex(SYNC_CURSOR_PATTERN).optional(),
    timeoutSeconds: z.coerce.number().min(0).max(MAX_SYNC_TIMEOUT_SECONDS).default(0),
  }),
  response: { 200: syncPageSchema },
};

interface ChangeWatch {
  changeOrTimeout: Promise<void>;
  cancel(): void;
}

function watchForChange(changeListener: ChangeListener, timeoutMs: number): ChangeWatch {
  let timer: NodeJS.Timeout;
  let unsubscribe: () => void;
  const changeOrTimeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
    unsubscribe = changeListener.subscribe(resolve);
  });
  return {
    changeOrTimeout,
    cancel() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

export const syncRoutes: ApiPlugin = async (app, { database }) => {
  const repository = createSyncRepository(database.reader);
  const changeListener = await startChangeListener(database, app.log);
  app.addHook('preClose', () => changeListener.close());

  app.get('/sync', { schema: syncSchema }, async (request, reply) => {
    const { cursor, timeoutSeconds } = request.query;
    const agentId = request.session.agent.id;

    // Subscribes before the first read, so that a change between the two is not missed.
    const watch = watchForChange(changeListener, timeoutSeconds * 1000);
    try {
      let page = await readSyncPage(repository, agentId, cursor);
      if (page.isEmpty && timeoutSeconds > 0) {
        await watch.changeOrTimeout;
        page = await readSyncPage(repository, agentId, cursor);
        await request.revalidateSession();
      }
      reply.type('application/json; charset=utf-8').compress(page.json);
      return reply;
    } finally {
      watch.cancel();
    }
  });
};
