import {
  addDays,
  type ClientFilter,
  type ClientSummary,
  EMPTY_CLIENT_FILTER,
  ENDING_WINDOW_DAYS,
  filterClients,
} from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import type { Tone } from '@/constants/theme';
import { toggleValue } from '@/utils/choices';

import { type DetailSelection, useDetailSelection } from '../use-detail-selection';
import { useServices } from '../use-services';
import { useToday } from '../use-today';
import { useClientSummaries } from './use-client-summaries';

const SEARCH_DEBOUNCE_MS = 120;

/** A statistic tile: a filter and the number of clients that pass it. */
export interface FilterPreset {
  label: string;
  tone: Tone;
  filter: ClientFilter;
  count: number;
}

export interface ClientSearch {
  query: string;
  setQuery(query: string): void;
  filter: ClientFilter;
  setFilter(filter: ClientFilter): void;
  presets: FilterPreset[];
}

interface ClientsScreenState {
  search: ClientSearch;
  detail: DetailSelection;
  visibleClients: ClientSummary[];
  activeClientCount: number;
  hasClients: boolean;
  canSelect: boolean;
  /** The checked clients in check order; null outside selection mode. */
  checkedIds: string[] | null;
  handleToggleSelectionMode(): void;
  handlePressClient(clientId: string): void;
  handleClearSearch(): void;
  handleAddClient(): void;
}

function useFilterPresets(summaries: ClientSummary[]): FilterPreset[] {
  const today = useToday();
  return useMemo(() => {
    function buildPreset(label: string, tone: Tone, criteria: Partial<ClientFilter>): FilterPreset {
      const filter = { ...EMPTY_CLIENT_FILTER, ...criteria };
      return { label, tone, filter, count: filterClients(summaries, filter).length };
    }
    return [
      buildPreset('Players', 'neutral', { type: 'player' }),
      buildPreset('Ending', 'warning', {
        contractEndsFrom: today,
        contractEndsBy: addDays(today, ENDING_WINDOW_DAYS),
      }),
      buildPreset('JIFF', 'success', { jiffStatus: 'yes' }),
      buildPreset('Free agents', 'info', { type: 'player', isWithoutClub: true }),
    ];
  }, [summaries, today]);
}

export function useClientsScreen(): ClientsScreenState {
  const navigation = useNavigation();
  const { filters } = useServices().stores;
  const summaries = useClientSummaries();
  const filter = useStore(filters, (state) => state.clientFilter);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const [storedCheckedIds, setCheckedIds] = useState<string[] | null>(null);
  // An archived client cannot join a list, so that filter suspends the selection.
  const canSelect = summaries.length > 0 && !filter.isArchived;
  const checkedIds = canSelect ? storedCheckedIds : null;
  const detail = useDetailSelection(
    useCallback(
      (clientId: string) => navigation.navigate('ClientDetail', { clientId }),
      [navigation],
    ),
  );
  const toggleClient = useCallback(
    (clientId: string) => setCheckedIds((ids) => toggleValue(ids ?? [], clientId)),
    [],
  );

  function setFilter(clientFilter: ClientFilter): void {
    filters.setState({ clientFilter });
  }

  return {
    search: { query, setQuery, filter, setFilter, presets: useFilterPresets(summaries) },
    detail,
    visibleClients: useMemo(
      () => filterClients(summaries, filter, debouncedQuery),
      [summaries, filter, debouncedQuery],
    ),
    activeClientCount: useMemo(
      () => filterClients(summaries, EMPTY_CLIENT_FILTER).length,
      [summaries],
    ),
    hasClients: summaries.length > 0,
    canSelect,
    checkedIds,
    handleToggleSelectionMode: () => setCheckedIds(checkedIds ? null : []),
    handlePressClient: checkedIds ? toggleClient : detail.handleOpen,
    handleClearSearch() {
      setQuery('');
      setFilter(EMPTY_CLIENT_FILTER);
    },
    handleAddClient: () => navigation.navigate('ClientEditor', {}),
  };
}
