import { screen } from '@testing-library/react-native';

import { openClient, pickDate, pickItem, pressButton } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('a guaranteed end before the start is refused with a field error', async () => {
  const admin = await api.createAdmin();
  await admin.createClient();
  await admin.createClub({ name: 'US Montclair' });
  await launchApp(api, admin);
  await openClient('Léo Barrère', 'Contracts');

  await pressButton('Add contract');
  await pickItem('Club', 'US Montclair');
  await pickDate('Start date', '2025-07-01');
  await pickDate('Guaranteed end', '2025-06-30');
  await pressButton('Save');

  expect(
    await screen.findByText('The guaranteed end must be after the start date'),
  ).toBeOnTheScreen();
  expect(await admin.getItems('/contracts')).toEqual([]);
});
