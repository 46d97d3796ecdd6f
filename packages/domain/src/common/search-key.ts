import anyAscii from 'any-ascii';

const NON_ASCII_SEQUENCE = /[^ -~]+/g;

/** Returns the lower-case ASCII words of `text`, without apostrophes, joined by single spaces. */
export function toSearchKey(text: string): string {
  return text
    .replace(NON_ASCII_SEQUENCE, anyAscii)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the search key without spaces, so that `leroux` and `le roux` both match Le Roux. */
export function toCompactKey(text: string): string {
  return toSearchKey(text).replaceAll(' ', '');
}

export function toSearchTerms(query: string): string[] {
  return toSearchKey(query).split(' ').filter(Boolean);
}

export function matchesSearchTerms(compactKey: string, terms: readonly string[]): boolean {
  for (const term of terms) {
    if (!compactKey.includes(term)) return false;
  }
  return true;
}
