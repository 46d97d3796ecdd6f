import { type ColumnMapping, getClientName, MAX_NAME_LENGTH, toSearchKey } from '@openside/domain';

import type { Table } from '../columns/table';
import { getRowWidth, type SheetRow } from '../files/sheet';
import { isSectionHeading } from '../values/keywords';
import type { PersonName } from '../values/names';
import { FORMULA_ERROR } from './row-reader';

interface MappedTable {
  table: Table;
  columnMapping: ColumnMapping;
}

const TOTAL_ROW_KEY = /^((sub|sous|grand) ?)?total( general)?( \d.*)?$/;
const NON_NAME_CHARACTER = /[\d:@©]/;

function isNameColumn(columnMapping: ColumnMapping, columnIndex: number): boolean {
  const field = columnMapping[columnIndex];
  return field === 'fullName' || field === 'firstName' || field === 'lastName';
}

function hasOnlyName({ cells }: SheetRow, columnMapping: ColumnMapping): boolean {
  return cells.every((cell, index) => cell === '' || isNameColumn(columnMapping, index));
}

export function findSkipReason(
  row: SheetRow,
  name: PersonName,
  { table: { headerRow, maxCellCount }, columnMapping }: MappedTable,
): string | undefined {
  const nameKey = toSearchKey(getClientName(name));
  if (nameKey === '' || FORMULA_ERROR.test(name.lastName)) return 'No name';
  if (Math.max(name.firstName.length, name.lastName.length) > MAX_NAME_LENGTH) {
    return `The name is longer than ${MAX_NAME_LENGTH} characters`;
  }
  if (TOTAL_ROW_KEY.test(nameKey)) return 'A total, not a client';
  if (hasOnlyName(row, columnMapping) && isSectionHeading(nameKey)) {
    return 'A heading, not a client';
  }
  if (!headerRow) return undefined;
  if (headerRow.cells.every((cell, index) => cell === row.cells[index])) {
    return 'Repeats the headings';
  }
  // An unquoted delimiter inside a CSV value shifts the later cells into the wrong columns.
  const isShifted =
    row.cells.length > maxCellCount || getRowWidth(row.cells) > headerRow.cells.length;
  return isShifted ? 'More values than headings, so the columns do not line up' : undefined;
}

/**
 * Tests whether `row` may be a heading, a footer or a truncated row. A client who has only a name
 * looks the same, so such a row is listed and still imported.
 */
export function isUncertainClientRow(
  row: SheetRow,
  name: PersonName,
  { table: { columns }, columnMapping }: MappedTable,
): boolean {
  if (!hasOnlyName(row, columnMapping)) return false;
  const hasDetailColumns = columns.some(
    ({ sampleValues }, index) => sampleValues.length > 0 && !isNameColumn(columnMapping, index),
  );
  return hasDetailColumns || NON_NAME_CHARACTER.test(getClientName(name));
}
