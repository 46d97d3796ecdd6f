import type { VersionedRecord } from '@openside/domain';

import type { Mutation, QueuedEdit, QueueState, RejectionReason } from '@/stores/queue-store';
import { createSerialExecutor } from '@/utils/serial-executor';

import { type ApiResult, createFailure } from '../api-result';
import { CONFLICT_MESSAGE } from '../error-messages';
import type { ServiceContext } from '../service-context';
import type { ReplicaService } from '../sync/replica-service';
import { type MutationOutcome, sendMutation } from './mutation-request';
import { createQueueUpdater } from './queue-storage';

/** The `updatedAt` of a record that the server has not stored yet. */
export const UNSAVED_VERSION = '1970-01-01T00:00:00.000Z';

const REJECTION_MESSAGES: Partial<Record<RejectionReason, string>> = {
  conflict: CONFLICT_MESSAGE,
  deleted: 'Deleted by someone else – your text is under “Not synced”',
};

export interface QueueService {
  /** Publishes the signed-in agent's stored queue. Nothing is sent until `replayQueue`. */
  loadQueue(): Promise<unknown>;
  /** Resolves once `edit` is stored. It replaces the rejected mutation `replacedMutationId`. */
  enqueueEdit(edit: QueuedEdit, replacedMutationId?: string): Promise<ApiResult<null>>;
  discardRejectedMutation(mutationId: string): Promise<ApiResult<null>>;
  /** Sends the pending mutations in order, until none is left or one fails transiently. */
  replayQueue(): Promise<void>;
}

function omitMutation<Item extends Mutation>(mutations: Item[], mutationId?: string): Item[] {
  return mutations.filter((mutation) => mutation.mutationId !== mutationId);
}

function getVersionKey({ id, updatedAt }: VersionedRecord): string {
  return `${id}@${updatedAt}`;
}

export function createQueueService(context: ServiceContext, replica: ReplicaService): QueueService {
  const { adapters, stores, http, feedback } = context;
  const updateQueue = createQueueUpdater(context);
  const runSerially = createSerialExecutor();
  /** Maps a version to the one that this device's own accepted edit replaced it with. */
  const successorVersions = new Map<string, string>();
  let isReplayEnabled = false;
  let waitingReplay: Promise<void> | null = null;

  /** Moves an edit past this device's own accepted edits, which are not conflicts. */
  function rebaseMutation<Item extends Mutation>(mutation: Item): Item {
    const updatedAt = successorVersions.get(getVersionKey(mutation.record));
    if (!updatedAt || updatedAt <= mutation.record.updatedAt) return mutation;
    return rebaseMutation({ ...mutation, record: { ...mutation.record, updatedAt } });
  }

  async function updateOwnQueue(
    getNextQueue: (queue: QueueState) => QueueState,
  ): Promise<ApiResult<null>> {
    const { session } = stores.session.getState();
    return session ? updateQueue(session.agent.id, getNextQueue) : createFailure('SESSION_CHANGED');
  }

  async function applyOutcome(
    { collection, record }: Mutation,
    outcome: MutationOutcome,
  ): Promise<void> {
    if (outcome.kind === 'saved') {
      successorVersions.set(getVersionKey(record), outcome.storedRecord.updatedAt);
    }
    if (outcome.kind === 'deleted') {
      await replica.applyWriteResponse({ deletedIds: { [collection]: [record.id] } });
    } else if (outcome.storedRecord) {
      await replica.applyWriteResponse({ records: { [collection]: [outcome.storedRecord] } });
    }
  }

  /** Resolves to whether `mutation` left the pending list of `agentId`. */
  async function settleMutation(agentId: string, mutation: Mutation): Promise<boolean> {
    const outcome = await sendMutation(http, mutation);
    if (!outcome) return false;
    await applyOutcome(mutation, outcome);

    const reason = outcome.kind === 'rejected' ? outcome.reason : undefined;
    const result = await updateQueue(agentId, ({ pendingMutations, rejectedMutations }) => ({
      pendingMutations: omitMutation(pendingMutations, mutation.mutationId).map(rebaseMutation),
      rejectedMutations: reason
        ? [...rejectedMutations, { ...mutation, reason }]
        : rejectedMutations,
    }));
    const message = reason && REJECTION_MESSAGES[reason];
    if (result.ok && message) feedback.showToast({ tone: 'error', message });
    return result.ok;
  }

  async function sendPendingMutations(): Promise<void> {
    waitingReplay = null;
    for (;;) {
      const { session } = stores.session.getState();
      const [mutation] = stores.queue.getState().pendingMutations;
      if (!session || !mutation) return;
      const isSettled = await settleMutation(session.agent.id, mutation);
      if (!isSettled) return;
    }
  }

  function replayQueue(): Promise<void> {
    isReplayEnabled = true;
    // Calls during a running replay share one follow-up replay.
    waitingReplay ??= runSerially(sendPendingMutations);
    return waitingReplay;
  }

  return {
    loadQueue() {
      isReplayEnabled = false;
      return updateOwnQueue((queue) => queue);
    },
    async enqueueEdit(edit, replacedMutationId) {
      const mutation = { ...edit, mutationId: adapters.random.createUuid() };
      const result = await updateOwnQueue(({ pendingMutations, rejectedMutations }) => ({
        pendingMutations: [...pendingMutations, rebaseMutation(mutation)],
        rejectedMutations: omitMutation(rejectedMutations, replacedMutationId),
      }));
      if (isReplayEnabled) void replayQueue();
      return result;
    },
    discardRejectedMutation: (mutationId) =>
      updateOwnQueue((queue) => ({
        ...queue,
        rejectedMutations: omitMutation(queue.rejectedMutations, mutationId),
      })),
    replayQueue,
  };
}
