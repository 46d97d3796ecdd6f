import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import readXlsxFile from 'read-excel-file/universal';

import { postImport } from '../../../test/import-files';
import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

async function downloadWorkbook() {
  const response = await fetch(`${server.baseUrl}/exports/workbook`, {
    headers: { Authorization: `Bearer ${admin.sessionToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the first record of each sheet, by sheet name and header. */
async function readFirstRecords() {
  const sheets = await readXlsxFile(await downloadWorkbook());
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, values] }) => [
      sheet,
      Object.fromEntries(headers.map((header, index) => [header, values?.[index]])),
    ]),
  );
}

/** Returns the clients by last name, with clubs and contract terms in place of ids. */
async function readClientValues() {
  const { clients, clubs, contracts } = (await admin.get('/sync')).body.records;
  return Object.fromEntries(
    clients.map(({ id, updatedAt, ownerAgentId, currentClubId, ...values }) => {
      const { name, country } = clubs.find((club) => club.id === currentClubId) ?? {};
      const { startDate, guaranteedEndDate } =
        contracts.find(({ clientId }) => clientId === id) ?? {};
      return [
        values.lastName,
        { ...values, club: [name, country], term: [startDate, guaranteedEndDate] },
      ];
    }),
  );
}

test('the Clients sheet imports into an empty agency with the same values', async () => {
  const frenchClub = await admin.createClub({ name: 'Racing' });
  const welshClub = await admin.createClub({ name: 'Racing', country: 'GB-WLS' });
  const player = await admin.createClient({
    birthDate: '1998-11-03',
    positions: ['WING', 'FULL_BACK'],
    nationality: ['FR', 'CG'],
    currentClubId: frenchClub.id,
    jiffStatus: 'yes',
    phone: '+33 6 39 98 12 34',
    email: 'leo@atlas.example',
    heightCm: 183,
    weightKg: 92,
    mandateEndDate: '2026-02-01',
  });
  await admin.createContract({ clientId: player.id, clubId: frenchClub.id });
  await admin.createClient({
    firstName: '',
    lastName: 'Zé Luís',
    positions: ['LW'],
    currentClubId: welshClub.id,
    phone: '0639981234',
  });
  await admin.createClient({
    lastName: 'Pons',
    type: 'coach',
    positions: ['Scrum, line-out', 'Pilier'],
    archived: true,
  });
  await admin.createClient({
    firstName: '=1+1',
    lastName: '=SUM(A1)',
    type: 'staff',
    positions: ['=A1', 'GK', 'LOCK'],
  });
  const expectedValues = await readClientValues();
  const workbook = await downloadWorkbook();
  await server.resetState();
  admin = await server.createAdmin();

  const { body } = await postImport(server, admin, workbook);

  assert.deepEqual(body.rowErrors, []);
  assert.deepEqual(await readClientValues(), expectedValues);
});

test('each kind of record has a sheet, with names in place of ids', async () => {
  const { clientId } = await admin.createContract({
    options: [
      {
        kind: 'extension',
        party: 'club',
        decisionDeadline: '2025-05-01',
        extendsTo: '2026-06-30',
        decision: 'exercised',
      },
    ],
    exits: [{ deadline: '2025-04-01', condition: 'Relegation' }],
  });
  await admin.createPermit({ clientId });
  await admin.createSubmission({ clientId });
  await admin.createNote({ clientId });

  const records = await readFirstRecords();

  assert.equal(records.Clients.Owner, 'Claire Vidal');
  assert.deepEqual(records.Contracts['Effective end'], new Date('2026-06-30'));
  assert.equal(records.Options.Client, 'Léo Barrère');
  assert.equal(records.Exits.Condition, 'Relegation');
  assert.equal(records.Permits.Kind, 'Work permit');
  assert.equal(records.Opportunities.Position, 'Hooker');
  assert.equal(records.Submissions.Opportunity, 'Stade Valmontois: Hooker');
  assert.equal(records.Notes.Author, 'Claire Vidal');
});

test('a note with a formula and markup stays text', async () => {
  const { body } = await admin.createNote({ body: '=SUM(A1) <b>&amp;</b>\n🏉 _x0041_' });
  assert.equal((await readFirstRecords()).Notes.Note, body);
});

test('an agent who is not an admin cannot export', async () => {
  assert.equal((await (await server.createAgent()).get('/exports/workbook')).status, 403);
});
