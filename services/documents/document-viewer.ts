import { DOCUMENT_LINK_LIFETIME_MS, type DocumentLink, MINUTE_MS } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlatformAdapters } from '@/platform/adapters';
import type { Clock, Unsubscribe } from '@/platform/device';
import type { DocumentLoadFailure } from '@/platform/document-web-view';

import { getErrorMessage } from '../error-messages';
import type { DocumentApi } from './document-api';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

export type ViewerState =
  | { status: 'requesting' }
  | { status: 'open'; link: DocumentLink; remainingMinutes: number }
  | { status: DocumentLoadFailure; message: string };

const FAILURE_MESSAGES: Record<DocumentLoadFailure, string> = {
  expired: getErrorMessage({ code: 'LINK_EXPIRED' }),
  failed: 'Check your connection and try again.',
};

/** The link of one viewer screen. Only the user renews it, by way of `requestLink`. */
export interface DocumentViewer {
  store: StoreApi<ViewerState>;
  requestLink(): Promise<void>;
  reportFailure(failure: DocumentLoadFailure): void;
  checkExpiry(): void;
  /** Checks periodically, and on each app state change because timers stop in the background. */
  watchExpiry(): Unsubscribe;
}

/** Uses both clocks: the wall clock can be set back, and the monotonic one stops during sleep. */
function startElapsedTimer(clock: Clock): () => number {
  const wallStart = clock.getTime();
  const monotonicStart = clock.getMonotonicTime();
  return () => Math.max(clock.getTime() - wallStart, clock.getMonotonicTime() - monotonicStart);
}

export function createDocumentViewer(
  { clock, appState }: Pick<PlatformAdapters, 'clock' | 'appState'>,
  api: DocumentApi,
  documentId: string,
): DocumentViewer {
  const store = createStore<ViewerState>(() => ({ status: 'requesting' }));
  // `link.expiresAt` is in the server's time, which the device's clock need not match.
  let getLinkAgeMs = startElapsedTimer(clock);

  function reportFailure(failure: DocumentLoadFailure): void {
    store.setState({ status: failure, message: FAILURE_MESSAGES[failure] }, true);
  }

  function publishLink(link: DocumentLink): void {
    const remainingMinutes = Math.ceil((DOCUMENT_LINK_LIFETIME_MS - getLinkAgeMs()) / MINUTE_MS);
    if (remainingMinutes > 0) store.setState({ status: 'open', link, remainingMinutes }, true);
    else reportFailure('expired');
  }

  function checkExpiry(): void {
    const state = store.getState();
    if (state.status === 'open') publishLink(state.link);
  }

  async function requestLink(): Promise<void> {
    store.setState({ status: 'requesting' }, true);
    getLinkAgeMs = startElapsedTimer(clock);
    const result = await api.requestLink(documentId);
    if (result.ok) publishLink(result.data);
    else store.setState({ status: 'failed', message: getErrorMessage(result.error) }, true);
  }

  function watchExpiry(): Unsubscribe {
    const interval = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(checkExpiry);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  return { store, requestLink, reportFailure, checkExpiry, watchExpiry };
}
