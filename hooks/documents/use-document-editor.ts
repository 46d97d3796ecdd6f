import { documentInputSchema } from '@openside/domain';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';

export function useDocumentEditor(documentId: string): EditorOf<typeof documentInputSchema> {
  return useRecordEditor({
    collection: 'documents',
    schema: documentInputSchema,
    noun: 'Document',
    recordId: documentId,
    getValues: (document) => ({ title: document?.title ?? '' }),
  });
}
