import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
  isListField,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_NAME_LENGTH,
  toSearchTerms,
} from '@openside/domain';

import type { Cell } from '../files/sheet';
import { parseClientType } from '../values/keywords';
import { FALLBACK_HEADER_ALIASES, HEADER_ALIASES } from './header-aliases';

const IGNORED_WORDS = new Set(
  `date of the and in on current de du d l la le au en et actuel actuelle cm m kg kgs lb lbs
  1 2 3`.split(/\s+/),
);
const GENERIC_NAME_HEADER = /^\W*(name|nom)s?\W*$/i;

/** Returns the lookup keys of a header: its words as written, and its significant words sorted. */
function getHeaderKeys(header: string): string[] {
  const words = toSearchTerms(
    header
      .slice(0, MAX_NAME_LENGTH)
      .normalize('NFKC')
      .replace(/\(.*?\)|\[.*?\]|n°/gi, '')
      .replace(/(\p{Ll})([\p{Lu}\d])/gu, '$1 $2')
      .replace(/['’]/g, ' '),
  );
  const significantWords = words
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''));
  return [words.join('').replace(/date$|cm$|kg$/, ''), significantWords.sort().join('')];
}

function createHeaderMatcher(
  aliases: Partial<Record<ImportField, string>>,
): (header: string) => ImportField | null {
  const fieldsByKey = new Map(
    IMPORT_FIELDS.flatMap((field) =>
      (aliases[field]?.split(',') ?? []).flatMap(getHeaderKeys).map((key) => [key, field] as const),
    ),
  );
  return (header) =>
    getHeaderKeys(header)
      .map((key) => fieldsByKey.get(key))
      .find(Boolean) ?? null;
}

const matchHeader = createHeaderMatcher(HEADER_ALIASES);
const matchFallbackHeader = createHeaderMatcher(FALLBACK_HEADER_ALIASES);

/** Counts the distinct fields that `cells` name. */
export function countKnownHeaders(cells: Cell[]): number {
  const fields = cells
    .slice(0, MAX_IMPORT_COLUMN_COUNT)
    .map(String)
    .map((text) => matchHeader(text) ?? matchFallbackHeader(text));
  return new Set(fields.filter(Boolean)).size;
}

/** Maps a header whose meaning depends on the other columns or on its own values. */
function guessFallbackField(
  header: string,
  sampleValues: string[],
  columnMapping: ColumnMapping,
): ImportField | null {
  if (GENERIC_NAME_HEADER.test(header)) {
    if (columnMapping.includes('firstName')) return 'lastName';
    if (columnMapping.includes('lastName')) return 'firstName';
  }
  // "Role", "Statut" and "Catégorie" hold the client type in some files and other data in others.
  if (sampleValues.some((value) => parseClientType(value).value === 'player')) return 'type';
  return matchFallbackHeader(header);
}

export function guessColumnMapping(
  columns: { header: string; sampleValues: string[] }[],
): ColumnMapping {
  const columnMapping = columns
    .map(({ header }) => matchHeader(header))
    .map((field, index, fields) =>
      field && (isListField(field) || fields.indexOf(field) === index) ? field : null,
    );
  columns.forEach(({ header, sampleValues }, index) => {
    if (columnMapping[index]) return;
    const field = guessFallbackField(header, sampleValues, columnMapping);
    if (!columnMapping.includes(field)) columnMapping[index] = field;
  });
  return columnMapping;
}
