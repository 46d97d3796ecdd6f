import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildContract, buildOption } from '../../test/builders';
import {
  findSuccessor,
  getContractPhase,
  getLatestContractEnd,
  isInFinalYear,
  summarizeContract,
} from './contract-summary';

test('a contract past its end with nothing pending has ended', () => {
  assert.equal(getContractPhase(summarizeContract(buildContract()), '2025-07-01'), 'ended');
});

test('a contract past its end with a pending option still runs', () => {
  assert.equal(
    getContractPhase(summarizeContract(buildContract(), [buildOption()]), '2025-07-01'),
    'running',
  );
});

test('the final year starts 365 days before the end', () => {
  assert.equal(isInFinalYear('2026-06-30', '2025-06-29'), false);
  assert.equal(isInFinalYear('2026-06-30', '2025-06-30'), true);
});

test('the parent contract of a loan is not its successor', () => {
  const parent = summarizeContract(buildContract({ guaranteedEndDate: '2027-06-30' }));
  const loan = summarizeContract(buildContract({ startDate: '2024-07-01' }));
  assert.equal(findSuccessor(loan, [parent, loan]), null);
});

test('the contract end of a client is the latest among active contracts', () => {
  const contracts = [
    buildContract({ guaranteedEndDate: '2027-06-30' }),
    buildContract({ guaranteedEndDate: '2029-06-30', status: 'terminated' }),
    buildContract({ guaranteedEndDate: '2025-06-30' }),
  ];
  assert.equal(
    getLatestContractEnd(contracts.map((contract) => summarizeContract(contract))),
    '2027-06-30',
  );
});
