import { type NameOrder, toSearchKey } from '@openside/domain';

export interface PersonName {
  firstName: string;
  lastName: string;
}

const SURNAME_PARTICLE =
  /^(al|d[aeiou]|del|della|de[nrs]|dos|el|l[ae]|mac|mc|saint|te[nr]|v[ao]n)$/;
/** Two final capitals, so that McGRATH and d'ALMEIDA count. */
const UPPER_CASE_WORD = /\p{Lu}['’]?\p{Lu}$/u;
const INITIALS = /^([^AEIOUY\P{Lu}]{2,3}|[A-Z]J)$/u;

function isUpperCaseSurname(word: string): boolean {
  return UPPER_CASE_WORD.test(word) && !INITIALS.test(word.normalize('NFD'));
}

/** Returns the word range of a surname in capitals at either end of a mixed-case name. */
function findUpperCaseSurname(words: string[]): { start: number; end: number } | undefined {
  let start = words.findIndex(isUpperCaseSurname);
  if (start === -1) return undefined;
  while (SURNAME_PARTICLE.test(words[start - 1] ?? '')) start -= 1;
  const end = start === 0 ? words.findLastIndex(isUpperCaseSurname) + 1 : words.length;
  return end - start < words.length ? { start, end } : undefined;
}

/** Returns the range of one word with the particles before it, such as "van der Merwe". */
function findSurnameByOrder(words: string[], order: NameOrder): { start: number; end: number } {
  const isParticle = words.map((word) => SURNAME_PARTICLE.test(word.toLowerCase()));
  if (order === 'last_first') {
    return { start: 0, end: isParticle.indexOf(false) + 1 || words.length };
  }
  const particleIndex = isParticle.indexOf(true, 1);
  return { start: particleIndex === -1 ? words.length - 1 : particleIndex, end: words.length };
}

/** Infers a column's order from its names with a surname in capitals, or else from its header. */
export function inferNameOrder(header: string, fullNames: string[]): NameOrder {
  const surnames = fullNames.flatMap((fullName) => findUpperCaseSurname(fullName.split(' ')) ?? []);
  const isLastFirst =
    surnames.length > 0
      ? surnames.filter(({ start }) => start === 0).length > surnames.length / 2
      : /^(nom .*prenom|(surname|last) .*(first|name$))/.test(toSearchKey(header));
  return isLastFirst ? 'last_first' : 'first_last';
}

/** Splits at a comma, else at a surname in capitals, else by `order`. The case is kept. */
export function splitFullName(fullName: string, order: NameOrder): PersonName {
  const [lastName = '', ...otherParts] = fullName.split(',').map((part) => part.trim());
  if (otherParts.length > 0) return { firstName: otherParts.join(' '), lastName };

  const words = fullName.split(' ');
  const { start, end } = findUpperCaseSurname(words) ?? findSurnameByOrder(words, order);
  return {
    firstName: words.toSpliced(start, end - start).join(' '),
    lastName: words.slice(start, end).join(' '),
  };
}
