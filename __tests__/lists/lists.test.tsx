import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pickItem, pressButton, pressControl, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let agent;
let clientIds;
let list;
beforeEach(async () => {
  agent = await api.createAdmin();
  const clients = await Promise.all(
    ['Abadie', 'Bru'].map((lastName) => agent.createClient({ lastName, heightCm: 183 })),
  );
  clientIds = clients.map(({ id }) => id);
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  list = await agent.createList({ name: 'Hookers', clubId, opportunityId, clientIds });
});

async function openList() {
  const device = await launchApp(api, agent);
  await pressTab('Lists');
  await pressButton('Hookers');
  return device;
}

async function openAddToListSheet(names) {
  await launchApp(api, agent);
  await pressTab('Clients');
  await pressButton('Select');
  for (const name of names) await pressControl('checkbox', name);
  await pressButton('Add to list');
}

async function getStoredClientIds() {
  return (await agent.getItems(`/lists/${list.id}/entries`)).map(({ clientId }) => clientId);
}

function findHandle(name) {
  return screen.findByRole('adjustable', { name: `Reorder ${name}` });
}

async function movePlayerUp(name) {
  fireEvent(await findHandle(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

test('dropping a dragged row saves the order', async () => {
  await openList();
  fireEvent(await findHandle('Léo Abadie'), 'reorder', { from: 0, to: 1 });

  await waitFor(async () => expect(await getStoredClientIds()).toEqual([...clientIds].reverse()));
});

test('a hold on the handle starts a drag, and a tap does not', async () => {
  const device = await launchApp(api, agent);
  const playHaptic = jest.spyOn(device, 'playLightHaptic');
  await pressTab('Lists');
  await pressButton('Hookers');
  const handle = await findHandle('Léo Abadie');
  playHaptic.mockClear();

  fireEvent(handle, 'pressIn');
  fireEvent.press(handle);
  expect(playHaptic).not.toHaveBeenCalled();

  fireEvent(handle, 'longPress');
  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('the accessibility action moves a player up and saves the order', async () => {
  await openList();
  await movePlayerUp('Léo Bru');

  await waitFor(async () => expect(await getStoredClientIds()).toEqual([...clientIds].reverse()));
  expect(await findHandle('Léo Bru')).toHaveAccessibilityValue({ text: '1 of 2' });
});

test('a move that fails to save is undone, with a Retry toast', async () => {
  const { network } = await openList();
  network.chooseFault = ({ method }) => (method === 'PUT' ? 'drop_request' : undefined);

  await movePlayerUp('Léo Bru');

  await screen.findByText('Retry');
  await waitFor(() =>
    expect(screen.getByLabelText('Reorder Léo Bru')).toHaveAccessibilityValue({ text: '2 of 2' }),
  );
});

test('Undo restores a removed player at his index', async () => {
  await openList();
  await pressButton('Léo Abadie');
  await pressButton('Remove from list');
  await screen.findByText('Léo Abadie removed');
  expect(await getStoredClientIds()).toEqual([clientIds[1]]);

  await pressButton('Undo');

  await waitFor(async () => expect(await getStoredClientIds()).toEqual(clientIds));
});

test('a player added on List Detail goes last', async () => {
  await agent.createClient({ lastName: 'Cros' });
  await openList();

  await pressButton('Add players');
  await pressControl('checkbox', 'Léo Cros');
  await pressButton('Add 1 player');

  expect(await findHandle('Léo Cros')).toHaveAccessibilityValue({ text: '3 of 3' });
});

test('adding a selection to a linked list names those already put forward in one toast', async () => {
  const submittedPlayer = await agent.createClient({ lastName: 'Cros' });
  await agent.createSubmission({ opportunityId: list.opportunityId, clientId: submittedPlayer.id });
  await agent.createClient({ lastName: 'Dax' });
  await openAddToListSheet(['Léo Bru', 'Léo Cros', 'Léo Dax']);

  await pressControl('radio', 'Hookers');

  expect(
    await screen.findByText('2 players added. Already put forward: Léo Cros.'),
  ).toBeOnTheScreen();
  expect(await getStoredClientIds()).toHaveLength(4);
});

test('leaving the new list unsaved returns to the sheet with the selection', async () => {
  await openAddToListSheet(['Léo Abadie', 'Léo Bru']);
  await pressButton('New list for a club');
  await pressButton('Back');
  expect(await screen.findByText('Add 2 players to a list')).toBeOnTheScreen();
});

test('saving the new list ends selection mode', async () => {
  await openAddToListSheet(['Léo Bru']);
  await pressButton('New list for a club');
  await pickItem('Club', 'Stade Valmontois');
  await pressButton('Create list');
  await findHandle('Léo Bru');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('a list offers only the statuses after its own', async () => {
  await openList();
  await pressButton('Mark opened');

  await screen.findByLabelText('Status: Opened');
  expect(screen.getByRole('button', { name: /^Mark / })).toHaveAccessibleName('Mark answered');
});

test('"Share with club" shares the link and marks the draft as sent', async () => {
  const { sharing } = await openList();
  await pressButton('Share with club');

  await waitFor(() =>
    expect(sharing.sharedTexts).toEqual([expect.stringContaining(`${api.baseUrl}/shared/`)]),
  );
  expect(await screen.findByLabelText('Status: Sent')).toBeOnTheScreen();
  expect(screen.getByText('Link active until 31 Mar 2025')).toBeOnTheScreen();
});

test('the feed item of an opening leads to its list', async () => {
  await launchApp(api, agent);
  await agent.put(`/lists/${list.id}`, { ...list, status: 'opened' });

  await pressButton('Hookers');

  expect(await screen.findByLabelText('Status: Opened')).toBeOnTheScreen();
});

test('offline, a list is readable but cannot be reordered or shared', async () => {
  const { network } = await openList();
  const handle = await findHandle('Léo Bru');

  network.setOnline(false);

  await waitFor(() => expect(handle).toBeDisabled());
  expect(screen.getByRole('button', { name: 'Share with club' })).toBeDisabled();
});

test('revoking removes the active link', async () => {
  await agent.post(`/lists/${list.id}/links`);
  await openList();

  await pressButton('Revoke');
  await pressButton('Revoke links');

  await screen.findByText('Links revoked');
  expect(screen.queryByText(/^Link active/)).toBeNull();
});

test('the preview shows the unarchived profiles and records nothing', async () => {
  await agent.delete(`/clients/${clientIds[0]}`);
  await openList();

  await pressButton('Preview');

  expect(await screen.findByText('183 cm')).toBeOnTheScreen();
  expect(screen.queryByText('Léo Abadie')).toBeNull();
  expect(await agent.getItems('/lists')).toEqual([list]);
});

test('a renamed list keeps its players', async () => {
  await openList();
  await pressButton('Edit list');
  await enterText('Name', 'Front row');
  await pressButton('Save');

  expect(await screen.findByText('Front row')).toBeOnTheScreen();
  expect(await getStoredClientIds()).toEqual(clientIds);
});

test('deleting the only list returns to the empty Lists tab', async () => {
  await openList();
  await pressButton('Delete');
  await pressButton('Delete list');
  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});
