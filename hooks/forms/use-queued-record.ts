import type { RecordTypes } from '@openside/domain';
import { useState } from 'react';

import type { ApiResult } from '@/services/api-result';
import type { Mutation, QueuedRecord } from '@/stores/queue-store';
import { overlayPendingEdits } from '@/stores/selectors/pending-edits';

import { useServices } from '../use-services';

interface QueuedRecordSource<StoredRecord> {
  /** The record as the user saw it when the editor opened, unsent edits included. */
  record: StoredRecord | undefined;
  /** Queues the edited record, in place of the rejected mutation when there is one. */
  saveEdit(edit: QueuedRecord): Promise<ApiResult<null>>;
}

/** The note or to-do behind an editor. */
export function useQueuedRecord<Name extends Mutation['collection']>(
  collection: Name,
  recordId: string | undefined,
  rejectedMutationId: string | undefined,
): QueuedRecordSource<RecordTypes[Name]> {
  const { stores, queue, queuedEdits } = useServices();

  const [{ record, rejectedMutation }] = useState(() => {
    const { pendingMutations, rejectedMutations } = stores.queue.getState();
    const rejected = rejectedMutations.filter(
      ({ mutationId }) => mutationId === rejectedMutationId,
    );
    const storedRecord: RecordTypes[Name] | undefined = stores.records
      .getState()
      .replica[collection].get(recordId ?? '');
    const overlay = overlayPendingEdits(collection, storedRecord ? [storedRecord] : [], [
      ...pendingMutations,
      ...rejected,
    ]);
    return {
      record: overlay.find((item) => item.record.id === recordId)?.record,
      rejectedMutation: rejected[0],
    };
  });

  return {
    record,
    saveEdit: (edit) =>
      rejectedMutation
        ? queuedEdits.retryMutation({ ...rejectedMutation, ...edit })
        : queue.enqueueEdit({ ...edit, operation: 'update' }),
  };
}
