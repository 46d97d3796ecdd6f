import { getCountryName, SPORTING_COUNTRIES, toCompactKey } from '@openside/domain';
import isoCountries from 'i18n-iso-countries/index.js';

import { COUNTRY_ALIASES, FIFA_CODES } from './country-aliases';
import { type ParseResult, rejectValue } from './parse-result';

/** Tried in order on text that is not a country, as names contain commas, "and" and hyphens. */
const SEPARATORS = [/[;/|+\n]/, /,/, /[()]/, / (?:and|et|&|-|–) /i];
/** ISO codes that people also type for South Africa, "not available" and "non communiqué". */
const AMBIGUOUS_CODE = /\b(SA|NA|NC)\b/i;

function buildCodesByKey(): Map<string, string> {
  const codesByKey = new Map<string, string>();
  function addNames(code: string, names: (string | undefined)[]): void {
    for (const name of names) if (name) codesByKey.set(toCompactKey(name), code);
  }
  for (const { code, aliases } of SPORTING_COUNTRIES) {
    addNames(code, [code, isoCountries.alpha2ToAlpha3(code), ...aliases]);
  }
  // Later names replace earlier ones, so a name that two countries share gets its usual meaning.
  for (const { code, name } of SPORTING_COUNTRIES) {
    addNames(code, [name, ...(COUNTRY_ALIASES[code]?.split(',') ?? [])]);
  }
  for (const [, fifaCode, code = ''] of FIFA_CODES.matchAll(/(\w+):(\S+)/g)) {
    addNames(code, [fifaCode]);
  }
  return codesByKey;
}

const CODES_BY_KEY = buildCodesByKey();

function findCountryCode(text: string): string | undefined {
  const key = toCompactKey(text);
  const masculineKey = key.replace(/(?<=\w{5})(?:(?<=n)ne|e)$/, '');
  return CODES_BY_KEY.get(key) ?? CODES_BY_KEY.get(masculineKey);
}

function splitCountries(text: string, [separator, ...otherSeparators] = SEPARATORS): string[] {
  if (findCountryCode(text)) return [text];
  if (separator) {
    return text.split(separator).flatMap((part) => splitCountries(part.trim(), otherSeparators));
  }
  const words = text.split(/[- ]/).filter(Boolean);
  return words.every(findCountryCode) ? words : [text];
}

/** Adds a message when `value` contains a code that `text` may have meant otherwise. */
function flagAmbiguousCode<Value extends string | string[]>(
  value: Value,
  text: string,
): ParseResult<Value> {
  const code = AMBIGUOUS_CODE.exec(text)?.[0].toUpperCase();
  return code && value.includes(code)
    ? { value, message: `Saved as ${getCountryName(code)}, whose code is ${code}.` }
    : { value };
}

export function parseClubCountry(text: string): ParseResult<string> {
  const code = findCountryCode(text);
  return code ? flagAmbiguousCode(code, text) : rejectValue('Not a country');
}

export function parseNationalities(text: string): ParseResult<string[]> {
  const names = splitCountries(text);
  // A home nation's code starts with its nationality, GB.
  const value = names.flatMap((name) => findCountryCode(name)?.slice(0, 2) ?? []);
  const unknownNames = names.filter((name) => !findCountryCode(name));
  if (value.length === 0) return rejectValue('Not a country');
  if (unknownNames.length > 0) {
    return {
      value,
      message: `Only ${value.map(getCountryName).join(', ')} was recognised and saved.`,
    };
  }
  return flagAmbiguousCode(value, text);
}
