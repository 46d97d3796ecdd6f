import { eligibilityInputSchema } from '@openside/domain';

import type { StackParamList } from '@/navigation/param-lists';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';

export function useEligibilityEditor({
  clientId,
  eligibilityId,
}: StackParamList['EligibilityEditor']): EditorOf<typeof eligibilityInputSchema> {
  return useRecordEditor({
    collection: 'eligibilities',
    schema: eligibilityInputSchema,
    noun: 'Eligibility',
    recordId: eligibilityId,
    getValues: (eligibility) =>
      eligibility ?? { clientId, country: '', status: 'eligible' as const },
    deletionWarning: 'The client will no longer be listed for this country.',
  });
}
