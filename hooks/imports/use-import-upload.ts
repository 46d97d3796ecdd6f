import type { ImportResult } from '@openside/domain';
import { useRef, useState } from 'react';

import { getErrorMessage } from '@/services/error-messages';
import type { ImportRequest } from '@/services/import-service';

import { useServices } from '../use-services';

export interface UploadStatus {
  dryRun: boolean;
  /** 0 to 1, or null when the total size is unknown. */
  progress: number | null;
}

export interface ImportUpload {
  /** Null while no request is in flight. */
  status: UploadStatus | null;
  errorMessage: string | null;
  /** Replaces the request in flight. Resolves to null when it fails or is cancelled. */
  sendRequest(request: ImportRequest): Promise<ImportResult | null>;
  /** Cancels the request in flight and clears the error. */
  resetUpload(): void;
}

export function useImportUpload(): ImportUpload {
  const { imports } = useServices();
  const [status, setStatus] = useState<UploadStatus | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);

  function resetUpload(): void {
    abortController.current?.abort();
    setStatus(null);
    setErrorMessage(null);
  }

  async function sendRequest(request: ImportRequest): Promise<ImportResult | null> {
    resetUpload();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStatus({ dryRun: request.dryRun, progress: 0 });
    const result = await imports.sendImport(request, {
      signal,
      onProgress: (progress) => setStatus((current) => current && { ...current, progress }),
    });
    if (signal.aborted) return null;
    setStatus(null);
    if (result.ok) return result.data;
    setErrorMessage(getErrorMessage(result.error));
    return null;
  }

  return { status, errorMessage, sendRequest, resetUpload };
}
