import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseFile } from '../../../../test/parse-file';

function getNames({ clientRows }) {
  return clientRows.map(({ firstName, lastName }) => [firstName, lastName]);
}

test('a name that does not show its order starts with the first name and is reported', async () => {
  const { ambiguousName, requiredChoices } = await parseFile('Name\nIssa Keita\n');
  assert.deepEqual(ambiguousName, { fullName: 'Issa Keita', lastName: 'Keita' });
  assert.deepEqual(requiredChoices, []);
});

test('names that show their order are not reported', async () => {
  assert.equal((await parseFile('Name\nKEITA Issa\nPons, Marc\nZezinho\n')).ambiguousName, null);
});

test('nameOrder applies only to the names that do not show their order', async () => {
  const result = await parseFile('Name\nKEITA ISSA\nPons Marc\nTom HARLOW\n', {
    nameOrder: 'last_first',
  });
  assert.deepEqual(getNames(result), [
    ['ISSA', 'KEITA'],
    ['Marc', 'Pons'],
    ['Tom', 'HARLOW'],
  ]);
});

for (const row of ['#N/A,Keita', '-,Keita', '?,Keita', 'Keita,-']) {
  test(`the first and last name ${row} give only a last name`, async () => {
    assert.deepEqual(getNames(await parseFile(`First name,Last name\n${row}\n`)), [['', 'Keita']]);
  });
}

test('a failed formula in a first name is listed', async () => {
  const { rowErrors } = await parseFile('First name,Last name\n#N/A,Keita\n');
  assert.match(rowErrors[0].message, /First name left empty/);
});

for (const [description, rows, expectedRowNumbers] of [
  ['an unquoted comma', 'Keita, Issa,Aubrac,', [2]],
  ['an unquoted comma in every row', 'Keita, Issa,Aubrac,\nPons, Marc,Aubrac,', [2, 3]],
  ['a trailing delimiter in every row', 'Keita,Aubrac,,\nPons,Aubrac,Captain,', []],
  [
    'trailing delimiters and an unquoted comma',
    'Keita,Aubrac,,\nPons,Aubrac,,\nHarlow,Tom,Aubrac,,',
    [4],
  ],
]) {
  test(`only shifted rows are skipped in a file with ${description}`, async () => {
    const { clientRows, rowErrors } = await parseFile(`Name,Club,Notes\n${rows}\n`);
    assert.deepEqual(
      rowErrors.map(({ rowNumber }) => rowNumber),
      expectedRowNumbers,
    );
    assert.ok(clientRows.every(({ clubName }) => clubName === 'Aubrac'));
  });
}

test('a section heading is skipped and listed', async () => {
  const result = await parseFile('Name,Club\nAVANTS,\nIssa Keita,Aubrac\n');
  assert.deepEqual(getNames(result), [['Issa', 'Keita']]);
  assert.equal(result.rowErrors[0].message, 'A heading, not a client. Row skipped.');
});

for (const [description, content] of Object.entries({
  'a client with only a name': 'Name,Club\nIssa Keita,Aubrac\nMarc Pons,\n',
  'a row truncated inside its name': 'Name,Club\nIssa Keita,Aubrac\nMarc Po',
  'a dated footer below a single column': 'Name\nIssa Keita\nUpdated 1 March 2025\n',
})) {
  test(`${description} is imported and listed`, async () => {
    const { clientRows, rowErrors } = await parseFile(content);
    assert.deepEqual([clientRows.length, rowErrors.map(({ rowNumber }) => rowNumber)], [2, [3]]);
  });
}
