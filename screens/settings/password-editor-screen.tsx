import type { ReactElement } from 'react';

import { NEXT_FIELD_PROPS } from '@/components/auth/input-props';
import { PasswordField } from '@/components/auth/password-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { Text } from '@/components/primitives/text';
import { usePasswordEditor } from '@/hooks/settings/use-password-editor';

export function PasswordEditorScreen(): ReactElement {
  const editor = usePasswordEditor();
  const { control } = editor.form;
  return (
    <EditorLayout title="Change password" editor={editor}>
      <Text color="textSecondary">You stay signed in here. Your other devices are signed out.</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        {...NEXT_FIELD_PROPS}
      />
      <PasswordField control={control} name="newPassword" label="New password" isNew />
    </EditorLayout>
  );
}
