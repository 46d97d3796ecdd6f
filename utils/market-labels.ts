import type { LevelRange } from '@openside/domain';

import { formatCount } from './format';

const MAX_TOAST_NAME_COUNT = 5;

export function formatLevelRange({ minLevel, maxLevel }: LevelRange): string {
  return minLevel === maxLevel ? `Level ${minLevel}` : `Levels ${minLevel}–${maxLevel}`;
}

/** Appends the names of the players who were already put forward to a toast's `message`. */
export function appendSubmittedNames(message: string, names: readonly string[]): string {
  if (names.length === 0) return message;
  const visibleNames = names.slice(0, MAX_TOAST_NAME_COUNT).join(', ');
  const hiddenCount = names.length - MAX_TOAST_NAME_COUNT;
  const suffix = hiddenCount > 0 ? ` and ${formatCount(hiddenCount, 'other')}` : '';
  return `${message}. Already put forward: ${visibleNames}${suffix}.`;
}
