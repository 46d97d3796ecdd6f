import type { CoreServices } from '../core-services';

export type ReminderService = { startWatching(): () => void };

export function createReminderService(_core: CoreServices): ReminderService {
  return { startWatching: () => () => undefined };
}
