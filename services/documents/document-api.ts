import type { ClientDocument, DocumentLink } from '@openside/domain';

import type { PickedFile } from '@/platform/document-picker';

import type { ApiResult } from '../api-result';
import type { CoreServices } from '../core-services';
import { TRANSFER_TIMEOUT_MS } from '../http-client';

interface UploadRequest extends Pick<ClientDocument, 'id' | 'clientId' | 'title'> {
  file: PickedFile;
  signal: AbortSignal;
  /** `progress` is in 0..1, or null when the total size is unknown. */
  onProgress(progress: number | null): void;
}

export interface DocumentApi {
  /** Repeating a call with the same `id` stores one document. */
  uploadDocument(request: UploadRequest): Promise<ApiResult<ClientDocument>>;
  requestLink(documentId: string): Promise<ApiResult<DocumentLink>>;
}

export function createDocumentApi({ http, records }: CoreServices): DocumentApi {
  return {
    uploadDocument: ({ id, clientId, title, file, signal, onProgress }) =>
      records.sendRecordRequest('documents', {
        method: 'POST',
        url: `/clients/${clientId}/documents`,
        data: file.createUploadBody({ id, title }),
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        // React Native reports an unknown total as -1, with `lengthComputable` still true.
        onUploadProgress: ({ loaded, total = 0 }) => onProgress(total > 0 ? loaded / total : null),
      }),
    requestLink: (documentId) => http.sendRequest({ url: `/documents/${documentId}/link` }),
  };
}
