import { type ClientType, type JiffStatus, type Sport, toCompactKey } from '@openside/domain';

import type { ParseResult } from './parse-result';

const YES_KEYWORDS = 'yes, y, true, oui, o, vrai, 1, x';
const NO_KEYWORDS = 'no, n, false, non, faux, 0';

/** Returns a parser that accepts the comma-separated keywords of each value. */
function createKeywordParser<Value>(
  keywordsByValue: [Value, string][],
  message: string,
): (text: string) => ParseResult<Value> {
  const valuesByKey = new Map(
    keywordsByValue.flatMap(([value, keywords]) =>
      keywords.split(',').map((keyword) => [toCompactKey(keyword), value] as const),
    ),
  );
  return (text) => {
    const value = valuesByKey.get(toCompactKey(text));
    return value === undefined ? { value: null, message } : { value };
  };
}

export const parseClientType = createKeywordParser<ClientType>(
  [
    ['player', 'player, joueur, joueuse'],
    ['coach', 'coach, head coach, assistant coach, entraîneur, entraîneure, entraîneuse'],
    ['staff', 'staff, staff member, staff technique, encadrement, personnel'],
  ],
  'Not player, coach or staff. Saved as a player.',
);

export const parseJiffStatus = createKeywordParser<JiffStatus>(
  [
    ['yes', `${YES_KEYWORDS}, jiff`],
    ['no', `${NO_KEYWORDS}, non jiff, not jiff`],
    ['unknown', 'unknown, inconnu'],
  ],
  'Not yes or no. Saved as unknown.',
);

export const parseBoolean = createKeywordParser(
  [
    [true, YES_KEYWORDS],
    [false, NO_KEYWORDS],
  ],
  'Not yes or no. Saved as not archived.',
);

export const parseSports = createKeywordParser<Sport[]>(
  [
    [['rugby'], 'rugby, rugby union, rugby à XV'],
    [['football'], 'football, foot, soccer'],
    [['rugby', 'football'], 'rugby football, football rugby'],
  ],
  'Not rugby or football. The sport you chose was used.',
);

const PLACEHOLDER = /^([-–—?./_\s]*|n\/a|n\.a\.|null|none)$/i;

/** Tests whether `text` is one of the ways in which people mark a cell as empty. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

const NO_CLUB_KEYS = new Set(
  `free agent, free, unattached, no club, without club, retired, sans club, libre, agent libre,
  joueur libre, aucun, retraité, na, nc`
    .split(',')
    .map(toCompactKey),
);

export function isNoClub(text: string): boolean {
  return NO_CLUB_KEYS.has(toCompactKey(text));
}

/** Plurals and collective nouns only, since Back and Hooker are also surnames. */
const SECTION_HEADING_KEYS = new Set(
  `players, coaches, staff, forwards, backs, props, hookers, locks, half-backs, front row,
  second row, back row, goalkeepers, defenders, midfielders, strikers, joueurs, joueuses,
  entraîneurs, avants, arrières, piliers, talonneurs, demis, trois-quarts, centres, ailiers,
  gardiens, défenseurs, milieux, attaquants`
    .split(',')
    .map(toCompactKey),
);

export function isSectionHeading(text: string): boolean {
  return SECTION_HEADING_KEYS.has(toCompactKey(text));
}
