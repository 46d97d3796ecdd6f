import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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
let agent;
let clubId;
beforeEach(async () => {
  agent = await api.createAdmin();
  const competition = await agent.createCompetition({ level: 2 });
  clubId = (await agent.createClub({ name: 'US Belcastel', competitionId: competition.id })).id;
});

async function openMarket() {
  const device = await launchApp(api, agent);
  await pressTab('Market');
  return device;
}

async function openOpportunity() {
  const device = await openMarket();
  await pressButton('US Belcastel');
  return device;
}

function createHooker(overrides = {}) {
  return agent.createClient({ positions: ['HOOKER'], currentClubId: clubId, ...overrides });
}

test('a new opportunity takes the level of its club and opens after saving', async () => {
  await openMarket();
  await pressButton('New opportunity');
  await pickItem('Club', 'US Belcastel');
  await pickItem('Position', 'Hooker');
  await pressButton('Save');

  expect(await screen.findByText('Suggested players')).toBeOnTheScreen();
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
});

test('a Market row shows the request, a passed deadline and both counts', async () => {
  const { id: opportunityId } = await agent.createOpportunity({ clubId, deadline: '2025-02-28' });
  await agent.createSubmission({ opportunityId, status: 'rejected' });
  await agent.createSubmission({ opportunityId, status: 'no_answer' });
  await openMarket();

  expect(await screen.findByRole('button', { name: 'US Belcastel' })).toHaveTextContent(
    /Hooker · Level 2.*28 Feb 2025.*Deadline passed.*2 put forward.*1 answer/,
  );
});

test('"My clients" keeps the opportunities with a submission for an own client', async () => {
  const colleague = await api.createAgent();
  const ownOpportunity = await agent.createOpportunity({ clubId });
  await agent.createSubmission({ opportunityId: ownOpportunity.id });
  await agent.createSubmission({ clientId: (await colleague.createClient()).id });
  await openMarket();
  await screen.findByText('Stade Valmontois');

  await pressButton('My clients');

  await waitForTextRemoval('Stade Valmontois');
  expect(screen.getByText('US Belcastel')).toBeOnTheScreen();
});

test('the search matches club and position in any order', async () => {
  await agent.createOpportunity({ clubId });
  await agent.createOpportunity({ clubId, position: 'LOCK' });
  await openMarket();

  await enterText('Search by club or position', 'lock belcastel');

  await screen.findByRole('tab', { name: 'Open, 1' });
  expect(screen.getByText('Lock · Level 2')).toBeOnTheScreen();
});

test('an opportunity with a submission is edited without a club field', async () => {
  await agent.createSubmission({ opportunityId: (await agent.createOpportunity({ clubId })).id });
  await openOpportunity();

  await pressButton('Edit opportunity');
  await enterText('Requirements', 'Two-year deal');
  expect(screen.queryByRole('button', { name: 'Club' })).toBeNull();
  await pressButton('Save');

  expect(await screen.findByText('Two-year deal')).toBeOnTheScreen();
});

test('a note is stored on the opportunity', async () => {
  const { id: opportunityId } = await agent.createOpportunity({ clubId });
  await openOpportunity();

  await enterText('New note', 'Budget confirmed');
  await pressButton('Post note');

  await waitFor(async () =>
    expect(await agent.getItems('/notes')).toMatchObject([{ opportunityId }]),
  );
});

test('a closed opportunity moves to Closed and offers no players until it is reopened', async () => {
  setWindowSize('wide');
  await agent.createOpportunity({ clubId });
  await openOpportunity();

  await pressButton('More actions');
  await pressButton('Close opportunity');
  await screen.findByRole('tab', { name: 'Closed, 1' });
  expect(screen.queryByText('Build a list')).toBeNull();

  await pressButton('Reopen');
  expect(await screen.findByText('Build a list')).toBeOnTheScreen();
});

test('a suggestion shows its reasons and labels a player of the requesting club', async () => {
  await agent.createOpportunity({ clubId });
  const client = await createHooker({ jiffStatus: 'yes' });
  await agent.createContract({ clientId: client.id, clubId });
  await openOpportunity();

  expect(await screen.findByRole('button', { name: 'Léo Barrère' })).toHaveTextContent(
    /US Belcastel · Level 2.*Until 30 Jun 2025.*JIFF.*Hooker.*Already at this club/,
  );
});

test('a free agent is put forward from his collapsed group', async () => {
  await agent.createOpportunity({ clubId });
  await createHooker({ currentClubId: null });
  await openOpportunity();
  await screen.findByText('Free agents');
  expect(screen.queryByText('Léo Barrère')).toBeNull();

  await pressButton('Free agents');
  await pressButton('Put forward Léo Barrère');

  expect(await screen.findByText('Léo Barrère put forward')).toBeOnTheScreen();
  expect(screen.queryByText('Free agents')).toBeNull();
});

test('putting a player forward twice is refused with a toast', async () => {
  await agent.createSubmission({ opportunityId: (await agent.createOpportunity({ clubId })).id });
  await openOpportunity();

  await pressButton('Put forward another player');
  await pressControl('radio', 'Léo Barrère');

  expect(await screen.findByText('Already put forward for this opportunity.')).toBeOnTheScreen();
});

test('Retry after a lost response is not reported as a duplicate', async () => {
  await agent.createOpportunity({ clubId });
  await createHooker();
  const { network } = await openOpportunity();
  network.chooseFault = ({ method }) => (method === 'POST' ? 'drop_response' : undefined);
  await pressButton('Put forward Léo Barrère');
  await screen.findByText('Retry');

  network.chooseFault = () => undefined;
  await pressButton('Retry');

  expect(await screen.findByText('Léo Barrère put forward')).toBeOnTheScreen();
});

test('a withdrawn player is suggested again', async () => {
  const { id: opportunityId } = await agent.createOpportunity({ clubId });
  await agent.createSubmission({ opportunityId, clientId: (await createHooker()).id });
  await openOpportunity();

  await pressButton('Léo Barrère');
  await pressButton('Withdraw player');
  await pressButton('Withdraw');

  expect(await screen.findByLabelText('Put forward Léo Barrère')).toBeOnTheScreen();
});

test('"Build a list" starts with the players put forward who were not rejected', async () => {
  const { id: opportunityId } = await agent.createOpportunity({ clubId });
  await agent.createSubmission({ opportunityId });
  const rejectedPlayer = await createHooker({ lastName: 'Cros' });
  await agent.createSubmission({ opportunityId, clientId: rejectedPlayer.id, status: 'rejected' });
  await openOpportunity();

  await pressButton('Build a list');
  await pressButton('Create list');

  expect(await screen.findByLabelText(/^Reorder /)).toHaveAccessibleName('Reorder Léo Barrère');
  expect(await agent.getItems('/lists')).toMatchObject([
    { name: 'Hooker options for US Belcastel', opportunityId },
  ]);
});

test('an opportunity that is deleted elsewhere says so', async () => {
  const opportunity = await agent.createOpportunity({ clubId });
  await openOpportunity();
  await agent.delete(`/opportunities/${opportunity.id}`);
  expect(await screen.findByText('This opportunity has been deleted')).toBeOnTheScreen();
});

test('Client Overview shows the opportunities and lists in which he was offered', async () => {
  const { clientId } = await agent.createSubmission({ status: 'interested' });
  await agent.createList({ clubId, name: 'Summer targets', clientIds: [clientId] });
  await launchApp(api, agent);

  await openClient('Léo Barrère');

  expect(await screen.findByRole('button', { name: 'Stade Valmontois' })).toHaveTextContent(
    /Hooker.*Interested/,
  );
  expect(screen.getByRole('button', { name: 'Summer targets' })).toBeOnTheScreen();
});

test('scrolling the feed loads an answer that is older than its first page', async () => {
  await agent.createSubmission({ status: 'interested', clubComment: 'Oldest answer' });
  await Promise.all(Array.from({ length: 50 }, () => agent.createNote({ body: 'Later note' })));
  await launchApp(api, agent);
  const [note] = await screen.findAllByText('Later note');

  fireEvent.scroll(note, {
    nativeEvent: {
      contentOffset: { x: 0, y: 4500 },
      contentSize: { width: 400, height: 5400 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(await screen.findByText('Oldest answer')).toBeOnTheScreen();
});
