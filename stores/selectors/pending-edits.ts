import type { RecordTypes } from '@openside/domain';

import type { Mutation } from '../queue-store';

export interface OverlaidRecord<StoredRecord> {
  record: StoredRecord;
  /** True while an edit of the record waits in the offline queue. */
  isPending: boolean;
}

/** Returns `records` as they will be once the pending mutations of `collection` are accepted. */
export function overlayPendingEdits<Name extends Mutation['collection']>(
  collection: Name,
  records: Iterable<RecordTypes[Name]>,
  pendingMutations: readonly Mutation[],
): OverlaidRecord<RecordTypes[Name]>[] {
  const overlay = new Map<string, OverlaidRecord<RecordTypes[Name]>>();
  for (const record of records) overlay.set(record.id, { record, isPending: false });

  for (const mutation of pendingMutations) {
    if (mutation.collection !== collection) continue;
    const record = mutation.record as RecordTypes[Name];
    if (mutation.operation === 'delete') overlay.delete(record.id);
    else overlay.set(record.id, { record, isPending: true });
  }
  return [...overlay.values()];
}
