import { fileTypeFromBuffer } from 'file-type';

import { createFileTypeError, createUnreadableFileError } from './file-errors';
import { readCsvSheet } from './read-csv';
import { readXlsxSheets } from './read-xlsx';
import type { Sheet } from './sheet';

/** Enough to identify a container, and too short for file-type to unpack any ZIP entry. */
const SIGNATURE_LENGTH = 8;

/** Returns the sheets that have values. The content decides the format, not the file name. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) return [];
  const fileType = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_LENGTH));
  if (fileType?.ext === 'cfb') {
    throw createUnreadableFileError(
      'file is a Compound File Binary container',
      'This is an old XLS file or a workbook with a password. Save it as XLSX without a password.',
    );
  }
  if (fileType?.ext === 'pdf') throw createFileTypeError('file is a PDF');
  const sheets = fileType?.ext === 'zip' ? await readXlsxSheets(bytes) : [readCsvSheet(bytes)];
  return sheets.filter(({ rows }) => rows.length > 0);
}
