import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ListCell } from '@/components/primitives/list-cell';
import {
  enterText,
  openClient,
  pickItem,
  pressButton,
  pressControl,
  pressTab,
  waitForTextRemoval,
} from '@/test/interactions';
import { launchApp, setWindowSize } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let admin;
let barrere;
let medard;
beforeEach(async () => {
  admin = await api.createAdmin();
  barrere = await admin.createClient();
  medard = await admin.createClient({ firstName: 'Luc', lastName: 'MÉDARD' });
});

async function openClientsTab() {
  await launchApp(api, admin);
  await pressTab('Clients');
  await screen.findByText('2 clients');
}

async function expectOnlyClient(name) {
  await screen.findByText('1 of 2 clients');
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

test('search ignores case and accents', async () => {
  await openClientsTab();
  await enterText('Search by name', 'medard');
  await expectOnlyClient('Luc MÉDARD');
});

test('"No matches" offers to clear the search', async () => {
  await openClientsTab();
  await enterText('Search by name', 'nobody');
  await pressButton('Clear search and filters');
  expect(await screen.findByText('2 clients')).toBeOnTheScreen();
});

test('the eligibility filter matches capped and not pending', async () => {
  await admin.createRecord('/eligibilities', {
    clientId: barrere.id,
    country: 'GB-WLS',
    status: 'capped',
  });
  await admin.createRecord('/eligibilities', {
    clientId: medard.id,
    country: 'GB-WLS',
    status: 'pending',
  });
  await openClientsTab();
  await pressButton('Filters');
  await pickItem('Choose a country', 'Wales');
  await expectOnlyClient('Léo Barrère');
});

test('the 30 June preset excludes a player who has signed his next contract', async () => {
  await admin.createContract({ clientId: barrere.id });
  await admin.createContract({ clientId: medard.id });
  await admin.createContract({
    clientId: medard.id,
    startDate: '2025-07-01',
    guaranteedEndDate: '2027-06-30',
  });
  await openClientsTab();
  await pressButton('Filters');
  await pressButton('30 Jun 2025');
  await expectOnlyClient('Léo Barrère');
});

test('the Ending tile excludes a contract that has already ended', async () => {
  await admin.createContract({ clientId: barrere.id, guaranteedEndDate: '2025-03-01' });
  await admin.createContract({ clientId: medard.id, guaranteedEndDate: '2025-02-28' });
  await openClientsTab();
  await pressButton('Ending, 1');
  await expectOnlyClient('Léo Barrère');
});

test('a late layout event of a row that a search removed is ignored', async () => {
  await openClientsTab();
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).findByType(View).props;
  await enterText('Search by name', 'barrere');
  await waitForTextRemoval('Luc MÉDARD');
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});

test('the Archived filter does not offer Select', async () => {
  await openClientsTab();
  await pressButton('Filters');
  await pressButton('Archived');
  await screen.findByText('0 archived clients');
  expect(screen.queryByRole('button', { name: 'Select' })).not.toBeOnTheScreen();
});

test('the selection survives a change of search', async () => {
  await openClientsTab();
  await pressButton('Select');
  await pressControl('checkbox', 'Léo Barrère');
  await enterText('Search by name', 'medard');
  await waitForTextRemoval('Léo Barrère');
  await pressControl('checkbox', 'Luc MÉDARD');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('narrowing the window keeps the open client and the typed note', async () => {
  setWindowSize('wide');
  await launchApp(api, admin);
  await openClient('Léo Barrère', 'Notes');
  await enterText('New note', 'Half a sentence');

  setWindowSize('phone');

  expect(screen.getByLabelText('New note')).toHaveDisplayValue('Half a sentence');
});
