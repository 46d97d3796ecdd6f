import { toCalendarDate } from '@openside/domain';

import type { PlatformAdapters } from '@/platform/adapters';
import { createStores } from '@/stores/create-stores';

import { createFeedService, type FeedService } from './feed-service';
import { createFeedbackService } from './feedback-service';
import { createHttpClient } from './http-client';
import { createQueueService, type QueueService } from './queue/queue-service';
import { createQueuedEditService, type QueuedEditService } from './queue/queued-edit-service';
import { createRecordService, type RecordService } from './record-service';
import type { ServiceContext } from './service-context';
import { createSessionService, type SessionService } from './session-service';
import { createReplicaService, type ReplicaService } from './sync/replica-service';
import { createSyncService, type SyncService } from './sync/sync-service';

/** The session, the replica and the two ways to write to it. Domain services build on these. */
export interface CoreServices extends ServiceContext {
  feed: FeedService;
  queue: QueueService;
  queuedEdits: QueuedEditService;
  records: RecordService;
  replica: ReplicaService;
  session: SessionService;
  sync: SyncService;
}

export function createCoreServices(adapters: PlatformAdapters): CoreServices {
  const stores = createStores(toCalendarDate(adapters.clock.getTime()));
  const http = createHttpClient(
    adapters.apiBaseUrl,
    stores,
    () => void session.endSession('session_ended'),
  );
  const context: ServiceContext = {
    adapters,
    stores,
    http,
    feedback: createFeedbackService(stores),
  };

  const replica = createReplicaService(context);
  const feed = createFeedService(context);
  const queue = createQueueService(context, replica);
  const sync = createSyncService(context, replica, (batch) => {
    void queue.replayQueue();
    void feed.handleSyncBatch(batch);
  });
  const session = createSessionService({ ...context, feed, queue, replica, sync });

  return {
    ...context,
    feed,
    queue,
    queuedEdits: createQueuedEditService(context, queue),
    records: createRecordService(context, replica, sync),
    replica,
    session,
    sync,
  };
}
