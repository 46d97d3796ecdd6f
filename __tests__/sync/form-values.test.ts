import { applyFormEdit, hasEqualContent } from '@/hooks/forms/form-values';

const firstRow = { id: 'first', deadline: '2025-05-01' };
const secondRow = { id: 'second', deadline: '2025-06-01' };
const newRow = { deadline: '2025-07-01' };

test.each([
  [
    'keeps a row that was added elsewhere',
    [firstRow, newRow],
    [firstRow, secondRow],
    [firstRow, secondRow, newRow],
  ],
  ['removes a row that the user removed', [], [firstRow, secondRow], [secondRow]],
  ['omits an unchanged row that was deleted elsewhere', [firstRow, newRow], [], [newRow]],
  [
    'adds a changed row that was deleted elsewhere as a new row',
    [{ ...firstRow, ...newRow }],
    [],
    [newRow],
  ],
])('applyFormEdit %s', (_behaviour, editedRows, currentRows, expectedRows) => {
  const edit = { initialValues: { exits: [firstRow] }, editedValues: { exits: editedRows } };
  expect(applyFormEdit({ exits: currentRows }, edit)).toEqual({ exits: expectedRows });
});

test('applyFormEdit replaces an array of strings as one value', () => {
  const edit = { initialValues: { positions: [] }, editedValues: { positions: ['CB'] } };
  expect(applyFormEdit({ positions: ['ST'] }, edit)).toEqual({ positions: ['CB'] });
});

test('hasEqualContent ignores the ids and the order of rows', () => {
  const storedRows = [{ ...newRow, id: 'assigned' }, firstRow];
  expect(hasEqualContent({ exits: storedRows }, { exits: [firstRow, newRow] })).toBe(true);
});

test('hasEqualContent compares the values of rows', () => {
  expect(hasEqualContent({ exits: [firstRow] }, { exits: [secondRow] })).toBe(false);
});
