import { createGroupSelector } from './indexes';

export const selectDocumentsByClientId = createGroupSelector(
  'documents',
  (document) => document.clientId,
);
