import {
  type ColumnMapping,
  type ImportField,
  type ImportRowError,
  isListField,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '@openside/domain';
import type { z } from 'zod';

import { type Table, toDisplayText } from '../columns/table';
import { type Cell, getCellText, type SheetRow, toSingleLine } from '../files/sheet';
import { isPlaceholder } from '../values/keywords';
import { type ParseResult, rejectValue } from '../values/parse-result';

export const FORMULA_ERROR = /^#[A-Z/0]+[!?]?$/;
export const FORMULA_ERROR_REASON = 'The formula in this cell failed';

type CellParser<Value> = (
  text: string,
  source: { cell: Cell; header: string },
) => ParseResult<Value>;

/** Reads one row's cells by field, and collects their errors. */
export interface RowReader {
  rowErrors: ImportRowError[];
  getText(field: ImportField): string;
  addError(field: ImportField, message: string): void;
  /** Returns null for an unmapped field and for an empty or unreadable cell. */
  readValue<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null;
  /** Joins the values of all columns of `field`, and validates the list with `schema`. */
  readList(
    field: ImportField,
    parseCell: CellParser<string[]>,
    schema: z.ZodType<string[]>,
  ): string[];
}

export function createRowReader(
  row: SheetRow,
  { columns }: Table,
  columnMapping: ColumnMapping,
): RowReader {
  const rowErrors: ImportRowError[] = [];

  function getHeader(columnIndex: number): string {
    return columns[columnIndex]?.header ?? '';
  }

  function addColumnError(columnIndex: number, message: string): void {
    const value = toDisplayText(getCellText(row, columnIndex));
    rowErrors.push({ rowNumber: row.rowNumber, column: getHeader(columnIndex), value, message });
  }

  function parseColumn<Value>(
    columnIndex: number,
    parseCell: CellParser<Value>,
  ): ParseResult<Value> {
    const field = columnMapping[columnIndex];
    const cell = row.cells[columnIndex] ?? '';
    const text = String(cell);
    if (!field || isPlaceholder(text)) return { value: null };
    if (FORMULA_ERROR.test(text)) return rejectValue(FORMULA_ERROR_REASON);
    const maxLength = isListField(field) ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH;
    if (text.length > maxLength) return rejectValue(`Longer than ${maxLength} characters`);
    return parseCell(text, { cell, header: getHeader(columnIndex) });
  }

  function readColumn<Value>(columnIndex: number, parseCell: CellParser<Value>): Value | null {
    const { value, message } = parseColumn(columnIndex, parseCell);
    if (message) addColumnError(columnIndex, message);
    return value;
  }

  return {
    rowErrors,
    getText: (field) => toSingleLine(getCellText(row, columnMapping.indexOf(field))),
    addError: (field, message) => addColumnError(columnMapping.indexOf(field), message),
    readValue: (field, parseCell) => readColumn(columnMapping.indexOf(field), parseCell),
    readList(field, parseCell, schema) {
      const values = columnMapping.flatMap((columnField, columnIndex) =>
        columnField === field ? (readColumn(columnIndex, parseCell) ?? []) : [],
      );
      const { data, error } = schema.safeParse(values);
      if (data) return data;
      addColumnError(columnMapping.indexOf(field), `${error.issues[0]?.message}. Left empty.`);
      return [];
    },
  };
}
