import { type CalendarDate, matchesSearchTerms, toSearchTerms } from '../common';
import type { ClientSummary } from './client-summary';
import { createPositionMatcher } from './positions';
import type { ClientType, JiffStatus } from './schemas';

export interface ClientFilter {
  type: ClientType | null;
  positions: string[];
  /** Inclusive. Set to today, it excludes the contracts that have already ended. */
  contractEndsFrom?: CalendarDate | null;
  /** Inclusive. */
  contractEndsBy: CalendarDate | null;
  eligibleCountry: string | null;
  jiffStatus: JiffStatus | null;
  isWithoutClub: boolean;
  /** True selects only archived clients; false selects only the others. */
  isArchived: boolean;
}

export const EMPTY_CLIENT_FILTER: ClientFilter = {
  type: null,
  positions: [],
  contractEndsFrom: null,
  contractEndsBy: null,
  eligibleCountry: null,
  jiffStatus: null,
  isWithoutClub: false,
  isArchived: false,
};

export function countActiveFilters({ positions, ...singleValues }: ClientFilter): number {
  return [positions.length > 0, ...Object.values(singleValues)].filter(Boolean).length;
}

export function filterClients(
  summaries: readonly ClientSummary[],
  filter: ClientFilter,
  query = '',
): ClientSummary[] {
  const {
    type,
    positions,
    contractEndsFrom,
    contractEndsBy,
    eligibleCountry,
    jiffStatus,
    isWithoutClub,
    isArchived,
  } = filter;
  const terms = toSearchTerms(query);
  const matchesPositions = createPositionMatcher(positions);

  return summaries.filter(
    ({ client, contractEnd, eligibleCountries, searchKey }) =>
      client.archived === isArchived &&
      (type === null || client.type === type) &&
      (jiffStatus === null || client.jiffStatus === jiffStatus) &&
      (!isWithoutClub || client.currentClubId === null) &&
      (!contractEndsFrom || (contractEnd !== null && contractEnd >= contractEndsFrom)) &&
      (contractEndsBy === null || (contractEnd !== null && contractEnd <= contractEndsBy)) &&
      (eligibleCountry === null || eligibleCountries.includes(eligibleCountry)) &&
      (positions.length === 0 || matchesPositions(client.positions)) &&
      matchesSearchTerms(searchKey, terms),
  );
}
