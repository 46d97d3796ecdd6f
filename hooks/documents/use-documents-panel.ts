import { type ClientDocument, compareStrings } from '@openside/domain';
import { useStore } from 'zustand';

import type { Upload } from '@/services/documents/upload-service';
import { selectDocumentsByClientId } from '@/stores/selectors/documents';

import { useReplica } from '../use-replica';
import { useServices } from '../use-services';

export type UploadItem = Pick<Upload, 'id' | 'title' | 'progress' | 'hasFailed'>;

interface DocumentsPanel {
  /** Newest first. */
  documents: ClientDocument[];
  uploads: UploadItem[];
  startUpload(): Promise<void>;
  retryUpload(id: string): void;
  cancelUpload(id: string): void;
  deleteDocument(document: ClientDocument): Promise<void>;
}

export function useDocumentsPanel(clientId: string): DocumentsPanel {
  const { documents: documentService, feedback, records } = useServices();
  const documents = useReplica(selectDocumentsByClientId).get(clientId) ?? [];
  const { uploads } = useStore(documentService.uploadStore);

  return {
    documents: [...documents].sort((left, right) =>
      compareStrings(right.uploadedAt, left.uploadedAt),
    ),
    uploads: uploads.filter((upload) => upload.clientId === clientId),
    startUpload: () => documentService.startUpload(clientId),
    retryUpload: documentService.retryUpload,
    cancelUpload: documentService.cancelUpload,
    deleteDocument: ({ id, title }) =>
      feedback.runDeletion({
        noun: 'Document',
        warning: `“${title}” is removed for the whole agency. This cannot be undone.`,
        deleteRecord: () => records.deleteRecord('documents', id),
      }),
  };
}
