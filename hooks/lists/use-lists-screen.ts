import { type ListStatus, matchesSearchTerms, toSearchTerms } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { type ListSummary, selectListSummaries } from '@/stores/selectors/lists';

import { type DetailSelection, useDetailSelection } from '../use-detail-selection';
import { useReplica } from '../use-replica';

type StatusFilter = ListStatus | 'all';

interface ListsScreenState {
  query: string;
  setQuery(query: string): void;
  status: StatusFilter;
  setStatus(status: StatusFilter): void;
  detail: DetailSelection;
  visibleLists: ListSummary[];
  listCount: number;
  handleClearFilters(): void;
  handleAddList(): void;
}

export function useListsScreen(): ListsScreenState {
  const navigation = useNavigation();
  const summaries = useReplica(selectListSummaries);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');

  const visibleLists = useMemo(() => {
    const terms = toSearchTerms(query);
    return summaries.filter(
      ({ list, searchKey }) =>
        (status === 'all' || list.status === status) && matchesSearchTerms(searchKey, terms),
    );
  }, [summaries, query, status]);

  return {
    query,
    setQuery,
    status,
    setStatus,
    detail: useDetailSelection(
      useCallback((listId: string) => navigation.navigate('ListDetail', { listId }), [navigation]),
    ),
    visibleLists,
    listCount: summaries.length,
    handleClearFilters() {
      setQuery('');
      setStatus('all');
    },
    handleAddList: () => navigation.navigate('ListEditor', {}),
  };
}
