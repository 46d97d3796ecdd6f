import { getPositionLabel, resolvePositionCodes, type Sport } from '@openside/domain';

/** By shirt number, from 1. */
const RUGBY_SHIRT_POSITIONS = `LOOSEHEAD_PROP HOOKER TIGHTHEAD_PROP LOCK LOCK FLANKER FLANKER
  NUMBER_8 SCRUM_HALF FLY_HALF WING CENTRE CENTRE WING FULL_BACK`.split(/\s+/);

/** A quoted item, in which `""` is a quotation mark, or the text up to the next list separator. */
const LIST_ITEM = /\s*"((?:[^"]|"")+)"|[^,;|\n]+/g;
/** Separators that also occur inside a role, such as "Strength and conditioning". */
const WEAK_SEPARATOR = /[/+&]| (?:and|or|et|ou|-|–) /i;
/** "3/4 aile" is a three-quarter back, not the shirt numbers 3 and 4. */
const THREE_QUARTERS = /\b3\/4\b/g;
/** The "demi de" of "1/2 de mêlée" and "1/2 d'ouverture". The last word alone is an alias. */
const HALF_BACK_PREFIX = /(?:\b1\/2|½) ?(?:de |d['’ ] ?)?(?=m[eéèê]l|ouv)/gi;
/** Two ordinals that share one noun, as in "2/3ème ligne" or "2ème ou 3ème ligne". */
const ROW_PAIR =
  /\b([1-3]) ?(?:[eéè]?[mr]e|[eè])? ?(?:[/+&-]|et|ou) ?([1-3]) ?(?:[eéè]?[mr]e|[eè])? lignes?/gi;

function resolveCodes(text: string, sports: Sport[]): string[] {
  const shirtPosition = sports.includes('rugby') && RUGBY_SHIRT_POSITIONS[Number(text) - 1];
  if (shirtPosition) return [shirtPosition];
  return sports.flatMap((sport) => resolvePositionCodes(text, sport));
}

function parseListItem(text: string, sports: Sport[]): string[] {
  const [firstPart = '', ...otherParts] = text
    .replace(THREE_QUARTERS, 'trois-quarts')
    .replace(HALF_BACK_PREFIX, '')
    .replace(ROW_PAIR, '$1e ligne/$2e ligne')
    .split(WEAK_SEPARATOR)
    .map((part) => part.trim());
  const firstCodes = resolveCodes(firstPart, sports);
  if (firstCodes.length === 0) {
    const hyphenatedCodes = text.split('-').map((part) => resolveCodes(part, sports));
    return hyphenatedCodes.every((codes) => codes.length > 0) ? hyphenatedCodes.flat() : [text];
  }
  const otherPositions = otherParts.flatMap((part) => {
    // In "Pilier gauche / droit", the second part replaces the last word of the first.
    const candidates = [part, firstPart.replace(/\S+$/, () => part)];
    const codeLists = candidates.map((candidate) => resolveCodes(candidate, sports));
    return codeLists.find((codes) => codes.length > 0) ?? part;
  });
  return [...firstCodes, ...otherPositions];
}

/** Returns catalogue codes. Other text, and any quoted text, is kept as typed. */
export function parsePositions(text: string, sports: Sport[]): string[] {
  return [...text.matchAll(LIST_ITEM)]
    .flatMap(
      ([item, quotedText]) =>
        quotedText?.replaceAll('""', '"').trim() ?? parseListItem(item.trim(), sports),
    )
    .filter(Boolean);
}

/** The inverse of `parsePositions`: free text is quoted where it would otherwise be parsed. */
export function formatPositions(positions: string[]): string {
  return positions
    .map((position) => {
      const label = getPositionLabel(position);
      const [parsedPosition] = parsePositions(label, ['rugby', 'football']);
      const needsQuotes = parsedPosition !== position || label.includes('"');
      return needsQuotes ? `"${label.replaceAll('"', '""')}"` : label;
    })
    .join(', ');
}
