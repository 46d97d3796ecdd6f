import { MAX_IMPORT_BYTES } from '@openside/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { buildWorkbook } from '@/apps/api/test/import-files';
import { pickDate, pickItem, pressButton, pressControl } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let admin;
let device;

beforeEach(async () => {
  admin = await api.createAdmin();
  device = await launchApp(api, admin);
  await pressButton('Settings');
  await pressButton('Team Admin');
});

async function chooseFile(content, overrides = {}) {
  device.documentPicker.nextFile = {
    name: 'clients.csv',
    bytes: Buffer.from(content),
    ...overrides,
  };
  await pressButton('Import clients');
  await pressButton('Choose a file');
}

test('an admin imports a file and finds its clients in the list', async () => {
  await chooseFile('Nom;Club;Fin de contrat\nLéo BARRÈRE;Aubrac;2027\nIssa KEITA;Sans club;\n');
  await pressButton('Continue');
  await pickDate('Contract start', '2024-07-01');
  await pressButton('Continue');
  await screen.findByText('30 Jun 2027');

  await pressButton('Import 2 clients');
  await pressButton('View clients');

  expect(await screen.findByText('Aubrac · Until 30 Jun 2027')).toBeOnTheScreen();
});

test('a column that the admin maps is imported', async () => {
  await chooseFile('Licencié;Poste\nLéo BARRÈRE;Talonneur\n');
  await screen.findByText('Choose the column that holds the names');

  await pickItem('Licencié: Not imported', 'Full name');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeEnabled();
});

test('choosing another sheet shows its columns', async () => {
  await chooseFile(
    await buildWorkbook({ Players: [['Name'], ['Keita']], Staff: [['Nom'], ['Pons']] }),
  );
  await pickItem('Sheet', 'Staff');
  expect(await screen.findByRole('button', { name: 'Nom: Full name' })).toBeOnTheScreen();
});

test('ambiguous dates are previewed only after the admin has chosen their order', async () => {
  await chooseFile('Name,DOB\nIssa Keita,03/04/2001\n');
  await pressButton('Continue');
  await screen.findByText('For dates such as 03/04/2001 in “DOB”.');
  await pressButton('Continue');
  await screen.findByText('Choose whether the day or the month comes first in dates');

  await pressControl('radio', 'Month first (12/31)');
  await pressButton('Continue');

  expect(await screen.findByText('4 Mar 2001')).toBeOnTheScreen();
});

test('names that the admin swaps in the preview are saved swapped', async () => {
  await chooseFile('Name\nKeita Issa\n');
  await pressButton('Continue');

  await pressButton('Swap names');
  await screen.findByText('Last name read as “Keita”');
  await pressButton('Import 1 client');

  await screen.findByText('View clients');
  expect(await admin.getItems('/clients')).toMatchObject([
    { firstName: 'Issa', lastName: 'Keita' },
  ]);
});

test('the preview lists an unreadable value with its row and column', async () => {
  await chooseFile('Nom;Taille\nIssa KEITA;grand\n');
  await pressButton('Continue');
  await pressButton('Problems, 1');

  expect(await screen.findByText('Row 2 · Taille')).toBeOnTheScreen();
  expect(screen.getByText('“grand”')).toBeOnTheScreen();
});

test('importing again after a lost response adds no client twice', async () => {
  await chooseFile('Name\nIssa Keita\n');
  await pressButton('Continue');
  await screen.findByText('Import 1 client');
  device.network.chooseFault = ({ url }) => (url === '/imports' ? 'drop_response' : undefined);
  await pressButton('Import 1 client');
  await screen.findByText('Cannot reach the server. Check your connection.');
  device.network.chooseFault = () => undefined;

  await pressButton('Import 1 client');

  expect(await screen.findByRole('button', { name: 'Duplicates, 1' })).toBeOnTheScreen();
  expect(await admin.getItems('/clients')).toHaveLength(1);
});

test('the server’s reason for refusing a file is shown', async () => {
  await chooseFile('');
  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('a file over 10 MB is refused without an upload', async () => {
  await chooseFile('Name\nKeita\n', { sizeBytes: MAX_IMPORT_BYTES + 1 });
  await screen.findByText(/larger than 10 MB/);
  expect(device.network.forwardedRequests).not.toContain('POST /imports');
});

test('leaving an unfinished import asks first and deletes the picked copy', async () => {
  await chooseFile('Name\nIssa Keita\n');
  await screen.findByText('Check the columns');

  await pressButton('Back');
  await pressButton('Leave');

  await waitFor(() => expect(device.documentPicker.deletedCopyCount).toBe(1));
});

test('an export offers a dated workbook in the share sheet', async () => {
  await pressButton('Export to Excel');
  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));

  const [{ fileName, bytes }] = device.sharing.sharedFiles;
  expect(fileName).toBe('openside-2025-03-01.xlsx');
  expect(Buffer.from(bytes).includes('xl/workbook.xml')).toBe(true);
});
