import { getCountryName, matchesSearchTerms, toCompactKey, toSearchTerms } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { type ClubSummary, selectClubSummaries } from '@/stores/selectors/clubs';

import { useReplica } from '../use-replica';

interface ClubsScreenState {
  clubCount: number;
  visibleClubs: ClubSummary[];
  query: string;
  handleChangeQuery(query: string): void;
  handleAddClub(): void;
  handlePressClub(clubId: string): void;
}

/** Adds the competition, the country and the contact's name to the club's search key. */
function extendSearchKey(summary: ClubSummary): ClubSummary {
  const { club, competition, searchKey } = summary;
  const details = [competition?.name ?? '', getCountryName(club.country), club.contactName ?? ''];
  return { ...summary, searchKey: [searchKey, ...details.map(toCompactKey)].join(' ') };
}

export function useClubsScreen(): ClubsScreenState {
  const navigation = useNavigation();
  const summaries = useReplica(selectClubSummaries);
  const searchableClubs = useMemo(() => summaries.map(extendSearchKey), [summaries]);
  const [query, setQuery] = useState('');
  const terms = toSearchTerms(query);

  return {
    clubCount: summaries.length,
    visibleClubs: searchableClubs.filter(({ searchKey }) => matchesSearchTerms(searchKey, terms)),
    query,
    handleChangeQuery: setQuery,
    handleAddClub: () => navigation.navigate('ClubEditor', {}),
    handlePressClub: (clubId) => navigation.navigate('ClubEditor', { clubId }),
  };
}
