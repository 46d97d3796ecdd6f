import { INVITE_VALIDITY_DAYS } from '@openside/domain';
import type { ReactElement } from 'react';

import { EditorLayout } from '@/components/forms/editor-layout';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { Text } from '@/components/primitives/text';
import { useInviteEditor } from '@/hooks/team/use-invite-editor';

export function InviteEditorScreen(): ReactElement {
  const editor = useInviteEditor();
  return (
    <EditorLayout title="Invite an agent" saveLabel="Send invitation" editor={editor}>
      <Text color="textSecondary">
        Agents see all of the agency’s clients, with their contracts and documents.
      </Text>
      <TextField
        control={editor.form.control}
        name="email"
        label="E-mail"
        hint={`This address gets a link that is valid for ${INVITE_VALIDITY_DAYS} days.`}
        {...EMAIL_INPUT_PROPS}
      />
    </EditorLayout>
  );
}
