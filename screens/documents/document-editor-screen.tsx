import type { ReactElement } from 'react';

import { EditorLayout } from '@/components/forms/editor-layout';
import { TextField } from '@/components/forms/text-field';
import { useDocumentEditor } from '@/hooks/documents/use-document-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

export function DocumentEditorScreen({ route }: StackScreenProps<'DocumentEditor'>): ReactElement {
  const editor = useDocumentEditor(route.params.documentId);

  return (
    <EditorLayout title="Rename document" editor={editor}>
      <TextField
        control={editor.form.control}
        name="title"
        label="Title"
        autoFocus
        returnKeyType="done"
      />
    </EditorLayout>
  );
}
