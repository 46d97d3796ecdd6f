import {
  type ColumnMapping,
  hasNameColumn,
  type ImportChoice,
  type ImportField,
  type ImportOptions,
  type ImportResult,
} from '@openside/domain';

import { createFieldError } from '../../lib/problem-error';
import { guessColumnMapping } from './columns/guess-mapping';
import { findTable, selectSheet, type Table, toDisplayText } from './columns/table';
import { readSheets } from './files/read-sheets';
import { getCellText } from './files/sheet';
import { type ClientRow, type DateField, parseRow, type RowContext } from './rows/parse-row';
import { type DateFormat, inferDateOrder } from './values/dates';
import { inferNameOrder } from './values/names';

/** How far ahead the two-digit year of a contract or mandate can lie. */
const MAX_FUTURE_YEAR_COUNT = 30;

export interface ParseRequest {
  bytes: Buffer;
  options: ImportOptions;
  currentYear: number;
}

export interface ParsedFile extends Pick<
  ImportResult,
  | 'sheetNames'
  | 'sheetName'
  | 'columns'
  | 'columnMapping'
  | 'requiredChoices'
  | 'ambiguousDateColumns'
  | 'nameOrder'
  | 'ambiguousName'
  | 'rowErrors'
> {
  clientRows: ClientRow[];
}

function resolveColumnMapping({ columns }: Table, columnMapping?: ColumnMapping): ColumnMapping {
  if (!columnMapping) return guessColumnMapping(columns);
  if (columnMapping.slice(columns.length).some(Boolean)) {
    throw createFieldError('columnMapping', `The file has only ${columns.length} columns`);
  }
  return columns.map((_, index) => columnMapping[index] ?? null);
}

/** Decides the name order and each date order from whole columns, never from a single row. */
function inferColumnFormats(
  { columns, dataRows }: Table,
  columnMapping: ColumnMapping,
  { options, currentYear }: ParseRequest,
): Pick<RowContext, 'nameOrder' | 'dateFormats'> & Pick<ParsedFile, 'ambiguousDateColumns'> {
  const ambiguousDateColumns: ParsedFile['ambiguousDateColumns'] = [];

  function getColumn(field: ImportField): { header: string; values: string[] } {
    const columnIndex = columnMapping.indexOf(field);
    const values = dataRows.map((row) => getCellText(row, columnIndex)).filter(Boolean);
    return { header: columns[columnIndex]?.header ?? '', values: values.map(toDisplayText) };
  }

  function inferDateFormat(field: DateField, futureYearCount = MAX_FUTURE_YEAR_COUNT): DateFormat {
    const { header, values } = getColumn(field);
    const { dateOrder = options.dateOrder, ambiguousValue } = inferDateOrder(values);
    if (ambiguousValue) ambiguousDateColumns.push({ header, sampleValue: ambiguousValue });
    return { dateOrder, maxYear: currentYear + futureYearCount };
  }

  const nameColumn = getColumn('fullName');
  return {
    nameOrder: options.nameOrder ?? inferNameOrder(nameColumn.header, nameColumn.values),
    dateFormats: {
      birthDate: inferDateFormat('birthDate', 0),
      mandateEndDate: inferDateFormat('mandateEndDate'),
      contractStartDate: inferDateFormat('contractStartDate'),
      contractEndDate: inferDateFormat('contractEndDate'),
    },
    ambiguousDateColumns,
  };
}

/** Reads one sheet of a CSV or XLSX file into client rows. It does not use the database. */
export async function parseImportFile(request: ParseRequest): Promise<ParsedFile> {
  const { bytes, options } = request;
  const sheets = await readSheets(bytes);
  const sheet = selectSheet(sheets, options.sheetName);
  const table = findTable(sheet);
  const columnMapping = resolveColumnMapping(table, options.columnMapping);
  const { ambiguousDateColumns, ...formats } = inferColumnFormats(table, columnMapping, request);

  const context = { table, columnMapping, options, isCsv: sheet.name === null, ...formats };
  const hasNames = hasNameColumn(columnMapping);
  const rowResults = hasNames ? table.dataRows.map((row) => parseRow(row, context)) : [];

  const requiredChoices: ImportChoice[] = [];
  if (!hasNames) requiredChoices.push('columnMapping');
  if (ambiguousDateColumns.length > 0) requiredChoices.push('dateOrder');
  if (rowResults.some(({ needsContractStart }) => needsContractStart)) {
    requiredChoices.push('defaultContractStartDate');
  }
  return {
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetName: sheet.name,
    columns: table.columns,
    columnMapping,
    requiredChoices,
    ambiguousDateColumns,
    nameOrder: formats.nameOrder,
    ambiguousName: rowResults.find(({ ambiguousName }) => ambiguousName)?.ambiguousName ?? null,
    clientRows: rowResults.flatMap(({ clientRow }) => clientRow ?? []),
    rowErrors: rowResults.flatMap(({ rowErrors }) => rowErrors),
  };
}
