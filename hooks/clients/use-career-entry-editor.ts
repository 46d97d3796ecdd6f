import { careerEntryInputSchema } from '@openside/domain';

import type { StackParamList } from '@/navigation/param-lists';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';

export function useCareerEntryEditor({
  clientId,
  careerEntryId,
}: StackParamList['CareerEntryEditor']): EditorOf<typeof careerEntryInputSchema> {
  return useRecordEditor({
    collection: 'careerEntries',
    schema: careerEntryInputSchema,
    noun: 'Spell',
    recordId: careerEntryId,
    getValues: (entry) => entry ?? { clientId, clubId: '', from: '' },
    deletionWarning: 'It will be removed from the client’s career.',
  });
}
