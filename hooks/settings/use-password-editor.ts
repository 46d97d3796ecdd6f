import { passwordChangeSchema } from '@openside/domain';

import { assignErrorToField } from '@/services/auth/field-errors';

import { type EditorOf, useEditor } from '../forms/use-editor';
import { useServices } from '../use-services';

export function usePasswordEditor(): EditorOf<typeof passwordChangeSchema> {
  const { auth, feedback } = useServices();
  return useEditor({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    saveValues: async (change) =>
      assignErrorToField(await auth.changePassword(change), 'WRONG_PASSWORD', 'currentPassword'),
    onSaved: () => feedback.showSuccess('Password changed'),
  });
}
