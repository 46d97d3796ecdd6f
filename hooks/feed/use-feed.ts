import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FeedFilter } from '@/stores/feed-store';
import { type FeedEntry, resolveFeedEntries } from '@/stores/selectors/feed';

import { useIsOffline } from '../sync/use-sync-status';
import { useReplica } from '../use-replica';
import { useServices } from '../use-services';

export type { FeedEntry, FeedFilter };

interface Feed {
  entries: FeedEntry[];
  filter: FeedFilter;
  isLoading: boolean;
  /** True when older items exist but cannot be loaded now. */
  isTruncatedOffline: boolean;
  setFilter(filter: FeedFilter): void;
  loadOlderItems(): void;
  openEntry(entry: FeedEntry): void;
}

export function useFeed(): Feed {
  const navigation = useNavigation();
  const { stores, feed } = useServices();
  const { filter, pages } = useStore(stores.feed);
  const replica = useReplica((current) => current);
  const isOffline = useIsOffline();
  // Until a filter's own page has loaded, its items come from the unfiltered page.
  const page = pages[filter] ?? pages.all;

  const entries = useMemo(() => {
    const items = page?.items.filter(({ kind }) => filter === 'all' || kind === filter);
    return resolveFeedEntries(items ?? [], replica);
  }, [page, filter, replica]);

  function openEntry({ list, opportunity, client }: FeedEntry): void {
    if (list) navigation.navigate('ListDetail', { listId: list.id });
    else if (opportunity) {
      navigation.navigate('OpportunityDetail', { opportunityId: opportunity.id });
    } else if (client) navigation.navigate('ClientDetail', { clientId: client.id, tab: 'notes' });
  }

  return {
    entries,
    filter,
    isLoading: !pages[filter] && !isOffline,
    isTruncatedOffline: isOffline && Boolean(page?.nextCursor),
    setFilter: (nextFilter) => void feed.setFilter(nextFilter),
    loadOlderItems: () => void feed.loadOlderItems(),
    openEntry,
  };
}
