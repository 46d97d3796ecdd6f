import { type ClientFilter, EMPTY_CLIENT_FILTER } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FilterState {
  clientFilter: ClientFilter;
  /** The "Mine" chip of Today and Contracts. */
  isOwnDeadlinesOnly: boolean;
}

export function createFilterStore(): StoreApi<FilterState> {
  return createStore<FilterState>(() => ({
    clientFilter: EMPTY_CLIENT_FILTER,
    isOwnDeadlinesOnly: false,
  }));
}
