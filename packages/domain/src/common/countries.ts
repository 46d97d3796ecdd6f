import englishLocale from 'i18n-iso-countries/langs/en.json';
import frenchLocale from 'i18n-iso-countries/langs/fr.json';

export interface Country {
  code: string;
  name: string;
  /** Every known English and French name, `name` included. */
  aliases: string[];
}

const FRENCH_NAMES: Record<string, string | string[]> = frenchLocale.countries;

/** Everyday names of the countries whose first ISO name is a formal one. */
const COMMON_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CN: 'China',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

/** ISO 3166-1 alpha-2 plus XK: the valid nationalities. */
export const NATIONALITY_COUNTRIES: readonly Country[] = Object.entries(
  englishLocale.countries,
).map(([code, englishNames]) => {
  const aliases = [COMMON_NAMES[code] ?? [], englishNames, FRENCH_NAMES[code] ?? []].flat();
  return { code, name: aliases[0] ?? code, aliases };
});

/** Nationalities plus the four home nations, which have their own teams and competitions. */
export const SPORTING_COUNTRIES: readonly Country[] = [
  ...NATIONALITY_COUNTRIES,
  { code: 'GB-ENG', name: 'England', aliases: ['England', 'Angleterre'] },
  { code: 'GB-SCT', name: 'Scotland', aliases: ['Scotland', 'Écosse'] },
  { code: 'GB-WLS', name: 'Wales', aliases: ['Wales', 'Pays de Galles', 'Galles'] },
  { code: 'GB-NIR', name: 'Northern Ireland', aliases: ['Northern Ireland', 'Irlande du Nord'] },
];

const COUNTRY_NAMES = new Map(SPORTING_COUNTRIES.map(({ code, name }) => [code, name]));

export function getCountryName(code: string): string {
  return COUNTRY_NAMES.get(code) ?? code;
}
