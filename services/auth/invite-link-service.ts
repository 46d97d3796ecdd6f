import { parseInviteToken } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/platform/device';

import type { ServiceContext } from '../service-context';

interface InviteLinkState {
  /** The token of the open invite. */
  token: string | null;
}

/** Reads links outside the navigator, which does not exist while signed out. */
export interface InviteLinkService {
  store: StoreApi<InviteLinkState>;
  startWatching(): Unsubscribe;
  /** Ignores a `link` that is not an invite link. */
  openInvite(link: string): void;
  closeInvite(): void;
}

export function createInviteLinkService({
  adapters: { linking },
}: ServiceContext): InviteLinkService {
  const store = createStore<InviteLinkState>(() => ({ token: null }));

  function openInvite(link: string | null): void {
    const token = link && parseInviteToken(link);
    if (token) store.setState({ token });
  }

  return {
    store,
    openInvite,
    closeInvite: () => store.setState({ token: null }),
    startWatching() {
      void linking.getInitialUrl().then(openInvite);
      return linking.subscribe(openInvite);
    },
  };
}
