import type { FeedItem, Page } from '@openside/domain';

import { STORAGE_KEYS } from '@/constants/storage-keys';
import type { FeedFilter } from '@/stores/feed-store';
import { createSerialExecutor } from '@/utils/serial-executor';

import type { ApiResult } from './api-result';
import type { ServiceContext } from './service-context';
import { reportStorageWrite } from './storage-writes';
import type { SyncBatch } from './sync/sync-pages';

/** The collections whose changes can add or remove feed items. */
const SOURCE_COLLECTIONS = ['notes', 'lists', 'submissions'] as const;

export interface FeedService {
  loadCachedFeed(): Promise<void>;
  /** Reloads the newest page when `batch` affects the feed, or the previous reload failed. */
  handleSyncBatch(batch: SyncBatch): Promise<void>;
  setFilter(filter: FeedFilter): Promise<void>;
  loadOlderItems(): Promise<void>;
}

/** Keeps the older items that are already loaded, when they join `newestPage` without a gap. */
function mergePages(newestPage: Page<FeedItem>, loadedPage?: Page<FeedItem>): Page<FeedItem> {
  const lastId = newestPage.items.at(-1)?.id;
  const joinIndex = loadedPage?.items.findIndex(({ id }) => id === lastId) ?? -1;
  if (!loadedPage || joinIndex === -1 || newestPage.nextCursor === null) return newestPage;
  return {
    items: [...newestPage.items, ...loadedPage.items.slice(joinIndex + 1)],
    nextCursor: loadedPage.nextCursor,
  };
}

export function createFeedService({ adapters, stores, http }: ServiceContext): FeedService {
  const runSerially = createSerialExecutor();
  /** The filters whose newest page reflects the latest sync. */
  let currentFilters = new Set<FeedFilter>();

  function fetchPage(filter: FeedFilter, cursor?: string): Promise<ApiResult<Page<FeedItem>>> {
    return http.sendRequest({
      url: '/feed',
      params: { kind: filter === 'all' ? undefined : filter, cursor },
    });
  }

  function setPage(filter: FeedFilter, page: Page<FeedItem>): void {
    stores.feed.setState(({ pages }) => ({ pages: { ...pages, [filter]: page } }));
  }

  async function reloadStalePages(): Promise<void> {
    const reloadedFilters = currentFilters;
    for (const filter of new Set<FeedFilter>([stores.feed.getState().filter, 'all'])) {
      if (reloadedFilters.has(filter)) continue;
      const result = await fetchPage(filter);
      if (!result.ok) return;
      reloadedFilters.add(filter);
      setPage(filter, mergePages(result.data, stores.feed.getState().pages[filter]));
      if (filter === 'all') {
        await reportStorageWrite(
          stores,
          adapters.keyValueStorage.setItem(STORAGE_KEYS.cachedFeed, JSON.stringify(result.data)),
        );
      }
    }
  }

  async function loadOlderItems(): Promise<void> {
    const { filter, pages } = stores.feed.getState();
    const loadedPage = pages[filter];
    if (!loadedPage?.nextCursor) return;
    const result = await fetchPage(filter, loadedPage.nextCursor);
    if (result.ok) {
      setPage(filter, { ...result.data, items: [...loadedPage.items, ...result.data.items] });
    }
  }

  return {
    async loadCachedFeed() {
      try {
        const json = await adapters.keyValueStorage.getItem(STORAGE_KEYS.cachedFeed);
        if (json) setPage('all', JSON.parse(json));
      } catch {
        // The first sync replaces an unreadable page.
      }
    },
    handleSyncBatch({ records, deletedIds, isComplete }) {
      if (isComplete || SOURCE_COLLECTIONS.some((name) => records[name] || deletedIds[name])) {
        currentFilters = new Set();
      }
      return runSerially(reloadStalePages);
    },
    setFilter(filter) {
      stores.feed.setState({ filter });
      return runSerially(reloadStalePages);
    },
    loadOlderItems: () => runSerially(loadOlderItems),
  };
}
