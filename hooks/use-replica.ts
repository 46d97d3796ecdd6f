import type { CollectionName, RecordTypes, Replica } from '@openside/domain';
import { useStore } from 'zustand';

import { useServices } from './use-services';

/** `selector` must return the same reference for the same input, or the component never settles. */
export function useReplica<Selected>(selector: (replica: Replica) => Selected): Selected {
  return useStore(useServices().stores.records, (state) => selector(state.replica));
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useReplica((replica) => (id ? replica[collection].get(id) : undefined));
}
