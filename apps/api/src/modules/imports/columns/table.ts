import {
  type ImportResult,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_NAME_LENGTH,
} from '@openside/domain';

import { createFieldError } from '../../../lib/problem-error';
import { createFileLimitError, createUnreadableFileError } from '../files/file-errors';
import {
  countValues,
  getCellText,
  getRowWidth,
  type Sheet,
  type SheetRow,
  toSingleLine,
} from '../files/sheet';
import { countKnownHeaders } from './guess-mapping';

export const HEADER_SEARCH_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;

export interface Table {
  columns: ImportResult['columns'];
  /** Undefined when the sheet starts with its data. */
  headerRow: SheetRow | undefined;
  dataRows: SheetRow[];
  /** The most cells, empty ones included, of a row that lines up with `headerRow`. */
  maxCellCount: number;
}

function getHeaderCounts({ rows }: Sheet): number[] {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => countKnownHeaders(cells));
}

/** Returns the sheet named `sheetName`, or else the first one with the most known headers. */
export function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
  const headerCounts = sheets.map((sheet) => Math.max(...getHeaderCounts(sheet)));
  const defaultSheet = sheets[headerCounts.indexOf(Math.max(...headerCounts))];
  if (!defaultSheet) throw createUnreadableFileError('file has no values', 'This file is empty.');
  if (sheetName === undefined || defaultSheet.name === null) return defaultSheet;
  const namedSheet = sheets.find(({ name }) => name === sheetName);
  if (!namedSheet) throw createFieldError('sheetName', 'This sheet is empty or not in the file');
  return namedSheet;
}

/** Skips title rows. Without two known headers, the table starts at the first wide row. */
function splitHeader(sheet: Sheet): Pick<Table, 'headerRow' | 'dataRows'> {
  const { rows } = sheet;
  const headerCounts = getHeaderCounts(sheet);
  const maxHeaderCount = Math.max(...headerCounts);
  const valueCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => countValues(cells));
  const startIndex =
    maxHeaderCount > 1
      ? headerCounts.indexOf(maxHeaderCount)
      : valueCounts.findIndex((valueCount) => valueCount > Math.max(...valueCounts) / 2);
  const startsWithData =
    headerCounts[startIndex] === 0 &&
    rows[startIndex]?.cells.some((cell) => /^\d+[-/.]\d+[-/.]\d+$/.test(String(cell)));
  return startsWithData
    ? { headerRow: undefined, dataRows: rows.slice(startIndex) }
    : { headerRow: rows[startIndex], dataRows: rows.slice(startIndex + 1) };
}

/** Some exports end each data row with a delimiter that the header row lacks. */
function getMaxCellCount(headerRow: SheetRow | undefined, dataRows: SheetRow[]): number {
  if (!headerRow) return Infinity;
  const paddedCellCounts = dataRows
    .filter(({ cells, hasLeadingSpace }) => cells.at(-1) === '' && !hasLeadingSpace)
    .map(({ cells }) => cells.length)
    .filter((cellCount) => cellCount > headerRow.cells.length);
  const hasTrailingDelimiters = paddedCellCounts.length > Math.max(1, dataRows.length / 2);
  return hasTrailingDelimiters ? Math.min(...paddedCellCounts) : headerRow.cells.length;
}

export function assertTableSize(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw createFileLimitError(
      `file has more than ${MAX_IMPORT_ROW_COUNT} rows`,
      'This file has more than 20,000 rows. Split it into smaller files.',
    );
  }
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw createFileLimitError(
      `file has ${columnCount} columns; the limit is ${MAX_IMPORT_COLUMN_COUNT}`,
      'This file has more than 500 columns. Remove those that you do not need.',
    );
  }
}

function getSampleValues(rows: SheetRow[], columnIndex: number): string[] {
  const values = new Set<string>();
  for (const row of rows) {
    const text = getCellText(row, columnIndex);
    if (text !== '') values.add(toDisplayText(text));
    if (values.size === SAMPLE_VALUE_COUNT) break;
  }
  return [...values];
}

/** Shortens a cell's text for a response. */
export function toDisplayText(text: string): string {
  return toSingleLine(text.slice(0, MAX_NAME_LENGTH));
}

export function findTable(sheet: Sheet): Table {
  const { headerRow, dataRows } = splitHeader(sheet);
  if (dataRows.length === 0) {
    throw createUnreadableFileError(
      'file has no data rows',
      'This sheet has no clients below its headings.',
    );
  }
  const columnCount = sheet.rows.reduce(
    (count, { cells }) => Math.max(count, getRowWidth(cells)),
    0,
  );
  assertTableSize(dataRows.length + (sheet.omittedRowCount ?? 0), columnCount);
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    header: (headerRow && toDisplayText(getCellText(headerRow, index))) || `Column ${index + 1}`,
    sampleValues: getSampleValues(dataRows, index),
  }));
  return { columns, headerRow, dataRows, maxCellCount: getMaxCellCount(headerRow, dataRows) };
}
