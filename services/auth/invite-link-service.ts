import type { CoreServices } from '../core-services';

export type InviteLinkService = { startWatching(): () => void };

export function createInviteLinkService(_core: CoreServices): InviteLinkService {
  return { startWatching: () => () => undefined };
}
