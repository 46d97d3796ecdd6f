import { clubInputSchema, toCompactKey } from '@openside/domain';
import { useWatch } from 'react-hook-form';

import type { StackParamList } from '@/navigation/param-lists';
import { selectClubSummaries } from '@/stores/selectors/clubs';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useReplica } from '../use-replica';

interface ClubEditor extends EditorOf<typeof clubInputSchema> {
  hasDuplicateName: boolean;
  /** Gives a club without a country the country of its competition. */
  handleSelectCompetition(competitionId: string): void;
}

export function useClubEditor({
  clubId,
  newClubId,
  initialName = '',
}: StackParamList['ClubEditor']): ClubEditor {
  const editor = useRecordEditor({
    collection: 'clubs',
    schema: clubInputSchema,
    noun: 'Club',
    recordId: clubId,
    newRecordId: newClubId,
    getValues: (club) =>
      club ?? {
        name: initialName,
        country: '',
        competitionId: null,
        contactName: null,
        contactEmail: null,
        contactPhone: null,
      },
    deletionWarning:
      'A club can be deleted only when no client, contract, opportunity or list refers to it.',
  });
  const { control, getValues, setValue } = editor.form;
  const competitions = useReplica((replica) => replica.competitions);
  const clubSummaries = useReplica(selectClubSummaries);
  const nameKey = toCompactKey(useWatch({ control, name: 'name' }));

  function handleSelectCompetition(competitionId: string): void {
    const country = competitions.get(competitionId)?.country;
    if (country && !getValues('country')) {
      setValue('country', country, { shouldDirty: true, shouldValidate: true });
    }
  }

  return {
    ...editor,
    handleSelectCompetition,
    hasDuplicateName:
      nameKey !== '' &&
      clubSummaries.some(
        ({ club, searchKey }) => searchKey === nameKey && club.id !== editor.recordId,
      ),
  };
}
