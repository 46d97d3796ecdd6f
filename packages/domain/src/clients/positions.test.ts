import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPositionMatcher, resolvePositionCodes } from './positions';

for (const [targetPosition, clientPosition, expectedMatch] of [
  ['PROP', 'TIGHTHEAD_PROP', true],
  ['TIGHTHEAD_PROP', 'PROP', true],
  ['FRONT_ROW', 'PROP', true],
  ['LOOSEHEAD_PROP', 'TIGHTHEAD_PROP', false],
  ['HOOKER', 'PROP', false],
  ['DF', 'CB', true],
  ['PROP', 'Pilier droit', true],
  ['Entraîneur des avants', 'entraineur des AVANTS', true],
]) {
  test(`matching ${targetPosition} against ${clientPosition} is ${expectedMatch}`, () => {
    assert.equal(createPositionMatcher([targetPosition])([clientPosition]), expectedMatch);
  });
}

test('"ailier" resolves according to the sport', () => {
  assert.deepEqual(resolvePositionCodes('Ailier', 'rugby'), ['WING']);
  assert.deepEqual(resolvePositionCodes('Ailier', 'football'), ['LW', 'RW']);
});

test('an alias of both sports does not resolve without a sport', () => {
  assert.deepEqual(resolvePositionCodes('Arrière'), []);
});
