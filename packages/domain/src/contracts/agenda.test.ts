import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildClient,
  buildContract,
  buildExit,
  buildOption,
  buildPermit,
} from '../../test/builders';
import { addDays } from '../common';
import { buildAgenda, buildContractSegments, hasDeadlineDue } from './agenda';
import { summarizeContract } from './contract-summary';
import { listClientDeadlines } from './deadlines';

const TODAY = '2025-03-01';

function getDay(offset) {
  return addDays(TODAY, offset);
}

function buildSummary(overrides, options = [], exits = []) {
  return summarizeContract(buildContract(overrides), options, exits);
}

function buildDeadlines({ client = buildClient(), contracts = [], permits = [] }) {
  return listClientDeadlines(client, contracts, permits);
}

function getSectionDates(section, records) {
  return buildAgenda(buildDeadlines(records), TODAY)[section].map(({ date }) => date);
}

test('the ending window runs from today to day 180', () => {
  const contracts = [-1, 0, 180, 181].map((offset) =>
    buildSummary({ guaranteedEndDate: getDay(offset) }),
  );
  assert.deepEqual(getSectionDates('endingContracts', { contracts }), [TODAY, getDay(180)]);
});

test('the decision window includes day 60 and excludes day 61', () => {
  const options = [60, 61].map((offset) => buildOption({ decisionDeadline: getDay(offset) }));
  assert.deepEqual(getSectionDates('decisions', { contracts: [buildSummary({}, options)] }), [
    getDay(60),
  ]);
});

test('an overdue decision stays at the top', () => {
  const summary = buildSummary(
    {},
    [buildOption({ decisionDeadline: TODAY })],
    [buildExit({ deadline: getDay(-90) })],
  );
  assert.deepEqual(getSectionDates('decisions', { contracts: [summary] }), [getDay(-90), TODAY]);
});

test('an exercised extension moves a contract out of the ending window', () => {
  const summary = buildSummary({}, [
    buildOption({ decision: 'exercised', extendsTo: '2026-06-30' }),
  ]);
  assert.deepEqual(getSectionDates('endingContracts', { contracts: [summary] }), []);
});

test('an ending contract with a signed successor sorts last', () => {
  const contracts = [
    buildSummary({ guaranteedEndDate: getDay(10) }),
    buildSummary({ startDate: getDay(11), guaranteedEndDate: getDay(100) }),
  ];
  assert.deepEqual(getSectionDates('endingContracts', { contracts }), [getDay(100), getDay(10)]);
});

test('a terminated contract has no deadlines', () => {
  assert.deepEqual(
    buildDeadlines({ contracts: [buildSummary({ status: 'terminated' }, [buildOption()])] }),
    [],
  );
});

test('an archived client has no deadlines', () => {
  const client = buildClient({ archived: true, mandateEndDate: TODAY });
  assert.deepEqual(
    buildDeadlines({ client, contracts: [buildSummary({})], permits: [buildPermit()] }),
    [],
  );
});

test('a permit is listed from its lead days before expiry', () => {
  const permits = [60, 61].map((offset) => buildPermit({ expiryDate: getDay(offset) }));
  assert.deepEqual(getSectionDates('permits', { permits }), [getDay(60)]);
});

test('an expired permit is listed until one of the same kind and country follows it', () => {
  const expiredPermit = buildPermit({ expiryDate: getDay(-1) });
  assert.deepEqual(
    getSectionDates('permits', { permits: [expiredPermit, buildPermit({ kind: 'visa' })] }),
    [getDay(-1)],
  );
  assert.deepEqual(getSectionDates('permits', { permits: [expiredPermit, buildPermit()] }), []);
});

test('a mandate is listed from 60 days before its end', () => {
  assert.deepEqual(
    getSectionDates('mandates', { client: buildClient({ mandateEndDate: getDay(60) }) }),
    [getDay(60)],
  );
  assert.deepEqual(
    getSectionDates('mandates', { client: buildClient({ mandateEndDate: getDay(61) }) }),
    [],
  );
});

test('a contract that ended yesterday is not due', () => {
  const deadlines = buildDeadlines({
    contracts: [buildSummary({ guaranteedEndDate: getDay(-1) })],
  });
  assert.equal(hasDeadlineDue(deadlines, TODAY), false);
});

test('the "all" segment lists each contract once, at its next decision date', () => {
  const contracts = [
    buildSummary({ guaranteedEndDate: getDay(50) }),
    buildSummary(
      { guaranteedEndDate: getDay(400) },
      [buildOption({ decisionDeadline: getDay(30) })],
      [buildExit({ deadline: getDay(20) })],
    ),
  ];
  const { all } = buildContractSegments(buildDeadlines({ contracts }), TODAY);
  assert.deepEqual(
    all.map(({ date }) => date),
    [getDay(20), getDay(50)],
  );
});
