import { MAX_LEVEL, MIN_LEVEL } from '../clubs';
import type { Opportunity } from './schemas';

export type LevelRange = Pick<Opportunity, 'minLevel' | 'maxLevel'>;

/** Returns the club's own level, or every level when the club has no competition. */
export function getDefaultLevelRange(clubLevel: number | undefined): LevelRange {
  return { minLevel: clubLevel ?? MIN_LEVEL, maxLevel: clubLevel ?? MAX_LEVEL };
}

/** Returns 0 when `level` is inside the range, otherwise the gap to the nearer bound. */
export function getLevelDistance(level: number, { minLevel, maxLevel }: LevelRange): number {
  return Math.max(0, minLevel - level, level - maxLevel);
}
