import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NATIONALITY_COUNTRIES, POSITIONS, SPORTS } from '@openside/domain';

import { parseEmail, parsePhone } from './contact-details';
import { parseClubCountry, parseNationalities } from './countries';
import { inferDateOrder, parseContractEndDate, parseDate } from './dates';
import { isNoClub, parseJiffStatus } from './keywords';
import { parseHeight, parseWeight } from './measurements';
import { inferNameOrder, splitFullName } from './names';
import { formatPositions, parsePositions } from './positions';

const DATE_FORMAT = { dateOrder: 'day_first', maxYear: 2025 };

/** Declares one test per entry of `expectedValuesByText`. */
function testParser(subject, parseText, expectedValuesByText) {
  for (const [text, expectedValue] of Object.entries(expectedValuesByText)) {
    test(`${subject} "${text}" is ${JSON.stringify(expectedValue)}`, () => {
      assert.deepEqual(parseText(text), expectedValue);
    });
  }
}

testParser('the name', (text) => Object.values(splitFullName(text, 'first_last')), {
  'Pieter VAN DER BERG': ['Pieter', 'VAN DER BERG'],
  'Pieter van der Berg': ['Pieter', 'van der Berg'],
  'BARRÈRE Léo': ['Léo', 'BARRÈRE'],
  'de SAINT-AMAND Jean Marc': ['Jean Marc', 'de SAINT-AMAND'],
  'Barrère, Léo': ['Léo', 'Barrère'],
  'Jean Marc Pons': ['Jean Marc', 'Pons'],
  'JJ Harlow': ['JJ', 'Harlow'],
  'Al Harlow': ['Al', 'Harlow'],
  'BA Issa': ['Issa', 'BA'],
  'McKAY Tom': ['Tom', 'McKAY'],
  Zezinho: ['', 'Zezinho'],
});

test('a name without a case hint follows the other names of its column', () => {
  assert.equal(inferNameOrder('Nom', ['BARRÈRE Léo', 'KEITA ISSA']), 'last_first');
});

test('the header "Nom Prénom" puts the surname first', () => {
  assert.equal(inferNameOrder('Nom Prénom', ['Barrère Léo']), 'last_first');
});

testParser('the date', (text) => parseDate(text, DATE_FORMAT).value, {
  '1998-11-03': '1998-11-03',
  '1998-11-03T00:00:00Z': '1998-11-03',
  '3.11.98': '1998-11-03',
  '03/11/04': '2004-11-03',
  '1er août 1998': '1998-08-01',
  '3 juil. 1998': '1998-07-03',
  '03-Nov-98': '1998-11-03',
  'Tuesday, November 3rd, 1998': '1998-11-03',
  '03/11/1998 (26 ans)': '1998-11-03',
  36102: '1998-11-03',
  '31/02/1998': null,
  '3 jui 1998': null,
  1998: null,
});

testParser('the contract end', (text) => parseContractEndDate(text, DATE_FORMAT).value, {
  2027: '2027-06-30',
  '2026/27': '2027-06-30',
  'décembre 2027': '2027-12-31',
  '2027+1': null,
});

testParser('the order of the column', (text) => inferDateOrder(text.split(' ')), {
  '04/03/2001 23/11/1998': { dateOrder: 'day_first' },
  '04/03/2001 11/23/1998': { dateOrder: 'month_first' },
  '04/03/2001 1998-11-23': { ambiguousValue: '04/03/2001' },
  '04/03/2001 23/11/1998 11/23/1998': { ambiguousValue: '04/03/2001' },
});

testParser('the rugby position', (text) => parsePositions(text, ['rugby']), {
  'Ailier, Arrière': ['WING', 'FULL_BACK'],
  'Pilier gauche / droit': ['LOOSEHEAD_PROP', 'TIGHTHEAD_PROP'],
  'Centre-Ailier': ['CENTRE', 'WING'],
  '10/12': ['FLY_HALF', 'CENTRE'],
  '1/2 de mêlée': ['SCRUM_HALF'],
  "1/2 d'ouverture / Arrière": ['FLY_HALF', 'FULL_BACK'],
  '1/2/3': ['LOOSEHEAD_PROP', 'HOOKER', 'TIGHTHEAD_PROP'],
  '2/3ème ligne': ['LOCK', 'BACK_ROW'],
  '2ème/3ème ligne': ['LOCK', 'BACK_ROW'],
  '2e ou 3e ligne aile': ['LOCK', 'FLANKER'],
  '3/4 aile': ['WING'],
  'Entraîneur touche et mêlée': ['Entraîneur touche et mêlée'],
});

testParser('the football position', (text) => parsePositions(text, ['football']), {
  Ailier: ['LW', 'RW'],
  'DC ou MDC': ['CB', 'CDM'],
});

test('formatted positions parse back to the same positions', () => {
  const freeText = ['Scrum, line-out', 'Pilier', '9', '"Head" coach', 'Lock / analyst'];
  const positions = [...POSITIONS.map(({ code }) => code), ...freeText];
  assert.deepEqual(parsePositions(formatPositions(positions), SPORTS), positions);
});

testParser('the nationality', (text) => parseNationalities(text).value, {
  England: ['GB'],
  'Afrique du Sud / FRA': ['ZA', 'FR'],
  'RSA, fj, WAL': ['ZA', 'FJ', 'GB'],
  'Trinidad and Tobago': ['TT'],
  'France et Guinée-Bissau': ['FR', 'GW'],
  Française: ['FR'],
  'Franco-italienne': ['FR', 'IT'],
  Atlantis: null,
});

test('the name of every country parses to its code', () => {
  for (const { code, name } of NATIONALITY_COUNTRIES) {
    assert.deepEqual(parseNationalities(`${name}; France`), { value: [code, 'FR'] });
  }
});

testParser('the message for the nationality', (text) => parseNationalities(text).message, {
  SA: 'Saved as Saudi Arabia, whose code is SA.',
  'France / Atlantis': 'Only France was recognised and saved.',
});

testParser('the message for the club country', (text) => parseClubCountry(text).message, {
  SA: 'Saved as Saudi Arabia, whose code is SA.',
  NA: 'Saved as Namibia, whose code is NA.',
  Namibia: undefined,
});

testParser('the JIFF status', (text) => parseJiffStatus(text).value, {
  Oui: 'yes',
  yes: 'yes',
  NON: 'no',
  no: 'no',
  'Non JIFF': 'no',
  'en cours': null,
});

testParser('"no club" for', isNoClub, {
  'Free agent': true,
  Unattached: true,
  'SANS CLUB': true,
  Aubrac: false,
});

testParser('the height', (text) => parseHeight(text).value, {
  '183 cm': 183,
  '1,83': 183,
  '1m83': 183,
  '6\'2"': 188,
  18: null,
});

testParser('the weight', (text) => parseWeight(text, 'Poids').value, {
  '95,5 kg': 96,
  '210 lbs': 95,
  '15st 4lb': 97,
  lourd: null,
});

test('a header in pounds sets the unit of a weight', () => {
  assert.equal(parseWeight('210', 'Weight (lbs)').value, 95);
});

for (const [format, cell] of Object.entries({ XLSX: 639981234, CSV: '639981234' })) {
  test(`a French phone number from ${format} regains its zero and is listed`, () => {
    const { value, message } = parsePhone(cell, { isCsv: format === 'CSV' });
    assert.equal(value, '0639981234');
    assert.match(message, /Stored as a number/);
  });
}

test('a phone number in a text cell of a workbook is kept as typed', () => {
  assert.deepEqual(parsePhone('639981234', { isCsv: false }), { value: '639981234' });
});

test('a phone number in scientific notation is left empty', () => {
  assert.equal(parsePhone('3,36399E+10', { isCsv: true }).value, null);
});

testParser('the e-mail address', (text) => parseEmail(text).value, {
  'mailto:Leo@Atlas.example': 'leo@atlas.example',
  'leo at atlas': null,
});
