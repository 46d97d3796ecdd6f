import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import * as todoHooks from '@/hooks/todos/use-todos';
import {
  enterText,
  openClient,
  pressButton,
  pressTab,
  waitForTextRemoval,
} from '@/test/interactions';
import { createDevice, launchApp, relaunchApp, renderApp, waitForToday } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let admin;
beforeEach(async () => {
  admin = await api.createAdmin();
});
afterEach(() => jest.restoreAllMocks());

async function launchAndDisconnect() {
  const device = await launchApp(api, admin);
  device.network.setOnline(false);
  await screen.findByText('Offline');
  return device;
}

async function saveNewTodo(text) {
  await pressButton('Add to-do');
  await enterText('To-do', text);
  await pressButton('Save');
}

describe('a cold start with no network', () => {
  let device;

  beforeEach(async () => {
    const { id: competitionId } = await admin.createCompetition();
    const { id: clubId } = await admin.createClub({ competitionId });
    const buyingClub = await admin.createClub({ name: 'US Montclair', competitionId });
    const player = { positions: ['HOOKER'], jiffStatus: 'yes', currentClubId: clubId };
    const { id: clientId } = await admin.createClient(player);
    await admin.createClient({ firstName: 'Issa', lastName: 'Keita' });
    await admin.createContract({ clientId, clubId });
    await admin.createNote({ clientId });
    await admin.createOpportunity({ clubId: buyingClub.id });
    device = await launchAndDisconnect();
    screen.unmount();
    await device.notifications.clearNotifications();

    renderApp(device);
    await waitForToday();
  });

  test('shows a record that was never opened', async () => {
    await openClient('Léo Barrère', 'Notes');
    expect(await screen.findByText('Called the coach')).toBeOnTheScreen();
  });

  test('searches clients', async () => {
    await pressTab('Clients');
    await enterText('Search by name', 'keita');
    await screen.findByText('1 of 2 clients');
    expect(screen.getByRole('button', { name: 'Issa Keita' })).toBeOnTheScreen();
  });

  test('filters clients', async () => {
    await pressTab('Clients');
    await pressButton('Filters');
    await pressButton('JIFF yes');
    await screen.findByText('1 of 2 clients');
    expect(screen.getByRole('button', { name: 'Léo Barrère' })).toBeOnTheScreen();
  });

  test('suggests players', async () => {
    await pressTab('Market');
    await pressButton(/US Montclair/);
    expect(await screen.findByRole('button', { name: 'Put forward Léo Barrère' })).toBeDisabled();
  });

  test('schedules reminders', async () => {
    await waitFor(() =>
      expect(device.notifications.getPendingNotifications()).toMatchObject([
        { triggerTime: new Date('2025-05-31T09:00').getTime() },
      ]),
    );
  });
});

describe('the Offline banner', () => {
  test('shows the pending count and the time of the last sync after a restart', async () => {
    const device = await launchAndDisconnect();
    await saveNewTodo('Book the train');
    await screen.findByText('Pending');
    device.clock.setTime('2025-03-02T08:00');

    relaunchApp(device);

    expect(
      await screen.findByText('1 edit pending · Last sync: Yesterday, 11:00'),
    ).toBeOnTheScreen();
  });

  test('appears when a proxy answers a pull to refresh with 502', async () => {
    const { network } = await launchApp(api, admin);
    network.chooseFault = () => ({ status: 502, contentType: 'text/html', body: 'Bad Gateway' });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('disappears when the API is back, with no connectivity event', async () => {
    const device = await launchApp(api, admin);
    device.network.chooseFault = () => 'drop_request';
    relaunchApp(device);
    await screen.findByText('Offline');

    device.network.chooseFault = () => undefined;

    await waitForTextRemoval('Offline');
  });
});

test('a to-do added offline is pending until the connection returns', async () => {
  const { network } = await launchAndDisconnect();
  await saveNewTodo('Book the train');
  await screen.findByText('Pending');

  network.setOnline(true);

  await waitForTextRemoval('Pending');
  expect(screen.getByRole('checkbox', { name: 'Book the train' })).toBeOnTheScreen();
  expect(await admin.getItems('/todos')).toMatchObject([{ text: 'Book the train' }]);
});

test('a control that needs the server is disabled offline, and says why', async () => {
  await admin.createClient();
  await launchAndDisconnect();
  await pressTab('Clients');

  await pressButton('New client');

  expect(await screen.findByText('You are offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New client' })).toBeDisabled();
});

test('a first launch with no network says that it needs a connection', async () => {
  const device = await createDevice(api, admin);
  device.network.setOnline(false);

  renderApp(device);

  expect(await screen.findByText('The records could not be loaded')).toBeOnTheScreen();
});

test('a 401 signs the agent out', async () => {
  const { appState } = await launchApp(api, admin);
  appState.setState('background');
  await admin.post('/auth/logout');

  appState.setState('active');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a full storage', () => {
  test('refuses an edit and keeps its text in the form', async () => {
    const { keyValueStorage } = await launchAndDisconnect();
    keyValueStorage.isFull = true;

    await saveNewTodo('Book the train');

    expect(await screen.findByText(/^Not saved: this device’s storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('To-do')).toHaveDisplayValue('Book the train');
  });

  test('is reported until the cache is written again', async () => {
    const { keyValueStorage, appState } = await launchApp(api, admin);
    keyValueStorage.isFull = true;
    await admin.createClient();
    await screen.findByText('Storage is full');

    appState.setState('background');
    keyValueStorage.isFull = false;
    appState.setState('active');

    await waitForTextRemoval('Storage is full');
  });
});

test('after a render error, "Try again" restores the app with its pending edits', async () => {
  await launchAndDisconnect();
  await pressButton('Add to-do');
  await enterText('To-do', 'Book the train');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingHook = jest.spyOn(todoHooks, 'useTodos').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await pressButton('Save');
  await screen.findByText('Something went wrong');
  failingHook.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox', { name: 'Book the train' })).toBeOnTheScreen();
});
