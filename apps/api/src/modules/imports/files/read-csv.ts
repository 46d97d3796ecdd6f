import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { countKnownHeaders } from '../columns/guess-mapping';
import { HEADER_SEARCH_ROW_COUNT } from '../columns/table';
import { createFileTypeError, createUnreadableFileError } from './file-errors';
import { createSheet, type Sheet } from './sheet';

/** The comma is last, so that a single column of "Dupont, Antoine" values stays one column. */
const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;
const CONTROL_CHARACTER = /(?![\t\n])\p{Cc}/gu;
const MAX_CONTROL_CHARACTER_RATIO = 0.01;
const MIN_ROW_COUNT_FOR_TRUNCATION_CHECK = 3;

/**
 * Returns the delimiter that gives the best header row, or undefined to let Papa Parse guess. Its
 * guess counts fields per line, which a title row or decimal commas mislead.
 */
function findDelimiter(text: string): string | undefined {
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

function isBinary(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCharacterCount = sample.match(CONTROL_CHARACTER)?.length ?? 0;
  return controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_RATIO;
}

export function readCsvSheet(bytes: Buffer): Sheet {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw createFileTypeError('file has no known encoding');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (isBinary(text)) throw createFileTypeError('file contains control characters');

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
