import { getAgentKey } from '@/constants/storage-keys';
import type { QueueState } from '@/stores/queue-store';
import { createSerialExecutor } from '@/utils/serial-executor';

import { type ApiResult, createFailure } from '../api-result';
import type { ServiceContext } from '../service-context';

/** In UTF-16 code units; keeps the value under the 2 MB that Android can read back. */
const MAX_QUEUE_LENGTH = 600_000;
const UNREADABLE_QUEUE_MESSAGE =
  'The unsent edits on this device could not be read. Check your latest notes and to-dos.';

export type QueueUpdater = (
  agentId: string,
  getNextQueue: (queue: QueueState) => QueueState,
) => Promise<ApiResult<null>>;

function countMutations({ pendingMutations, rejectedMutations }: QueueState): number {
  return pendingMutations.length + rejectedMutations.length;
}

/**
 * Returns the only function that changes an agent's queue. It reads the stored queue, stores the
 * next one, and only then publishes it, so the UI never confirms an edit that is not on disk.
 */
export function createQueueUpdater({ adapters, stores, feedback }: ServiceContext): QueueUpdater {
  const runSerially = createSerialExecutor();

  async function readQueue(key: string): Promise<QueueState> {
    const json = await adapters.keyValueStorage.getItem(key);
    try {
      return json ? JSON.parse(json) : stores.queue.getInitialState();
    } catch {
      // The key outlives the session, so invalid JSON would block every later edit.
      await adapters.keyValueStorage.removeItem(key);
      feedback.showToast({ tone: 'error', message: UNREADABLE_QUEUE_MESSAGE });
      return stores.queue.getInitialState();
    }
  }

  return (agentId, getNextQueue) =>
    runSerially(async () => {
      const key = getAgentKey('offline-queue', agentId);
      let nextQueue: QueueState;
      try {
        const queue = await readQueue(key);
        nextQueue = getNextQueue(queue);
        const nextJson = JSON.stringify(nextQueue);
        if (
          nextJson.length > MAX_QUEUE_LENGTH &&
          countMutations(nextQueue) > countMutations(queue)
        ) {
          return createFailure('QUEUE_FULL');
        }
        if (nextQueue !== queue) await adapters.keyValueStorage.setItem(key, nextJson);
      } catch {
        stores.connection.setState({ hasStorageFailed: true });
        return createFailure('STORAGE_FAILED');
      }
      if (stores.session.getState().session?.agent.id === agentId) stores.queue.setState(nextQueue);
      return { ok: true, data: null };
    });
}
