import { getDefaultLevelRange, opportunityInputSchema } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import type { StackParamList } from '@/navigation/param-lists';
import { selectClubSummaries } from '@/stores/selectors/clubs';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useOpportunityLists } from '../lists/use-list-summaries';
import { useRecord, useReplica } from '../use-replica';
import { useSubmittedPlayers } from './use-submissions';

interface OpportunityEditor extends EditorOf<typeof opportunityInputSchema> {
  /** Set once the opportunity has a list or a submission, after which its club cannot change. */
  fixedClubName: string | undefined;
  handleSelectClub(clubId: string): void;
}

export function useOpportunityEditor({
  opportunityId,
}: StackParamList['OpportunityEditor']): OpportunityEditor {
  const navigation = useNavigation();
  const clubSummaries = useReplica(selectClubSummaries);
  const storedClub = useRecord('clubs', useRecord('opportunities', opportunityId)?.clubId);
  const submissionCount = useSubmittedPlayers(opportunityId).length;
  const listCount = useOpportunityLists(opportunityId).length;
  const editor = useRecordEditor({
    collection: 'opportunities',
    schema: opportunityInputSchema,
    noun: 'Opportunity',
    recordId: opportunityId,
    getValues: (opportunity) =>
      opportunity ?? { clubId: '', position: '', deadline: null, requirements: '' },
    onSaved({ id }) {
      if (!opportunityId) navigation.navigate('OpportunityDetail', { opportunityId: id });
    },
  });

  const currentClubId = useWatch({ control: editor.form.control, name: 'clubId' });

  function handleSelectClub(clubId: string): void {
    if (clubId === currentClubId) return;
    const clubLevel = clubSummaries.find(({ club }) => club.id === clubId)?.competition?.level;
    const { minLevel, maxLevel } = getDefaultLevelRange(clubLevel);
    editor.form.setValue('minLevel', minLevel);
    editor.form.setValue('maxLevel', maxLevel, { shouldValidate: true });
  }

  return {
    ...editor,
    fixedClubName: submissionCount + listCount > 0 ? storedClub?.name : undefined,
    handleSelectClub,
  };
}
