import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import { zipSync } from 'fflate';
import iconv from 'iconv-lite';

import { buildWorkbook, replaceXml } from '../../../test/import-files';
import { parseFile } from '../../../test/parse-file';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const ROSTER = `Nom;Poste;Date de naissance;Équipe
Léo BARRÈRE;Mêlée;23/11/1998;Béziers Métropole
Issa N’DOYE;3ème ligne;04/03/2001;Aubrac
Noé LEFÈVRE;Arrière;30/08/1995;Aubrac
`;

async function readClients(content, options?) {
  return (await parseFile(content, options)).clientRows.map(({ rowNumber, ...client }) => client);
}

for (const [description, content] of Object.entries({
  commas: ROSTER.replaceAll(';', ','),
  'tabs in UTF-16': iconv.encode(ROSTER.replaceAll(';', '\t'), 'utf16'),
  'Windows-1252': iconv.encode(ROSTER, 'windows-1252'),
  'a byte-order mark and CRLF': `\uFEFF${ROSTER.replaceAll('\n', '\r\n')}`,
  'title rows': `Joueurs\nEffectif, saison 2024/25, au 1er mars\n\n${ROSTER}`,
  'empty rows': ROSTER.replaceAll('\n', '\n;;;\n\n'),
  'no final line break': ROSTER.trim(),
  'non-breaking spaces and decomposed accents': ROSTER.replaceAll(' ', '\u00A0 ').normalize('NFD'),
  'a repeated header and a total': `${ROSTER}${ROSTER.split('\n')[0]}\nTotal : 3;;;\n`,
})) {
  test(`a CSV file with ${description} gives the same clients`, async () => {
    assert.deepEqual(await readClients(content), await readClients(ROSTER));
  });
}

for (const [headers, expectedMapping] of [
  ['Nom;Prénom', ['lastName', 'firstName']],
  ['NOM;Né(e) le;Lieu de naissance', ['fullName', 'birthDate', null]],
  ['Name;Surname;D.O.B.', ['firstName', 'lastName', 'birthDate']],
  ['full_name;birth_date;contractEndDate', ['fullName', 'birthDate', 'contractEndDate']],
  [
    'Joueur;Date de fin du contrat;Fin de mandat',
    ['fullName', 'contractEndDate', 'mandateEndDate'],
  ],
  ['Pays;Nationalité 1;Nationalité 2', [null, 'nationality', 'nationality']],
]) {
  test(`the headers ${headers} are mapped`, async () => {
    assert.deepEqual((await parseFile(`${headers}\nx\n`)).columnMapping, expectedMapping);
  });
}

test('a "Statut" column is the type when it holds client types', async () => {
  const clients = await readClients('Nom;Statut\nLéo Barrère;Joueur\nÉric Pons;Entraîneur\n');
  assert.deepEqual(
    clients.map(({ type }) => type),
    ['player', 'coach'],
  );
});

test('a single column keeps the comma in its names', async () => {
  const [client] = await readClients('Name\nBarrère, Léo\nKeita, Issa\n');
  assert.deepEqual([client.firstName, client.lastName], ['Léo', 'Barrère']);
});

test('a file without a header keeps its first row', async () => {
  const content = 'Léo Barrère;1998-11-23\nIssa Keita;2001-03-04\n';
  const clients = await readClients(content, { columnMapping: ['fullName', 'birthDate'] });
  assert.deepEqual(
    clients.map(({ birthDate }) => birthDate),
    ['1998-11-23', '2001-03-04'],
  );
});

test('dateOrder applies only to a column that cannot decide its own order', async () => {
  const content = 'Name,DOB,Mandate end\nKeita,03/04/2001,01/02/2027\nPons,11/23/1998,\n';
  const [client] = await readClients(content, { dateOrder: 'day_first' });
  assert.deepEqual([client.birthDate, client.mandateEndDate], ['2001-03-04', '2027-02-01']);
});

test('an unreadable value is left empty and listed with its row, column and value', async () => {
  const { clientRows, rowErrors } = await parseFile('Effectif\n\nNom;Taille\nKeita;grand\n');
  assert.equal(clientRows[0].heightCm, null);
  assert.deepEqual(rowErrors, [
    {
      rowNumber: 4,
      column: 'Taille',
      value: 'grand',
      message: 'Not a height from 100 to 250 cm. Left empty.',
    },
  ]);
});

for (const [row, expectedMessage] of [
  [',Aubrac,,', 'No name. Row skipped.'],
  [
    'Keita, Issa,Aubrac,2024-07-01,2027',
    'More values than headings, so the columns do not line up. Row skipped.',
  ],
  [`${'a'.repeat(201)},,,`, 'The name is longer than 200 characters. Row skipped.'],
  ['Keita,Sans club,2024-07-01,2027', 'No club for this contract. Contract left out.'],
  ['Keita,Aubrac,2024-07-01,2024', 'Not after the start date. Contract left out.'],
  ['Keita,Aubrac,2024-07-01,', 'No contract end. Contract left out.'],
]) {
  test(`a row is listed with "${expectedMessage}"`, async () => {
    const { rowErrors } = await parseFile(`Name,Club,Contract start,Contract end\n${row}\n`);
    assert.deepEqual(
      rowErrors.map(({ message }) => message),
      [expectedMessage],
    );
  });
}

const workbook = await buildWorkbook({
  Notice: [['Updated every Monday']],
  Players: [
    [{ value: 'Atlas players', columnSpan: 3 }, null, null],
    ['Club', 'Name', 'DOB'],
    [{ value: 'Aubrac', rowSpan: 2 }, 'Léo Barrère', new Date('1998-11-03')],
    [null, 'Issa Keita', new Date('2001-03-04')],
  ],
  Staff: [['Name'], ['Éric Pons']],
});

test('a workbook opens on the sheet that holds the clients', async () => {
  assert.equal((await parseFile(workbook)).sheetName, 'Players');
});

test('sheetName selects another sheet', async () => {
  assert.equal((await readClients(workbook, { sheetName: 'Staff' }))[0].lastName, 'Pons');
});

test('date cells need no date order', async () => {
  assert.deepEqual(
    (await readClients(workbook)).map(({ birthDate }) => birthDate),
    ['1998-11-03', '2001-03-04'],
  );
});

test('a club that is merged over several rows applies to each of them', async () => {
  assert.deepEqual(
    (await readClients(workbook)).map(({ clubName }) => clubName),
    ['Aubrac', 'Aubrac'],
  );
});

for (const [description, path, pattern, replacement] of [
  ['hidden sheet', 'xl/workbook.xml', /name="Notice"/, '$& state="hidden"'],
  ['chart sheet', 'xl/_rels/workbook.xml.rels', /\/worksheet"/, '/chartsheet"'],
]) {
  test(`a ${description} is ignored`, async () => {
    const { sheetNames } = await parseFile(replaceXml(workbook, path, pattern, replacement));
    assert.deepEqual(sheetNames, ['Players', 'Staff']);
  });
}

for (const flag of ['1', 'true']) {
  test(`date1904="${flag}" counts date cells from 1904`, async () => {
    const properties = `<workbookPr date1904="${flag}"/>`;
    const [client] = await readClients(
      replaceXml(workbook, 'xl/workbook.xml', /<workbookPr\/>/, properties),
    );
    assert.equal(client.birthDate, '2002-11-04');
  });
}

/** Parses a workbook whose cell B2, under the header "Club", has the given XML. */
async function parseClubCell(cellXml) {
  const template = await buildWorkbook({
    Clients: [
      ['Name', 'Club'],
      ['Keita', 1],
    ],
  });
  return parseFile(replaceXml(template, SHEET_PATH, /<c r="B2".*?<\/c>/, cellXml));
}

for (const [description, cellXml] of Object.entries({
  formula: '<c r="B2" t="str"><f>PROPER("aubrac")</f><v>Aubrac</v></c>',
  'rich text':
    '<c r="B2" t="inlineStr"><is><r><t>Au</t></r><r><rPr><b/></rPr><t>brac</t></r></is></c>',
})) {
  test(`a ${description} cell gives its displayed text`, async () => {
    assert.equal((await parseClubCell(cellXml)).clientRows[0].clubName, 'Aubrac');
  });
}

test('a failed formula is listed', async () => {
  const { rowErrors } = await parseClubCell('<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>');
  assert.match(rowErrors[0].message, /formula in this cell failed/);
});

const extraRowsXml = Array.from({ length: 30_000 }, (_, index) => index + 5)
  .map((rowNumber) => `<row r="${rowNumber}"><c r="B${rowNumber}"><v>1</v></c></row>`)
  .join('');
// The last row has no valid reference, so parsing the whole sheet would throw.
const oversizedWorkbook = replaceXml(
  workbook,
  'xl/worksheets/sheet2.xml',
  '</sheetData>',
  `${extraRowsXml}<row><c t="s"><v>999</v></c></row>$&`,
);

test('a sheet past the row limit does not prevent importing another sheet', async () => {
  assert.equal((await readClients(oversizedWorkbook, { sheetName: 'Staff' })).length, 1);
});

for (const [description, content, expectedMessage] of [
  ['a header without rows', 'Nom;Poste\n', /no clients below/],
  ['random bytes', createHash('shake256', { outputLength: 100_000 }).digest(), /not a CSV or XLSX/],
  ['a PDF', '%PDF-1.7\n1 0 obj\n', /not a CSV or XLSX/],
  [
    'another kind of ZIP archive',
    zipSync({ 'content.xml': new Uint8Array(1) }),
    /not a CSV or XLSX/,
  ],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /old XLS file/],
  ['a truncated workbook', workbook.subarray(0, -100), /damaged or cut off/],
  ['a truncated CSV file', ROSTER.slice(0, -12), /cut off in row 4/],
  ['an unclosed quote', ROSTER.replace('Issa', '"Issa'), /Row 3 has a quotation mark/],
  ['20,001 rows', `Name\n${'Keita\n'.repeat(20_001)}`, /more than 20,000 rows/],
  ['an oversized sheet', oversizedWorkbook, /more than 20,000 rows/],
  ['501 columns', `Name${',x'.repeat(500)}\nKeita\n`, /more than 500 columns/],
  [
    'a workbook that unpacks to 101 MB',
    zipSync({ [SHEET_PATH]: new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
    /100 MB/,
  ],
]) {
  test(`the refusal of ${description} names the cause`, async () => {
    const error = await parseFile(content).catch((rejection) => rejection);
    assert.match(error.extensions.fieldErrors[0].message, expectedMessage);
  });
}
