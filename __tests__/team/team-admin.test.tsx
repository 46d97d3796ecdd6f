import { screen, waitFor } from '@testing-library/react-native';

import { CACHE_KEY_PREFIX } from '@/constants/storage-keys';
import {
  enterText,
  pickItem,
  pressButton,
  pressControl,
  pressTab,
  waitForTextRemoval,
} from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
const invitedEmail = 'nina@atlas.example';
let admin;
beforeEach(async () => {
  admin = await api.createAdmin();
});

async function openTeamAdmin() {
  await launchApp(api, admin);
  await pressButton('Settings');
  await pressButton('Team Admin');
}

async function submitInvite(email) {
  await pressButton('Invite');
  await enterText('E-mail', email);
  await pressButton('Send invitation');
}

function getCacheKeys(device) {
  return [...device.keyValueStorage.values.keys()].filter((key) =>
    key.startsWith(CACHE_KEY_PREFIX),
  );
}

describe('agents', () => {
  test('a new invite is listed with its status', async () => {
    await openTeamAdmin();

    await submitInvite(' Nina@Atlas.example');

    expect(await screen.findByRole('button', { name: invitedEmail })).toHaveTextContent(/Invited/);
  });

  test('an SMTP failure is shown to the admin', async () => {
    await api.rejectMails();
    await openTeamAdmin();

    await submitInvite(invitedEmail);

    expect(await screen.findByText(/^The e-mail could not be sent/)).toBeVisible();
  });

  test('resending an invite mails a second link', async () => {
    await admin.post('/invites', { email: invitedEmail });
    await openTeamAdmin();

    await pressButton(invitedEmail);
    await pressButton('Resend invitation');
    await screen.findByText(`New invitation sent to ${invitedEmail}`);

    expect(await api.getMails()).toHaveLength(2);
  });

  test('a revoked invite leaves the list', async () => {
    await admin.post('/invites', { email: invitedEmail });
    await openTeamAdmin();

    await pressButton(invitedEmail);
    await pressButton('Revoke invitation');
    await pressButton('Revoke');
    await screen.findByRole('heading', { name: 'Team Admin' });

    expect(screen.queryByText(invitedEmail)).not.toBeOnTheScreen();
  });

  test('an admin gives a colleague admin rights', async () => {
    await api.createAgent();
    await openTeamAdmin();

    await pressButton('Paul Roche');
    await pressButton('Give admin rights');
    await pressButton('Give rights');

    expect(await screen.findByText('Remove admin rights')).toBeVisible();
  });

  test('the last admin is told why the rights stay', async () => {
    await openTeamAdmin();

    await pressButton('Claire Vidal');
    await pressButton('Remove admin rights');
    await pressButton('Remove rights');

    expect(await screen.findByText('The agency needs at least one active admin.')).toBeVisible();
  });

  test('an admin who is demoted elsewhere loses the open Team Admin', async () => {
    const otherAdmin = await api.createAdmin({ name: 'Inès Morel' });
    await openTeamAdmin();

    await otherAdmin.put(`/agents/${admin.agent.id}`, { ...admin.agent, isAdmin: false });

    expect(await screen.findByText('For admins only')).toBeVisible();
  });

  test('deactivation gives the clients to the chosen successor', async () => {
    const successor = await api.createAgent({ name: 'Inès Morel' });
    await (await api.createAgent()).createClient();
    await openTeamAdmin();

    await pressButton('Paul Roche');
    await pickItem('Successor', 'Inès Morel');
    await pressButton('Deactivate agent');
    await pressButton('Deactivate');
    await screen.findByText('Deactivated');

    expect(await admin.getItems('/clients')).toMatchObject([{ ownerAgentId: successor.agent.id }]);
  });

  test('a deactivated agent can be reactivated', async () => {
    const { agent } = await api.createAgent();
    await admin.post(`/agents/${agent.id}/deactivate`);
    await openTeamAdmin();

    await pressButton('Paul Roche');
    await pressButton('Reactivate');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  test('the device of a deactivated agent signs out, erases its replica and cancels its reminders', async () => {
    const colleague = await api.createAgent();
    await admin.createContract({ clientId: (await colleague.createClient()).id });
    const device = await launchApp(api, colleague);
    await waitFor(() => expect(getCacheKeys(device)).not.toEqual([]));
    await waitFor(() => expect(device.notifications.getPendingNotifications()).toHaveLength(1));

    await admin.post(`/agents/${colleague.agent.id}/deactivate`);

    expect(await screen.findByText('You were signed out')).toBeVisible();
    await waitFor(() => expect(getCacheKeys(device)).toEqual([]));
    await waitFor(() => expect(device.notifications.getPendingNotifications()).toEqual([]));
    expect(device.secureStorage.values.size).toBe(0);
  });
});

describe('clubs and competitions', () => {
  test('a competition is added with its level', async () => {
    await openTeamAdmin();

    await pressButton('Add a competition');
    await enterText('Name', 'Nationale');
    await pickItem('Country', 'France');
    await pressControl('radio', '3');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Nationale' })).toHaveTextContent(/Level 3/);
  });

  test('a new club has its contact and the country of its competition', async () => {
    await admin.createCompetition({ country: 'GB-WLS' });
    await openTeamAdmin();

    await pressButton('Clubs and contacts');
    await pressButton('Add a club');
    await enterText('Name', 'Aberlyn RFC');
    await pickItem('Competition', 'Élite');
    await enterText('Contact name', 'Owen Rees');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Aberlyn RFC' });

    expect(await admin.getItems('/clubs')).toMatchObject([
      { country: 'GB-WLS', contactName: 'Owen Rees' },
    ]);
  });

  test('club search ignores accents and covers the contact', async () => {
    await admin.createClub();
    await admin.createClub({ name: 'US Montclair', contactName: 'Hélène Roux' });
    await openTeamAdmin();
    await pressButton('Clubs and contacts');
    await screen.findByText('Stade Valmontois');

    await enterText('Search clubs', 'helene');

    await waitForTextRemoval('Stade Valmontois');
    expect(screen.getByText('US Montclair')).toBeOnTheScreen();
  });

  test('a duplicate club name gives a warning', async () => {
    await admin.createClub();
    await openTeamAdmin();

    await pressButton('Clubs and contacts');
    await pressButton('New club');
    await enterText('Name', 'stade valmontois');

    expect(await screen.findByText('A club with this name already exists')).toBeVisible();
  });

  test('a club in use cannot be deleted', async () => {
    await admin.createContract();
    await openTeamAdmin();

    await pressButton('Clubs and contacts');
    await pressButton('Stade Valmontois');
    await pressButton('Delete');
    await pressButton('Delete club');

    expect(await screen.findByText(/still in use/)).toBeVisible();
  });

  test('a competition added from a picker starts with the searched name', async () => {
    await openTeamAdmin();
    await pressButton('Clubs and contacts');
    await pressButton('Add a club');
    await pressButton('Competition');
    await enterText('Search', 'Nationale');

    await pressButton('Add a competition');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Nationale');
  });

  test('a club that an admin adds from a picker has the searched name and becomes its value', async () => {
    await launchApp(api, admin);
    await pressTab('Clients');
    await pressButton('New client');

    await pressButton('Current club');
    await enterText('Search', 'US Montclair');
    await pressButton('Add a club');
    await pickItem('Country', 'France');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Current club', value: { text: 'US Montclair' } }),
    ).toBeVisible();
  });
});
