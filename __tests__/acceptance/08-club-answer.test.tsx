import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

test('a logged answer tops the feed and links back to its opportunity', async () => {
  const agent = await api.createAdmin();
  await agent.createSubmission();
  await agent.createNote({ body: 'An earlier note' });
  await launchApp(api, agent);

  await pressTab('Market');
  await pressButton('Stade Valmontois');
  await pressButton('Léo Barrère');
  await pressControl('radio', 'Interested');
  await enterText('Comment', 'Send <b>footage</b>');
  await pressButton('Save');
  await screen.findByText('Answer saved');
  await pressButton('Back');
  await pressTab('Today');

  const card = await screen.findByRole('button', { name: 'Send <b>footage</b>' });
  expect(card).toHaveTextContent(/Club answer.*Léo Barrère.*Interested/);
  expect([card, screen.getByText('An earlier note')].map(getRowIndex)).toEqual([0, 1]);
  fireEvent.press(card);
  expect(await screen.findByRole('heading', { name: 'Players put forward' })).toBeOnTheScreen();
});
