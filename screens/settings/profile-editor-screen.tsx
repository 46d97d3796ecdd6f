import type { ReactElement } from 'react';

import { EditorLayout } from '@/components/forms/editor-layout';
import { NAME_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { useProfileEditor } from '@/hooks/settings/use-profile-editor';

export function ProfileEditorScreen(): ReactElement {
  const editor = useProfileEditor();
  return (
    <EditorLayout title="Change name" editor={editor}>
      <TextField
        control={editor.form.control}
        name="name"
        label="Your name"
        autoComplete="name"
        {...NAME_INPUT_PROPS}
      />
    </EditorLayout>
  );
}
