import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
const option = { kind: 'extension', party: 'club', decisionDeadline: '2025-05-01' };
const exit = { deadline: '2025-04-15', condition: 'Relegation' };
let admin;
let contract;
beforeEach(async () => {
  admin = await server.createAdmin();
  contract = await admin.createContract({ options: [option], exits: [exit] });
});

function putContract(changes) {
  return admin.put(`/contracts/${contract.id}`, { ...contract, ...changes });
}

test('a salary without a currency is in EUR', async () => {
  assert.equal((await putContract({ salary: 90000 })).body.currency, 'EUR');
});

test('an omitted array leaves its records unchanged', async () => {
  assert.deepEqual((await putContract({ options: undefined })).body.options, contract.options);
});

test('an empty array deletes its records', async () => {
  await putContract({ exits: [] });
  assert.deepEqual(await admin.getItems('/exits'), []);
});

test('the guaranteed end cannot move before the deadline of a stored option', async () => {
  const { body } = await putContract({ options: undefined, guaranteedEndDate: '2025-04-30' });
  assert.equal(body.fieldErrors[0].path, 'guaranteedEndDate');
});

test('an option deadline after the guaranteed end is a field error', async () => {
  const { body } = await admin.post('/options', {
    ...option,
    contractId: contract.id,
    decisionDeadline: '2025-07-01',
  });
  assert.equal(body.fieldErrors[0].path, 'decisionDeadline');
});

test('a refused option rolls back the whole contract', async () => {
  const otherContract = await admin.createContract({ options: [option] });
  const { status } = await putContract({ salary: 1, options: otherContract.options });
  assert.equal(status, 400);
  assert.deepEqual((await admin.get(`/contracts/${contract.id}`)).body, contract);
});

test('a stale contract editor cannot undo a decision', async () => {
  const [storedOption] = contract.options;
  await admin.put(`/options/${storedOption.id}`, { ...storedOption, decision: 'exercised' });
  assert.equal((await putContract({})).body.code, 'STALE_RECORD');
});
