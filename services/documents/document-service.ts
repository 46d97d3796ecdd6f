import type { CoreServices } from '../core-services';
import { createDocumentApi } from './document-api';
import { createDocumentViewer, type DocumentViewer } from './document-viewer';
import { createUploadService, type UploadService } from './upload-service';

export interface DocumentService extends UploadService {
  createViewer(documentId: string): DocumentViewer;
}

export function createDocumentService(core: CoreServices): DocumentService {
  const api = createDocumentApi(core);
  return {
    ...createUploadService(core, api),
    createViewer: (documentId) => createDocumentViewer(core.adapters, api, documentId),
  };
}
