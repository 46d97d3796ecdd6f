import type { CalendarDate } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ConnectionState, createConnectionStore } from './connection-store';
import { createFeedStore, type FeedState } from './feed-store';
import { createFeedbackStore, type FeedbackState } from './feedback-store';
import { createFilterStore, type FilterState } from './filter-store';
import { createQueueStore, type QueueState } from './queue-store';
import { createRecordStore, type RecordState } from './record-store';
import { createSessionStore, type SessionState } from './session-store';

export type Appearance = 'dark' | 'light' | 'system';

export interface Stores {
  appearance: StoreApi<{ appearance: Appearance }>;
  calendar: StoreApi<{ today: CalendarDate }>;
  connection: StoreApi<ConnectionState>;
  feed: StoreApi<FeedState>;
  feedback: StoreApi<FeedbackState>;
  filters: StoreApi<FilterState>;
  /** Unsent composer text by client or opportunity id. */
  noteDrafts: StoreApi<Record<string, string>>;
  queue: StoreApi<QueueState>;
  records: StoreApi<RecordState>;
  session: StoreApi<SessionState>;
}

export function createStores(today: CalendarDate): Stores {
  return {
    appearance: createStore<{ appearance: Appearance }>(() => ({ appearance: 'dark' })),
    calendar: createStore(() => ({ today })),
    connection: createConnectionStore(),
    feed: createFeedStore(),
    feedback: createFeedbackStore(),
    filters: createFilterStore(),
    noteDrafts: createStore(() => ({})),
    queue: createQueueStore(),
    records: createRecordStore(),
    session: createSessionStore(),
  };
}

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Removes everything that belongs to the signed-in agent from memory. */
export function resetAgentStores(stores: Stores): void {
  resetStore(stores.connection);
  resetStore(stores.feed);
  resetStore(stores.feedback);
  resetStore(stores.filters);
  resetStore(stores.noteDrafts);
  resetStore(stores.queue);
  resetStore(stores.records);
}
