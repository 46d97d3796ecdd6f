import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  openClient,
  pickDate,
  pickItem,
  pressButton,
  pressControl,
  pressTab,
  waitForTextRemoval,
} from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
const option = { kind: 'extension', party: 'club', decisionDeadline: '2025-03-20' };
let admin;
let clientId;
beforeEach(async () => {
  admin = await api.createAdmin();
  clientId = (await admin.createClient()).id;
});

async function fillNewContract() {
  await admin.createClub({ name: 'US Montclair' });
  await launchApp(api, admin);
  await openClient('Léo Barrère', 'Contracts');
  await pressButton('Add contract');
  await pickItem('Club', 'US Montclair');
  await pickDate('Start date', '2024-07-01');
  await pickDate('Guaranteed end', '2026-06-30');
}

test('a contract is saved with its salary, option and early exit', async () => {
  await fillNewContract();
  await enterText('Salary', '120 000,50');
  await pressButton('Add option');
  await pickDate('Decision deadline', '2026-03-31');
  await pressButton('Add early exit');
  await pickDate('Exit deadline', '2025-05-15');
  await enterText('Condition', 'Relegation');
  await pressButton('Save');
  await pressButton('Leave as is');

  const [{ id }] = await admin.getItems('/contracts');
  expect((await admin.get(`/contracts/${id}`)).body).toMatchObject({
    salary: 120000.5,
    currency: 'EUR',
    options: [{ decisionDeadline: '2026-03-31' }],
    exits: [{ deadline: '2025-05-15', condition: 'Relegation' }],
  });
});

test('an option deadline after the guaranteed end is a field error', async () => {
  await fillNewContract();
  await pressButton('Add option');
  await pickDate('Decision deadline', '2026-07-01');
  await pressButton('Save');
  expect(
    await screen.findByText('The decision deadline must be on or before the guaranteed end'),
  ).toBeOnTheScreen();
});

test('overlapping dates show a warning', async () => {
  await admin.createContract({ clientId });
  await fillNewContract();
  expect(screen.getByText('Overlaps the contract with Stade Valmontois')).toBeOnTheScreen();
});

test('a running contract with another club offers to update the current club', async () => {
  await fillNewContract();
  await pressButton('Save');
  await pressButton('Update club');
  const [club] = await admin.getItems('/clubs');
  await waitFor(async () =>
    expect(await admin.getItems('/clients')).toMatchObject([{ currentClubId: club.id }]),
  );
});

test('editing a contract keeps the ids of its options', async () => {
  const contract = await admin.createContract({ clientId, options: [option] });
  await launchApp(api, admin);
  await openClient('Léo Barrère', 'Contracts');
  await pressButton('Edit contract');
  await pickDate('Decision deadline', '2025-04-10');
  await pressButton('Save');
  await pressButton('Leave as is');
  expect(await admin.getItems('/options')).toMatchObject([
    { id: contract.options[0].id, decisionDeadline: '2025-04-10' },
  ]);
});

test('a decision set from its row on Today can be set back to pending', async () => {
  await admin.createContract({ clientId, options: [option] });
  await launchApp(api, admin);
  await pressButton(/Extension option/);
  await pressButton('Declined');
  await waitForTextRemoval('Decisions due');
  await pressButton('Undo');
  expect(await screen.findByText('Decisions due')).toBeOnTheScreen();
});

test('using an early exit offers to terminate the contract', async () => {
  await admin.createContract({
    clientId,
    exits: [{ deadline: '2025-02-20', condition: 'Relegation' }],
  });
  await launchApp(api, admin);
  await pressButton('Overdue');
  await pressButton('Used');
  await pressButton('Terminate');
  await screen.findByText('Contract terminated');
  expect(await admin.getItems('/contracts')).toMatchObject([{ status: 'terminated' }]);
});

describe('saving an early exit in the editor', () => {
  async function editContractWithExit(decision) {
    const exits = [{ deadline: '2025-02-20', condition: 'Relegation', decision }];
    await admin.createContract({ clientId, exits });
    await launchApp(api, admin);
    await openClient('Léo Barrère', 'Contracts');
    await pressButton('Edit contract');
  }

  test('as Used offers to terminate the contract', async () => {
    await editContractWithExit('pending');
    await pressControl('radio', 'Used');
    await pressButton('Save');
    await pressButton('Terminate');
    await screen.findByText('Contract terminated');
    expect(await admin.getItems('/contracts')).toMatchObject([{ status: 'terminated' }]);
    expect(screen.queryByText('Update the current club?')).not.toBeOnTheScreen();
  });

  test('that was already used does not offer it again', async () => {
    await editContractWithExit('used');
    await pressButton('Save');
    await screen.findByText('Update the current club?');
    expect(screen.queryByText('Terminate the contract?')).not.toBeOnTheScreen();
  });
});

test('the suggested end date follows the chosen start date', async () => {
  await launchApp(api, admin);
  await openClient('Léo Barrère', 'Contracts');
  await pressButton('Add contract');
  await pickDate('Start date', '2026-07-01');
  await pickDate('Guaranteed end');
  expect(await screen.findByText('30 Jun 2027')).toBeOnTheScreen();
});

test('an extension exercised without an end date asks for it', async () => {
  await admin.createContract({ clientId, options: [{ ...option, decision: 'exercised' }] });
  await launchApp(api, admin);
  await pressButton('Needs new end date');
  await pickDate('Set new end date', '2026-06-30');
  expect(await screen.findByText('Contract extended to 30 Jun 2026')).toBeOnTheScreen();
});

test('Contracts marks only the contracts in their final year', async () => {
  await admin.createContract({ guaranteedEndDate: '2026-03-01' });
  await admin.createContract({ guaranteedEndDate: '2026-03-02' });
  await launchApp(api, admin);
  await pressTab('Contracts');
  expect(await screen.findByRole('button', { name: 'Final year' })).toHaveTextContent(/1 Mar 2026/);
});
