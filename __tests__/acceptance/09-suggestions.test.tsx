import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

async function createHooker(agent, lastName, level) {
  const competition = await agent.createCompetition({ name: `${lastName} league`, level });
  const club = await agent.createClub({ name: `${lastName} RC`, competitionId: competition.id });
  return agent.createClient({ lastName, positions: ['HOOKER'], currentClubId: club.id });
}

test('a level-2 opportunity suggests a level-3 player, but no level-5 or submitted one', async () => {
  const agent = await api.createAdmin();
  const opportunity = await agent.createOpportunity({ minLevel: 2, maxLevel: 2 });
  await createHooker(agent, 'Abadie', 3);
  await createHooker(agent, 'Bru', 5);
  const submittedPlayer = await createHooker(agent, 'Cros', 2);
  await agent.createSubmission({ opportunityId: opportunity.id, clientId: submittedPlayer.id });
  await launchApp(api, agent);

  await pressTab('Market');
  await pressButton('Stade Valmontois');

  const buttons = await screen.findAllByRole('button', { name: /^Put forward Léo/ });
  expect(buttons).toHaveLength(1);
  expect(buttons[0]).toHaveAccessibleName('Put forward Léo Abadie');
  expect(screen.getByText('Abadie RC · Level 3')).toBeOnTheScreen();
});
