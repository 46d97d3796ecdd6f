import type { Agent } from '@openside/domain';

import { selectClientCountsByOwnerId, selectSortedAgents } from '@/stores/selectors/team';

import { useReplica } from '../use-replica';

export function useAgents(): Agent[] {
  return useReplica(selectSortedAgents);
}

/** Returns the number of unarchived clients by the id of their owner. */
export function useClientCounts(): ReadonlyMap<string, number> {
  return useReplica(selectClientCountsByOwnerId);
}
