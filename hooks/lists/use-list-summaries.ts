import { type ListSummary, selectListSummaries } from '@/stores/selectors/lists';

import { useReplica } from '../use-replica';

export function useOpportunityLists(opportunityId: string | undefined): ListSummary[] {
  return useReplica(selectListSummaries).filter(({ list }) => list.opportunityId === opportunityId);
}

export function useClientLists(clientId: string): ListSummary[] {
  return useReplica(selectListSummaries).filter(({ clientIds }) => clientIds.includes(clientId));
}
