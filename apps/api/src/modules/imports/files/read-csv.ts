import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { countKnownHeaders } from '../columns/guess-mapping';
import { HEADER_SEARCH_ROW_COUNT } from '../columns/table';
import { createFileTypeError, createUnreadableFileError } from './file-errors';
import { createSheet, type Sheet } from './sheet';

/** The comma is last, so that a single column of "Dupont, Antoine" values stays one column. */
const DELIMITERS = [';', '\t', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const BINARY_CHARACTER = /[\0-\b]/;
const MIN_ROW_COUNT_FOR_TRUNCATION_CHECK = 3;

/**
 * Returns the delimiter that gives the best header row, or undefined to let Papa Parse guess. Its
 * guess counts fields per line, which a title row or decimal commas mislead.
 */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const [bestRow] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells) => ({ delimiter, headerCount: countKnownHeaders(cells), cellCount: cells.length }),
    ),
  )
    .filter(({ headerCount }) => headerCount > 0)
    .sort(
      (left, right) => right.headerCount - left.headerCount || right.cellCount - left.cellCount,
    );
  return bestRow?.delimiter;
}

/** A file that was cut off ends without a line break, in a row shorter than those above it. */
function assertCompleteLastRow(text: string, { rows }: Sheet): void {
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

export function readCsvSheet(bytes: Buffer): Sheet {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  if (BINARY_CHARACTER.test(text)) throw createFileTypeError('file contains control characters');

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(text) });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw createUnreadableFileError(
      `${quoteError.code} in row ${rowNumber}`,
      `Row ${rowNumber} has a quotation mark that is not closed, or the file is cut off there.`,
    );
  }
  const sheet = createSheet(null, data);
  assertCompleteLastRow(text, sheet);
  return sheet;
}
