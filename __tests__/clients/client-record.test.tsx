import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  enterText,
  openClient,
  pickDate,
  pickItem,
  pressButton,
  pressControl,
  pressTab,
} from '@/test/interactions';
import { launchApp, setWindowSize } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let admin;
let client;
beforeEach(async () => {
  admin = await api.createAdmin();
  client = await admin.createClient({ phone: '+33 (0)6 39 98 00 01' });
});

async function openRecord(tabLabel?) {
  const device = await launchApp(api, admin);
  await openClient('Léo Barrère', tabLabel);
  return device;
}

async function readStoredClient() {
  return (await admin.get(`/clients/${client.id}`)).body;
}

test('editing one field keeps the others', async () => {
  await openRecord();
  await pressButton('Edit client');
  await pickDate('Date of birth', '1999-12-31');
  await pressButton('Save');
  await screen.findByText('Client saved');
  expect(await readStoredClient()).toEqual({
    ...client,
    birthDate: '1999-12-31',
    updatedAt: expect.any(String),
  });
});

test('a duplicate name warns and can still be saved', async () => {
  await launchApp(api, admin);
  await pressTab('Clients');
  await pressButton('New client');
  await enterText('First name', 'leo');
  await enterText('Last name', 'BARRERE');
  await screen.findByText('Léo Barrère is already a client');
  await pressButton('Save');
  await screen.findByText('Client saved');
  expect(await admin.getItems('/clients')).toHaveLength(2);
});

test('leaving an editor with changes asks first', async () => {
  await openRecord();
  await pressButton('Edit client');
  await enterText('Last name', 'Barrière');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Barrière');
});

test('leaving an untouched editor does not ask', async () => {
  await openRecord('Contracts');
  await pressButton('Add contract');
  await pressButton('Back');
  expect(await screen.findByText('No contracts yet')).toBeOnTheScreen();
});

test('the owner can be changed', async () => {
  const colleague = await api.createAgent({ name: 'Paul Roche' });
  await openRecord();
  await pressButton('More actions');
  await pickItem('Change owner', 'Paul Roche');
  await screen.findByText('Owner changed');
  expect((await readStoredClient()).ownerAgentId).toBe(colleague.agent.id);
});

test('deleting a client archives him after a confirmation', async () => {
  await openRecord();
  await pressButton('More actions');
  await pressButton('Delete client');
  await pressButton('Archive client');
  await screen.findByText('This client is archived');
  expect((await readStoredClient()).archived).toBe(true);
});

test('the Archived filter leads to Restore', async () => {
  await admin.delete(`/clients/${client.id}`);
  await launchApp(api, admin);
  await pressTab('Clients');
  await pressButton('Filters');
  await pressButton('Archived');
  await pressButton('Léo Barrère');
  await pressButton('Restore');
  await screen.findByText('Léo Barrère restored');
  expect((await readStoredClient()).archived).toBe(false);
});

test('Call dials the number without its national prefix', async () => {
  const device = await openRecord();
  await pressButton('Call');
  expect(device.linking.openedUrls).toEqual(['tel:+33639980001']);
});

test('an eligibility can be added', async () => {
  await openRecord('Eligibility');
  await pressButton('Add country');
  await pickItem('Country', 'Scotland');
  await pressControl('radio', 'Capped');
  await pressButton('Save');
  await screen.findByText('Eligibility saved');
  expect(screen.getByRole('button', { name: 'Scotland' })).toHaveTextContent(/Capped/);
});

test('a career entry can be added', async () => {
  await admin.createClub({ name: 'US Montclair' });
  await openRecord('Career');
  await pressButton('Add spell');
  await pickItem('Club', 'US Montclair');
  await pickDate('From', '2021-07-01');
  await enterText('Appearances', '42');
  await pressButton('Save');
  expect(await screen.findByText('1 Jul 2021 – present · 42 appearances')).toBeOnTheScreen();
});

test('a French permit can take the suggested 120 lead days', async () => {
  await admin.createPermit({ clientId: client.id });
  await openRecord('Eligibility');
  await pressButton('Work permit · France');
  await pressButton('Use 120 days');
  await pressButton('Save');
  await screen.findByText('Permit saved');
  expect(await admin.getItems('/permits')).toMatchObject([{ reminderLeadDays: 120 }]);
});

test('a permit can be deleted', async () => {
  await admin.createPermit({ clientId: client.id });
  await openRecord('Eligibility');
  await pressButton('Work permit · France');
  await pressButton('Delete');
  await pressButton('Delete permit');
  await screen.findByText('Permit deleted');
  expect(await admin.getItems('/permits')).toEqual([]);
});

test('its author can edit a note', async () => {
  await admin.createNote({ clientId: client.id });
  await openRecord('Notes');
  await pressButton('Note actions');
  await pressButton('Edit note');
  await enterText('Note', 'Called the president');
  await pressButton('Save');
  await waitFor(async () =>
    expect(await admin.getItems('/notes')).toMatchObject([{ body: 'Called the president' }]),
  );
});

test('an admin is offered to delete, and not to edit, the note of another agent', async () => {
  await (await api.createAgent()).createNote({ clientId: client.id });
  await openRecord('Notes');
  await pressButton('Note actions');
  expect(await screen.findByRole('button', { name: 'Delete note' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit note' })).toBeNull();
});

describe('the new client form', () => {
  beforeEach(async () => {
    await launchApp(api, admin);
    await pressTab('Clients');
    await pressButton('New client');
  });
  afterEach(() => jest.useRealTimers());

  function hasAncestorWithProp(text, propName, expectedValue) {
    let element = screen.getByText(text, { includeHiddenElements: true });
    while (element && element.props[propName] !== expectedValue) element = element.parent;
    return element !== null;
  }

  test('announces a field error', async () => {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await pressButton('Save');

    const [fieldError] = await screen.findAllByRole('alert');
    if (Platform.OS === 'android') expect(fieldError).toHaveProp('aria-live', 'polite');
    else {
      await waitFor(() =>
        expect(announce).toHaveBeenCalledWith(fieldError.props.children, { queue: true }),
      );
    }
  });

  test('leaves its footer under the keyboard in a short window', () => {
    setWindowSize('phoneLandscape');

    expect(hasAncestorWithProp('Save', 'enabled', false)).toBe(true);
    expect(hasAncestorWithProp('Last name', 'bottomOffset', 24)).toBe(true);
  });

  test('is hidden from TalkBack under a sheet', async () => {
    await pressButton('Current club');

    expect(hasAncestorWithProp('Save', 'aria-hidden', true)).toBe(true);
  });

  test('is hidden from TalkBack under a dialog', async () => {
    await enterText('Last name', 'Keita');
    await pressButton('Back');
    await screen.findByText('Discard changes?');

    expect(hasAncestorWithProp('Save', 'aria-hidden', true)).toBe(true);
  });

  /** Opens a sheet and moves it through `indexes` with no animation. Index -1 is off screen. */
  async function moveSheet(indexes) {
    jest.useFakeTimers();
    await pressButton('Current club');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    const { animatedIndex } = screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props;
    for (const index of indexes) animatedIndex.set(index);
    await act(() => jest.advanceTimersByTimeAsync(1_000));
  }

  test('closes a sheet that stays off screen', async () => {
    await moveSheet([0, -1]);

    expect(screen.queryByText('Choose a club')).not.toBeOnTheScreen();
  });

  test('keeps a sheet that is off screen only during a rotation', async () => {
    await moveSheet([0, -1, 0]);

    expect(screen.getByText('Choose a club')).toBeOnTheScreen();
  });

  test('loses its toast when a sheet opens', async () => {
    await enterText('Last name', 'Keita');
    await pressButton('Save');
    await screen.findByText('Client saved');

    await pressButton('More actions');

    expect(
      screen.queryByText('Client saved', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});
