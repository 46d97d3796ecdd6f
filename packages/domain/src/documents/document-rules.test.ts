import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { toDocumentTitle } from './document-rules';
import { documentInputSchema } from './schemas';

test('a title composes the decomposed accents of a file name', () => {
  assert.equal(toDocumentTitle('Contrat signé.pdf'.normalize('NFD')), 'Contrat signé.pdf');
});

test('a title has no line break', () => {
  assert.equal(toDocumentTitle('Work\r\npermit.pdf'), 'Work permit.pdf');
});

test('truncating a long file name does not split a surrogate pair', () => {
  assert.equal(toDocumentTitle(`${'a'.repeat(199)}🏉.pdf`), 'a'.repeat(199));
});

test('every file name gives a valid title', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      (fileName) => documentInputSchema.safeParse({ title: toDocumentTitle(fileName) }).success,
    ),
    { seed: 1, examples: [[''], [' \0 ']] },
  );
});
