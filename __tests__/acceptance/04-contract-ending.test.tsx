import { screen } from '@testing-library/react-native';

import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('on 2025-03-01, Contracts ending lists 2025-06-30 and not 2026-01-01', async () => {
  const admin = await api.createAdmin();
  for (const [lastName, guaranteedEndDate] of [
    ['Early', '2025-06-30'],
    ['Late', '2026-01-01'],
  ]) {
    const client = await admin.createClient({ lastName });
    await admin.createContract({ clientId: client.id, guaranteedEndDate });
  }

  await launchApp(api, admin);

  expect(screen.getByRole('heading', { name: 'Contracts ending' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Léo Early' })).toHaveTextContent(/30 Jun 2025/);
  expect(screen.queryByText('Léo Late')).toBeNull();
});
