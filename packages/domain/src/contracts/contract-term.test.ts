import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildContract, buildOption } from '../../test/builders';
import { getEffectiveEndDate } from './contract-term';

const contract = buildContract({ guaranteedEndDate: '2025-06-30' });

test('an exercised extension moves the effective end', () => {
  const option = buildOption({ decision: 'exercised', extendsTo: '2026-06-30' });
  assert.equal(getEffectiveEndDate(contract, [option]), '2026-06-30');
});

test('a pending extension leaves the effective end unchanged', () => {
  const option = buildOption({ extendsTo: '2026-06-30' });
  assert.equal(getEffectiveEndDate(contract, [option]), '2025-06-30');
});

test('an exercised extension without extendsTo leaves the effective end unchanged', () => {
  const option = buildOption({ decision: 'exercised' });
  assert.equal(getEffectiveEndDate(contract, [option]), '2025-06-30');
});
