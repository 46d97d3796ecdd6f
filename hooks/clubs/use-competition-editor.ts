import { competitionInputSchema, MIN_LEVEL } from '@openside/domain';

import type { StackParamList } from '@/navigation/param-lists';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';

export function useCompetitionEditor({
  competitionId,
  newCompetitionId,
  initialName = '',
}: StackParamList['CompetitionEditor']): EditorOf<typeof competitionInputSchema> {
  return useRecordEditor({
    collection: 'competitions',
    schema: competitionInputSchema,
    noun: 'Competition',
    recordId: competitionId,
    newRecordId: newCompetitionId,
    getValues: (competition) => competition ?? { name: initialName, country: '', level: MIN_LEVEL },
    deletionWarning: 'A competition can be deleted only when no club plays in it.',
  });
}
