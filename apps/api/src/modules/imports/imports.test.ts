import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MAX_IMPORT_BYTES } from '@openside/domain';
import { sql } from 'drizzle-orm';

import { postImport } from '../../../test/import-files';
import { setUpTestServer } from '../../../test/test-server';

const ROSTER = `Equipe;Nom;Poste;Type poste;Date de naissance;Taille (en cm);Poids (en kg)
Stade Valmontois;Léo BARRÈRE;Mêlée;Demi;23/11/1998;174;82
Aubrac;Pieter VAN DER BERG;2ème ligne;2ème ligne;04/03/2001;199;118
`;
const CONTRACT_FILE = 'Name,Club,Contract end\nLéo Barrère,Aubrac,2027\n';

const server = await setUpTestServer();
let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

function importFile(content, fields?) {
  return postImport(server, admin, content, fields);
}

test('a French roster imports without a manual mapping', async () => {
  await importFile(ROSTER);
  const client = (await admin.getItems('/clients')).find(({ firstName }) => firstName === 'Léo');
  const club = (await admin.getItems('/clubs')).find(({ name }) => name === 'Stade Valmontois');
  assert.deepEqual(client, {
    ...client,
    lastName: 'BARRÈRE',
    birthDate: '1998-11-23',
    positions: ['SCRUM_HALF'],
    heightCm: 174,
    weightKg: 82,
    currentClubId: club.id,
    ownerAgentId: admin.agent.id,
  });
});

test('an import posts no feed item', async () => {
  const { body } = await importFile(ROSTER);
  assert.deepEqual([body.createdCount, await admin.getItems('/feed')], [2, []]);
});

test('a dry run previews the clients and saves nothing', async () => {
  const { body } = await importFile(ROSTER, { dryRun: true });
  assert.deepEqual(
    body.preview.map(({ lastName }) => lastName),
    ['BARRÈRE', 'VAN DER BERG'],
  );
  assert.deepEqual([await admin.getItems('/clients'), await admin.getItems('/clubs')], [[], []]);
});

test('two concurrent imports of one file create each client once', async () => {
  const responses = await Promise.all([importFile(ROSTER), importFile(ROSTER)]);
  assert.deepEqual(responses.map(({ body }) => body.duplicateCount).sort(), [0, 2]);
  assert.equal((await admin.getItems('/clients')).length, 2);
});

test('a row is a duplicate only when both its name key and its birth date match', async () => {
  await admin.createClient({ birthDate: '1998-11-23', archived: true });
  const { body } = await importFile(
    'Name;DOB\nBARRERE Leo;1998-11-23\nLéo Barrère;2004-01-02\nbarrère, léo;2004-01-02\n',
  );
  assert.deepEqual(
    body.duplicates.map(({ rowNumber, originalRowNumber }) => [rowNumber, originalRowNumber]),
    [
      [2, null],
      [4, 3],
    ],
  );
});

test('a club name matches the stored club in any spelling', async () => {
  await admin.createClub({ name: 'stade-valmontois' });
  const { body } = await importFile(ROSTER);
  assert.deepEqual(body.newClubs, [{ name: 'Aubrac', country: 'FR' }]);
  assert.equal(body.preview[0].clubName, 'stade-valmontois');
});

test('a contract without a start uses the chosen date', async () => {
  await importFile(CONTRACT_FILE, { defaultContractStartDate: '2024-07-01' });
  const [{ startDate, guaranteedEndDate }] = await admin.getItems('/contracts');
  assert.deepEqual([startDate, guaranteedEndDate], ['2024-07-01', '2027-06-30']);
});

for (const [choice, content] of Object.entries({
  columnMapping: 'Licence,Quoi\n1042,Léo Barrère\n',
  dateOrder: 'Name,DOB\nLéo Barrère,04/03/2001\n',
  defaultClubCountry: 'Name,Club\nLéo Barrère,Northwick\n',
  defaultContractStartDate: CONTRACT_FILE.replace('Aubrac', 'Stade Valmontois'),
})) {
  test(`a missing ${choice} is listed by a dry run and refused by a real run`, async () => {
    await admin.createClub();
    const dryRun = await importFile(content, { defaultClubCountry: '', dryRun: true });
    const realRun = await importFile(content, { defaultClubCountry: '' });
    assert.deepEqual(dryRun.body.missingChoices, [choice]);
    assert.deepEqual([realRun.status, realRun.body.fieldErrors[0].path], [400, choice]);
  });
}

test('a file larger than the preview is imported completely', async () => {
  const names = Array.from({ length: 1_001 }, (_, index) => `Léo Barrère${index}`);
  const { body } = await importFile(['Name', ...names].join('\n'));
  const { records } = (await admin.get('/sync')).body;
  assert.deepEqual([body.preview.length, records.clients.length], [1_000, 1_001]);
});

test('a failed insert rolls back the whole import', async (context) => {
  const { reader } = server.database;
  await reader.execute(sql`ALTER TABLE contracts ADD CONSTRAINT reject_all CHECK (false)`);
  context.after(() => reader.execute(sql`ALTER TABLE contracts DROP CONSTRAINT reject_all`));
  const { status } = await importFile(CONTRACT_FILE, { defaultContractStartDate: '2024-07-01' });
  assert.equal(status, 500);
  assert.deepEqual([await admin.getItems('/clients'), await admin.getItems('/clubs')], [[], []]);
});

test('an agent who is not an admin cannot import', async () => {
  assert.equal((await postImport(server, await server.createAgent(), ROSTER)).status, 403);
});

test('an empty file is UNREADABLE_FILE with its cause', async () => {
  const { body } = await importFile('');
  assert.equal(body.code, 'UNREADABLE_FILE');
  assert.deepEqual(body.fieldErrors, [{ path: 'file', message: 'This file is empty.' }]);
});

test('a file over 10 MB is 413 with its cause', async () => {
  const { status, body } = await importFile(Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'));
  assert.equal(status, 413);
  assert.match(body.fieldErrors[0].message, /larger than 10 MB/);
});

for (const columnMapping of [
  '{',
  '["salary"]',
  '["fullName","fullName"]',
  '[null,null,null,"fullName"]',
]) {
  test(`the columnMapping ${columnMapping} is refused`, async () => {
    const { status, body } = await importFile(CONTRACT_FILE, { columnMapping, dryRun: true });
    assert.equal(status, 400);
    assert.match(body.fieldErrors[0].path, /^columnMapping/);
  });
}

test('a JSON body is 415', async () => {
  assert.equal((await admin.post('/imports', { sport: 'rugby' })).status, 415);
});

test('a multipart body that ends inside the file is 400', async () => {
  const response = await fetch(`${server.baseUrl}/imports`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${admin.sessionToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
    body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName\nLéo',
  });
  assert.equal(response.status, 400);
});
