import {
  type CareerEntry,
  type ContractSummary,
  type Deadline,
  type Eligibility,
  getCountryName,
  isDeadlineOpen,
  type Permit,
  sortByDate,
  sortByKey,
  summarizeContracts,
} from '@openside/domain';
import { useMemo } from 'react';

import { selectDeadlinesByClientId } from '@/stores/selectors/deadlines';
import {
  selectCareerEntriesByClientId,
  selectEligibilitiesByClientId,
  selectPermitsByClientId,
} from '@/stores/selectors/indexes';

import { useReplica } from '../use-replica';
import { useToday } from '../use-today';

/** Latest start first. */
export function useClientContracts(clientId: string): ContractSummary[] {
  const contracts = useReplica((replica) => replica.contracts);
  const options = useReplica((replica) => replica.options);
  const exits = useReplica((replica) => replica.exits);
  return useMemo(() => {
    const clientContracts = contracts.values().filter((contract) => contract.clientId === clientId);
    return summarizeContracts(
      sortByKey(clientContracts, ({ startDate }) => startDate).reverse(),
      options.values(),
      exits.values(),
    );
  }, [clientId, contracts, options, exits]);
}

/** Latest start first. */
export function useCareerEntries(clientId: string): CareerEntry[] {
  return sortByKey(
    useReplica(selectCareerEntriesByClientId).get(clientId) ?? [],
    ({ from }) => from,
  ).reverse();
}

/** Latest expiry first. */
export function usePermits(clientId: string): Permit[] {
  return sortByKey(
    useReplica(selectPermitsByClientId).get(clientId) ?? [],
    ({ expiryDate }) => expiryDate,
  ).reverse();
}

export function useEligibilities(clientId: string): Eligibility[] {
  return sortByKey(useReplica(selectEligibilitiesByClientId).get(clientId) ?? [], ({ country }) =>
    getCountryName(country),
  );
}

export function useNextDeadline(clientId: string): Deadline | undefined {
  const today = useToday();
  const deadlines = useReplica(selectDeadlinesByClientId).get(clientId)?.deadlines ?? [];
  return sortByDate(deadlines).find((deadline) => isDeadlineOpen(deadline, today));
}
