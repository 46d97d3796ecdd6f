import { profileSchema } from '@openside/domain';

import { type EditorOf, useEditor } from '../forms/use-editor';
import { useCurrentAgent } from '../use-current-agent';
import { useServices } from '../use-services';

export function useProfileEditor(): EditorOf<typeof profileSchema> {
  const { feedback, records } = useServices();
  const { id, name, updatedAt } = useCurrentAgent();
  return useEditor({
    schema: profileSchema,
    initialValues: { name },
    saveValues: (values) => records.updateRecord('agents', { ...values, id, updatedAt }),
    onSaved: () => feedback.showSuccess('Name saved'),
  });
}
