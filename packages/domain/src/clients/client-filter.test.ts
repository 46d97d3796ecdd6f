import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildClient } from '../../test/builders';
import { EMPTY_CLIENT_FILTER, filterClients } from './client-filter';

function passesFilter(filter, { client = {}, ...derivedValues }) {
  const summary = {
    client: buildClient(client),
    searchKey: '',
    contractEnd: null,
    eligibleCountries: [],
    ...derivedValues,
  };
  return filterClients([summary], { ...EMPTY_CLIENT_FILTER, ...filter }).length === 1;
}

test('the contract-end filter includes the chosen date and nothing later', () => {
  const filter = { contractEndsBy: '2025-06-30' };
  assert.equal(passesFilter(filter, { contractEnd: '2025-06-30' }), true);
  assert.equal(passesFilter(filter, { contractEnd: '2025-07-01' }), false);
});

test('the contract-end filter excludes a client without a contract', () => {
  assert.equal(passesFilter({ contractEndsBy: '2025-06-30' }, {}), false);
});

test('an archived client passes only the archived filter', () => {
  assert.equal(passesFilter({}, { client: { archived: true } }), false);
  assert.equal(passesFilter({ isArchived: true }, { client: { archived: true } }), true);
});

test('the type filter excludes other types', () => {
  assert.equal(passesFilter({ type: 'coach' }, { client: { type: 'player' } }), false);
});
