import type { ClientSummary } from '@openside/domain';

import { selectClientSummaries, selectClientSummariesById } from '@/stores/selectors/clients';

import { useReplica } from '../use-replica';

export function useClientSummaries(): ClientSummary[] {
  return useReplica(selectClientSummaries);
}

export function useClientSummary(clientId: string): ClientSummary | undefined {
  return useReplica((replica) => selectClientSummariesById(replica).get(clientId));
}
