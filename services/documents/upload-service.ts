import { MAX_DOCUMENT_BYTES, PDF_MIME_TYPE, toDocumentTitle } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedFile } from '@/platform/document-picker';

import { type ApiError, type ApiErrorCode, isTransientError } from '../api-result';
import type { ServiceContext } from '../service-context';
import type { DocumentApi } from './document-api';

const PICKER_MIME_TYPES = [PDF_MIME_TYPE, 'image/*'];

const REFUSAL_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  PAYLOAD_TOO_LARGE: 'Not uploaded: the file is larger than 25 MB.',
  UNSUPPORTED_MEDIA_TYPE: 'Not uploaded: choose a PDF, or an image such as a JPEG, PNG or HEIC.',
};

export interface Upload {
  /** The id of the document that it creates. */
  id: string;
  clientId: string;
  title: string;
  /** In 0..1, or null when the total size is unknown. */
  progress: number | null;
  /** True after a transient failure, until the upload is retried or cancelled. */
  hasFailed: boolean;
  file: PickedFile;
  abortController: AbortController;
}

/** Uploads outlive the screen that started them, and end with the session. */
export interface UploadService {
  uploadStore: StoreApi<{ uploads: Upload[] }>;
  /** Opens the document picker. Resolves when it closes, before the transfer ends. */
  startUpload(clientId: string): Promise<void>;
  retryUpload(id: string): void;
  cancelUpload(id: string): void;
}

export function createUploadService(
  { adapters, stores, feedback }: ServiceContext,
  api: DocumentApi,
): UploadService {
  const uploadStore = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));

  function findUpload(id: string): Upload | undefined {
    return uploadStore.getState().uploads.find((upload) => upload.id === id);
  }

  function updateUpload(id: string, changes: Partial<Upload>): void {
    uploadStore.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }

  function removeUpload(id: string): void {
    findUpload(id)?.file.deleteCopy();
    uploadStore.setState(({ uploads }) => ({
      uploads: uploads.filter((upload) => upload.id !== id),
    }));
  }

  function cancelUpload(id: string): void {
    findUpload(id)?.abortController.abort();
    removeUpload(id);
  }

  function retryUpload(id: string): void {
    const upload = findUpload(id);
    if (!upload?.hasFailed) return;
    updateUpload(id, { progress: 0, hasFailed: false });
    void sendUpload(upload);
  }

  function handleSuccess(id: string): void {
    removeUpload(id);
    feedback.showSuccess('Document uploaded');
  }

  function handleFailure(id: string, error: ApiError): void {
    if (isTransientError(error)) updateUpload(id, { hasFailed: true });
    else removeUpload(id);

    const message = REFUSAL_MESSAGES[error.code];
    if (message) feedback.showToast({ tone: 'error', message });
    else feedback.showError(error, () => retryUpload(id));
  }

  async function sendUpload({ id, clientId, title, file, abortController }: Upload): Promise<void> {
    if ((file.sizeBytes ?? 0) > MAX_DOCUMENT_BYTES) {
      return handleFailure(id, { code: 'PAYLOAD_TOO_LARGE' });
    }
    const result = await api.uploadDocument({
      id,
      clientId,
      title,
      file,
      signal: abortController.signal,
      onProgress: (progress) => updateUpload(id, { progress }),
    });
    if (!findUpload(id)) return;
    if (result.ok) handleSuccess(id);
    else handleFailure(id, result.error);
  }

  async function startUpload(clientId: string): Promise<void> {
    const file = await adapters.documentPicker.pickFile(PICKER_MIME_TYPES).catch(() => {
      feedback.showToast({ tone: 'error', message: 'This file could not be opened. Try again.' });
      return null;
    });
    if (!file) return;

    const upload: Upload = {
      id: adapters.random.createUuid(),
      clientId,
      title: toDocumentTitle(file.name),
      progress: 0,
      hasFailed: false,
      file,
      abortController: new AbortController(),
    };
    uploadStore.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
    void sendUpload(upload);
  }

  stores.session.subscribe(({ session }, { session: previousSession }) => {
    if (session === previousSession) return;
    for (const { id } of uploadStore.getState().uploads) cancelUpload(id);
  });

  // Sync can deliver the document before the upload's response, or in place of a lost one.
  stores.records.subscribe(({ replica }) => {
    for (const { id } of uploadStore.getState().uploads) {
      if (replica.documents.has(id)) handleSuccess(id);
    }
  });

  return { uploadStore, startUpload, retryUpload, cancelUpload };
}
