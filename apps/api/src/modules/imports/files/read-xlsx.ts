import { DAY_MS } from '@openside/domain';
import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ProblemError } from '../../../lib/problem-error';
import {
  createFileLimitError,
  createFileTypeError,
  createUnreadableFileError,
} from './file-errors';
import { type Cell, createSheetRow, type Sheet } from './sheet';
import {
  hasUndetected1904Epoch,
  readSheetMetadata,
  type SheetMetadata,
  WORKBOOK_PATH,
} from './xlsx-metadata';
import { truncateOversizedSheets } from './xlsx-row-limit';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
/** A date's serial number is a float, so midnight can be stored as 23:59:59.999. */
const DATE_ROUNDING_MS = 500;
const EPOCH_1904_OFFSET_MS = 1462 * DAY_MS;
const ERROR_CELL = '#ERROR!';

/** Checks the declared sizes first. fflate never allocates more than an entry declares. */
function unpackArchive(bytes: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes <= MAX_UNPACKED_BYTES) return /\.(xml|rels)$/.test(name);
      throw createFileLimitError(
        `file unpacks to more than ${MAX_UNPACKED_BYTES} bytes`,
        'This workbook is larger than 100 MB once unpacked. Copy the clients into a new one.',
      );
    },
  });
}

function toCell(value: unknown, dateOffsetMs: number): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  const date = new Date(value.getTime() + dateOffsetMs + DATE_ROUNDING_MS);
  return Number.isNaN(date.getTime()) ? ERROR_CELL : date.toISOString().replace(/T.*/, '');
}

/** Marks error cells, and copies a value that is merged over several rows into each of them. */
function applyMetadata(grid: Cell[][], { errorCells, mergedRanges }: SheetMetadata): void {
  for (const { columnIndex, startRowIndex } of errorCells) {
    grid[startRowIndex]?.fill(ERROR_CELL, columnIndex, columnIndex + 1);
  }
  for (const { columnIndex, startRowIndex, endRowIndex } of mergedRanges) {
    const value = grid[startRowIndex]?.[columnIndex];
    if (value === undefined) continue;
    for (const row of grid.slice(startRowIndex, endRowIndex)) row[columnIndex] = value;
  }
}

export async function readXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const archive = unpackArchive(bytes);
    if (!archive[WORKBOOK_PATH]) throw createFileTypeError(`file has no entry ${WORKBOOK_PATH}`);
    const omittedRowCounts = truncateOversizedSheets(archive);
    const workbook =
      omittedRowCounts.size > 0 ? Buffer.from(zipSync(archive, { level: 0 })) : bytes;
    const sheetMetadata = readSheetMetadata(archive);
    const dateOffsetMs = hasUndetected1904Epoch(archive) ? EPOCH_1904_OFFSET_MS : 0;
    return (await readXlsxFile(workbook)).flatMap(({ sheet, data }, sheetIndex) => {
      const metadata = sheetMetadata[sheetIndex];
      if (!metadata) return [];
      const grid = data.map((row) => row.map((value) => toCell(value, dateOffsetMs)));
      applyMetadata(grid, metadata);
      return {
        name: sheet,
        omittedRowCount: omittedRowCounts.get(metadata.path),
        rows: grid.flatMap((cells, index) => createSheetRow(cells, index + 1) ?? []),
      };
    });
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw createUnreadableFileError(
      'file is not a valid XLSX archive',
      'This workbook is damaged or cut off. Open it in your spreadsheet app and save it again.',
    );
  }
}
