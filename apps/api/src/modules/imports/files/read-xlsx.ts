import { type Unzipped, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ProblemError } from '../../../lib/problem-error';
import {
  createFileLimitError,
  createFileTypeError,
  createUnreadableFileError,
} from './file-errors';
import { fillMergedCells, WORKBOOK_PATH } from './merged-cells';
import { type Cell, createSheet, type Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
/** A date's serial number is a float, so midnight can be stored as 23:59:59.999. */
const DATE_ROUNDING_MS = 500;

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

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  const date = new Date(value.getTime() + DATE_ROUNDING_MS);
  return Number.isNaN(date.getTime()) ? '#VALUE!' : date.toISOString().replace(/T.*/, '');
}

export async function readXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const archive = unpackArchive(bytes);
    if (!archive[WORKBOOK_PATH]) throw createFileTypeError(`file has no entry ${WORKBOOK_PATH}`);
    return (await readXlsxFile(bytes)).map(({ sheet, data }, sheetIndex) => {
      const grid = data.map((row) => row.map(toCell));
      fillMergedCells(grid, archive, sheetIndex);
      return createSheet(sheet, grid);
    });
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw createUnreadableFileError(
      'file is not a valid XLSX archive',
      'This workbook is damaged or cut off. Open it in your spreadsheet app and save it again.',
    );
  }
}
