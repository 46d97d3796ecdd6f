import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  openClient,
  pickDate,
  pressButton,
  pressTab,
  waitForTextRemoval,
} from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const CONFLICT_TEXT = 'Updated by someone else – reloaded';

const api = setUpTestApi();
let admin, client, network;
beforeEach(async () => {
  admin = await api.createAdmin();
  client = await admin.createClient();
  ({ network } = await launchApp(api, admin));
});
afterEach(() => jest.useRealTimers());

async function waitForSavedClients() {
  await screen.findByText('Client saved');
  return admin.getItems('/clients');
}

describe('an editor with typed changes', () => {
  beforeEach(async () => {
    await openClient('Léo Barrère');
    await pressButton('Edit client');
    await enterText('Last name', 'Barrère-Diallo');
  });

  function changeFirstNameElsewhere() {
    return admin.put(`/clients/${client.id}`, { ...client, firstName: 'Léon' });
  }

  /** The change reaches the device, and the screen under the editor, before this resolves. */
  async function syncChangeFromElsewhere() {
    await changeFirstNameElsewhere();
    await screen.findAllByText('Léon Barrère', { includeHiddenElements: true });
  }

  async function saveWithConflict() {
    await syncChangeFromElsewhere();
    await pressButton('Save');
    await screen.findByText(CONFLICT_TEXT);
  }

  test('is not changed by an incoming sync', async () => {
    await syncChangeFromElsewhere();

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Léo');
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Barrère-Diallo');
  });

  test('reloads when its save conflicts', async () => {
    await saveWithConflict();

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Léon');
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Barrère');
  });

  test('puts the typed values back and keeps the other change', async () => {
    await saveWithConflict();

    await pressButton('Put my changes back');
    await pressButton('Save');

    expect(await waitForSavedClients()).toMatchObject([
      { firstName: 'Léon', lastName: 'Barrère-Diallo' },
    ]);
  });

  test('asks before leaving after a conflict', async () => {
    await saveWithConflict();
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('asks before leaving after the values were put back', async () => {
    await saveWithConflict();
    await pressButton('Put my changes back');
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps them when the record cannot be reloaded after a conflict', async () => {
    const rateLimit = { status: 429, contentType: 'application/problem+json', body: '{}' };
    network.chooseFault = ({ method }) => (method === 'GET' ? rateLimit : undefined);
    await changeFirstNameElsewhere();

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Barrère-Diallo');
  });

  test('keeps them while the connection is down, and saves afterwards', async () => {
    network.setOnline(false);
    await screen.findByText('Saving needs a connection. What you entered stays here.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    network.setOnline(true);
    await waitForTextRemoval('Offline');
    await pressButton('Save');

    expect(await waitForSavedClients()).toMatchObject([{ lastName: 'Barrère-Diallo' }]);
  });

  test('offers Retry when the server has not answered after 15 seconds', async () => {
    const requestArrival = new Promise((resolve) => {
      network.chooseFault = ({ method }) => {
        if (method !== 'PUT') return undefined;
        resolve();
        return 'hold_response';
      };
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await requestArrival;
    jest.advanceTimersByTime(15_000);
    jest.useRealTimers();

    expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('reports no conflict when it repeats a save whose response was lost', async () => {
    network.injectFault('PUT /clients', 'drop_response');
    await pressButton('Save');

    await pressButton('Retry');

    expect(await waitForSavedClients()).toMatchObject([{ lastName: 'Barrère-Diallo' }]);
  });
});

describe('a create whose first response was lost', () => {
  beforeEach(async () => {
    await pressTab('Clients');
    await pressButton('New client');
    await enterText('Last name', 'Keita');
    network.injectFault('POST /clients', 'drop_response');
    await pressButton('Save');
    await screen.findByText('Cannot reach the server. Check your connection.');
  });

  async function waitForSavedNames() {
    return (await waitForSavedClients()).map(({ lastName }) => lastName).sort();
  }

  test('stores one record on Retry', async () => {
    await pressButton('Retry');
    expect(await waitForSavedNames()).toEqual(['Barrère', 'Keita']);
  });

  test('stores the values that were changed before the second attempt', async () => {
    await enterText('Last name', 'Keïta');
    await pressButton('Save');
    expect(await waitForSavedNames()).toEqual(['Barrère', 'Keïta']);
  });
});

test('putting back an option’s deadline keeps the decision that a colleague made', async () => {
  const { options } = await admin.createContract({
    clientId: client.id,
    options: [{ kind: 'buyout', party: 'club', decisionDeadline: '2025-05-01' }],
  });
  await openClient('Léo Barrère', 'Contracts');
  await pressButton('Edit contract');
  await pickDate('Decision deadline', '2025-05-15');
  await admin.put(`/options/${options[0].id}`, { ...options[0], decision: 'declined' });
  await pressButton('Save');

  await pressButton('Put my changes back');
  await pressButton('Save');

  await pressButton('Leave as is');
  expect(await admin.getItems('/options')).toMatchObject([
    { decisionDeadline: '2025-05-15', decision: 'declined' },
  ]);
});

test('an editor whose record was deleted elsewhere says so and keeps the typed text', async () => {
  const permit = await admin.createPermit({ clientId: client.id });
  await openClient('Léo Barrère', 'Eligibility');
  await pressButton(/Work permit/);
  await enterText('Number', 'WP-2000');

  await admin.delete(`/permits/${permit.id}`);

  expect(await screen.findByText('This has been deleted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('WP-2000');
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
