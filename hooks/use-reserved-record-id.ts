import type { CollectionName } from '@openside/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRecord } from './use-replica';
import { useAdapters } from './use-services';

/**
 * Returns a function that generates the id of a record that another screen will create.
 * `onCreated` runs when the replica has a record with that id.
 */
export function useReservedRecordId(
  collection: CollectionName,
  onCreated: (id: string) => void,
): () => string {
  const { random } = useAdapters();
  const [reservedId, setReservedId] = useState<string>();
  const createdId = useRecord(collection, reservedId)?.id;

  const handleCreated = useEffectEvent(onCreated);
  useEffect(() => {
    if (createdId) handleCreated(createdId);
  }, [createdId]);

  return () => {
    const id = random.createUuid();
    setReservedId(id);
    return id;
  };
}
