import { profileSchema } from '@openside/domain';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useCurrentAgent } from '../use-current-agent';

export function useProfileEditor(): EditorOf<typeof profileSchema> {
  return useRecordEditor({
    collection: 'agents',
    schema: profileSchema,
    noun: 'Name',
    recordId: useCurrentAgent().id,
    getValues: (agent) => ({ name: agent?.name ?? '' }),
  });
}
