import { groupItems, toCompactKey } from '../common';
import { POSITIONS, type Sport } from './position-catalogue';

export * from './position-catalogue';

const POSITIONS_BY_CODE = new Map(POSITIONS.map((position) => [position.code, position]));

const ALIASES_BY_KEY = groupItems(
  POSITIONS.flatMap((position) => {
    const names = [position.code, position.label, ...position.aliases];
    return [...new Set(names.map(toCompactKey))].map((key) => ({ key, position }));
  }),
  (alias) => alias.key,
);

/** Returns the catalogue label of a code, or free text unchanged. */
export function getPositionLabel(position: string): string {
  return POSITIONS_BY_CODE.get(position)?.label ?? position;
}

/**
 * Returns the catalogue codes that `text` names, for example LW and RW for "ailier" in football.
 * Without `sport`, text that names positions in both sports returns no code.
 */
export function resolvePositionCodes(text: string, sport?: Sport): string[] {
  const positions = (ALIASES_BY_KEY.get(toCompactKey(text)) ?? [])
    .map((alias) => alias.position)
    .filter((position) => sport === undefined || position.sport === sport);
  const sportCount = new Set(positions.map((position) => position.sport)).size;
  return sportCount === 1 ? positions.map((position) => position.code) : [];
}

/**
 * Expands a position to the single positions that it covers; free text becomes its search key.
 * Two positions match when their keys intersect, so a group matches its members in both directions.
 */
function getPositionKeys(position: string): string[] {
  const cataloguePosition = POSITIONS_BY_CODE.get(position);
  if (cataloguePosition) return cataloguePosition.memberCodes ?? [position];
  const codes = resolvePositionCodes(position);
  return codes.length > 0 ? codes.flatMap(getPositionKeys) : [toCompactKey(position)];
}

/** Returns a predicate that tests whether a client's positions match any of `targetPositions`. */
export function createPositionMatcher(
  targetPositions: readonly string[],
): (positions: readonly string[]) => boolean {
  const targetKeys = new Set(targetPositions.flatMap(getPositionKeys));
  const resultsByPosition = new Map<string, boolean>();

  function matchesTarget(position: string): boolean {
    let isMatch = resultsByPosition.get(position);
    if (isMatch === undefined) {
      isMatch = getPositionKeys(position).some((key) => targetKeys.has(key));
      resultsByPosition.set(position, isMatch);
    }
    return isMatch;
  }

  return (positions) => positions.some(matchesTarget);
}
