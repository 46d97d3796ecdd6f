import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { countKnownHeaders } from '../columns/guess-mapping';
import { assertTableSize, HEADER_SEARCH_ROW_COUNT } from '../columns/table';
import { createFileTypeError, createUnreadableFileError } from './file-errors';
import { createSheetRow, getRowWidth, type Sheet, type SheetRow } from './sheet';

/** The comma is last, so that a single column of "Dupont, Antoine" values stays one column. */
const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;
/** Control, unassigned, private-use and replacement characters. */
const NON_TEXT_CHARACTER = /(?![\t\n\p{Cf}])[\p{C}\uFFFD]/gu;
const MAX_NON_TEXT_RATIO = 0.01;
const MIN_ROW_COUNT_FOR_TRUNCATION_CHECK = 3;

/**
 * Returns the delimiter that gives the best header row, or else the guess of Papa Parse. That guess
 * counts fields per line, which a title row or decimal commas mislead.
 */
function findDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [bestRow] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells) => ({ delimiter, headerCount: countKnownHeaders(cells), cellCount: cells.length }),
    ),
  )
    .filter(({ headerCount }) => headerCount > 0)
    .sort(
      (left, right) => right.headerCount - left.headerCount || right.cellCount - left.cellCount,
    );
  return (bestRow ?? Papa.parse(sample, { skipEmptyLines: true }).meta).delimiter;
}

/** A file that was cut off ends without a line break, in a row shorter than those above it. */
function assertCompleteLastRow(text: string, rows: SheetRow[]): void {
  const lastRow = rows.at(-1);
  if (!lastRow || text.endsWith('\n') || lastRow.cells.length === 1) return;
  const earlierRows = rows.slice(0, -1).filter(({ cells }) => cells.length > 1);
  if (
    earlierRows.length >= MIN_ROW_COUNT_FOR_TRUNCATION_CHECK &&
    earlierRows.every(({ cells }) => cells.length > lastRow.cells.length)
  ) {
    throw createUnreadableFileError(
      `file ends inside row ${lastRow.rowNumber}`,
      `This file is cut off in row ${lastRow.rowNumber}. Complete that row or save the file again.`,
    );
  }
}

function decodeText(bytes: Buffer): string {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw createFileTypeError('file has no known encoding');
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}

function assertPlainText(bytes: Buffer): void {
  const sample = decodeText(bytes.subarray(0, SAMPLE_LENGTH));
  if ((sample.match(NON_TEXT_CHARACTER)?.length ?? 0) > sample.length * MAX_NON_TEXT_RATIO) {
    throw createFileTypeError('file is binary');
  }
}

/** Parses row by row, so that a file far past a limit is refused without reading the rest. */
function parseRows(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    step({ data, errors: [error] }) {
      rowNumber += 1;
      if (error) {
        throw createUnreadableFileError(
          `${error.code} in row ${rowNumber}`,
          `Row ${rowNumber} has a quotation mark that is not closed, or the file is cut off there.`,
        );
      }
      assertTableSize(rows.length - HEADER_SEARCH_ROW_COUNT, getRowWidth(data));
      const row = createSheetRow(data, rowNumber);
      if (row) rows.push(row);
    },
  });
  return rows;
}

export function readCsvSheet(bytes: Buffer): Sheet {
  assertPlainText(bytes);
  const text = decodeText(bytes);
  const rows = parseRows(text);
  assertCompleteLastRow(text, rows);
  return { name: null, rows };
}
