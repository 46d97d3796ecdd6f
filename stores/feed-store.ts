import type { FeedItem, FeedKind, Page } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type FeedFilter = FeedKind | 'all';

export interface FeedState {
  filter: FeedFilter;
  /** The items loaded so far for each filter, newest first. */
  pages: Partial<Record<FeedFilter, Page<FeedItem>>>;
}

export function createFeedStore(): StoreApi<FeedState> {
  return createStore<FeedState>(() => ({ filter: 'all', pages: {} }));
}
