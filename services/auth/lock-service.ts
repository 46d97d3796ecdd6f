import type { CoreServices } from '../core-services';

export type LockService = { startWatching(): () => void };

export function createLockService(_core: CoreServices): LockService {
  return { startWatching: () => () => undefined };
}
