import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesSearchTerms, toCompactKey, toSearchTerms } from './search-key';

function matchesName(query, name) {
  return matchesSearchTerms(toCompactKey(name), toSearchTerms(query));
}

for (const [query, name] of [
  ['medard', 'Luc MÉDARD'],
  ['medard', 'Luc Me\u0301dard'],
  ['odegaard', 'Nils Ødegaard'],
  ['n’diaye', "Issa N'DIAYE"],
  ['ndiaye', 'Issa N’Diaye'],
  ['dupont ant', 'Antonin Dupont'],
  ['jean baptiste', 'Jean-Baptiste Rey'],
  ['leroux', 'Yann Le Roux'],
]) {
  test(`query "${query}" matches ${name}`, () => {
    assert.equal(matchesName(query, name), true);
  });
}

test('a query does not match when one of its terms is absent', () => {
  assert.equal(matchesName('dupont luc', 'Antonin Dupont'), false);
});
