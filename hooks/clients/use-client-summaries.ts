import type { ClientSummary } from '@openside/domain';

import { selectClientSummaries, selectClientSummaryLookup } from '@/stores/selectors/clients';

import { useReplica } from '../use-replica';

export function useClientSummaries(): ClientSummary[] {
  return useReplica(selectClientSummaries);
}

export function useClientSummary(clientId: string): ClientSummary | undefined {
  return useReplica((replica) => selectClientSummaryLookup(replica)(clientId));
}
