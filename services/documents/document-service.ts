import type { CoreServices } from '../core-services';

export type DocumentService = object;

export function createDocumentService(_core: CoreServices): DocumentService {
  return {};
}
