import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assignColumn } from './column-mapping';

test('assigning a field to another column unmaps its previous column', () => {
  assert.deepEqual(assignColumn(['fullName', 'club', null], 2, 'club'), ['fullName', null, 'club']);
});

test('several columns can hold positions', () => {
  assert.deepEqual(assignColumn(['positions', null], 1, 'positions'), ['positions', 'positions']);
});
