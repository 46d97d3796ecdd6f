import {
  type CareerEntry,
  compareStrings,
  type ContractSummary,
  type Deadline,
  type Eligibility,
  getCountryName,
  isDeadlineOpen,
  type Permit,
  sortByDate,
} from '@openside/domain';

import { selectContractSummariesByClientId, selectDeadlines } from '@/stores/selectors/deadlines';
import {
  selectCareerEntriesByClientId,
  selectEligibilitiesByClientId,
  selectPermitsByClientId,
} from '@/stores/selectors/indexes';

import { useReplica } from '../use-replica';
import { useToday } from '../use-today';

function sortByKey<Item>(
  items: readonly Item[] | undefined,
  getKey: (item: Item) => string,
): Item[] {
  return [...(items ?? [])].sort((left, right) => compareStrings(getKey(left), getKey(right)));
}

/** Latest start first. */
export function useClientContracts(clientId: string): ContractSummary[] {
  const summaries = useReplica(selectContractSummariesByClientId).get(clientId);
  return sortByKey(summaries, ({ contract }) => contract.startDate).reverse();
}

/** Latest start first. */
export function useCareerEntries(clientId: string): CareerEntry[] {
  return sortByKey(
    useReplica(selectCareerEntriesByClientId).get(clientId),
    ({ from }) => from,
  ).reverse();
}

/** Latest expiry first. */
export function usePermits(clientId: string): Permit[] {
  return sortByKey(
    useReplica(selectPermitsByClientId).get(clientId),
    ({ expiryDate }) => expiryDate,
  ).reverse();
}

export function useEligibilities(clientId: string): Eligibility[] {
  return sortByKey(useReplica(selectEligibilitiesByClientId).get(clientId), ({ country }) =>
    getCountryName(country),
  );
}

export function useNextDeadline(clientId: string): Deadline | undefined {
  const today = useToday();
  const deadlines = useReplica((replica) => selectDeadlines(replica, null));
  return sortByDate(
    deadlines.filter(
      (deadline) => deadline.client.id === clientId && isDeadlineOpen(deadline, today),
    ),
  )[0];
}
