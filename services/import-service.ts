import {
  getExportFileName,
  IMPORT_TOO_LARGE_MESSAGE,
  type ImportOptions,
  type ImportResult,
  MAX_IMPORT_BYTES,
  XLSX_MIME_TYPE,
} from '@openside/domain';

import type { PickedFile } from '@/platform/document-picker';

import type { ApiFailure, ApiResult } from './api-result';
import type { CoreServices } from './core-services';
import { TRANSFER_TIMEOUT_MS } from './http-client';

/** Android's providers report a CSV file under any of the first three types. */
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  XLSX_MIME_TYPE,
];

const FILE_TOO_LARGE_FAILURE: ApiFailure = {
  ok: false,
  error: {
    code: 'PAYLOAD_TOO_LARGE',
    fieldErrors: [{ path: 'file', message: IMPORT_TOO_LARGE_MESSAGE }],
  },
};

export interface ImportRequest {
  file: PickedFile;
  options: ImportOptions;
  dryRun: boolean;
}

interface UploadControls {
  signal: AbortSignal;
  /** `progress` is 0 to 1, or null when the total size is unknown. */
  onProgress(progress: number | null): void;
}

export interface ImportService {
  /** Resolves to null when the user cancels or the picker fails. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** After a real run, resolves once the replica has the new records. */
  sendImport(request: ImportRequest, controls: UploadControls): Promise<ApiResult<ImportResult>>;
  downloadWorkbook(): Promise<ApiResult<ArrayBuffer>>;
  shareWorkbook(workbook: ArrayBuffer): Promise<void>;
}

function toMultipartFields(values: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}

export function createImportService({
  adapters,
  stores,
  http,
  feedback,
  sync,
}: CoreServices): ImportService {
  function downloadWorkbook(): Promise<ApiResult<ArrayBuffer>> {
    return http.sendRequest({
      url: '/exports/workbook',
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
  }

  async function shareWorkbook(workbook: ArrayBuffer): Promise<void> {
    try {
      await adapters.sharing.shareFile({
        fileName: getExportFileName(stores.calendar.getState().today),
        mimeType: XLSX_MIME_TYPE,
        bytes: new Uint8Array(workbook),
      });
    } catch {
      feedback.showToast({
        tone: 'error',
        message: 'The workbook could not be shared. Try again.',
      });
    }
  }

  return {
    pickSpreadsheet: () =>
      adapters.documentPicker.pickFile(SPREADSHEET_MIME_TYPES).catch(() => {
        feedback.showToast({ tone: 'error', message: 'This file could not be opened. Try again.' });
        return null;
      }),
    async sendImport({ file, options, dryRun }, { signal, onProgress }) {
      if ((file.sizeBytes ?? 0) > MAX_IMPORT_BYTES) return FILE_TOO_LARGE_FAILURE;
      const result = await http.sendRequest<ImportResult>({
        method: 'POST',
        url: '/imports',
        data: file.createUploadBody(toMultipartFields({ ...options, dryRun })),
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress }) => onProgress(progress ?? null),
      });
      if (result.ok && !dryRun) await sync.refreshReplica();
      return result;
    },
    downloadWorkbook,
    shareWorkbook,
  };
}
