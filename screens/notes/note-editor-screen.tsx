import type { ReactElement } from 'react';

import { EditorLayout } from '@/components/forms/editor-layout';
import { TextField } from '@/components/forms/text-field';
import { useNoteEditor } from '@/hooks/notes/use-note-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

export function NoteEditorScreen({ route }: StackScreenProps<'NoteEditor'>): ReactElement {
  const editor = useNoteEditor(route.params);
  return (
    <EditorLayout title="Edit note" worksOffline editor={editor}>
      <TextField control={editor.form.control} name="body" label="Note" multiline autoFocus />
    </EditorLayout>
  );
}
