import { inviteInputSchema } from '@openside/domain';

import { assignErrorToField } from '@/services/auth/field-errors';

import { type EditorOf, useEditor } from '../forms/use-editor';
import { useServices } from '../use-services';

export function useInviteEditor(): EditorOf<typeof inviteInputSchema> {
  const { feedback, team } = useServices();
  return useEditor({
    schema: inviteInputSchema,
    initialValues: { email: '' },
    saveValues: async ({ email }) =>
      assignErrorToField(await team.inviteAgent(email), 'AGENT_EXISTS', 'email'),
    onSaved: ({ email }) => feedback.showSuccess(`Invitation sent to ${email}`),
  });
}
