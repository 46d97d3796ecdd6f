import { noteInputSchema } from '@openside/domain';

import type { StackParamList } from '@/navigation/param-lists';
import { createFailure } from '@/services/api-result';

import { type EditorOf, useEditor } from '../forms/use-editor';
import { useQueuedRecord } from '../forms/use-queued-record';

export function useNoteEditor({
  noteId,
  rejectedMutationId,
}: StackParamList['NoteEditor']): EditorOf<typeof noteInputSchema> {
  const { record: note, saveEdit } = useQueuedRecord('notes', noteId, rejectedMutationId);
  const editor = useEditor({
    schema: noteInputSchema,
    initialValues: { body: note?.body ?? '' },
    saveValues: async ({ body }) =>
      note
        ? saveEdit({ collection: 'notes', record: { ...note, body } })
        : createFailure('RECORD_DELETED'),
  });
  return { ...editor, isDeleted: !note };
}
