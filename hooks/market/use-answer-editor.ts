import { type ClientSummary, getPositionLabel, submissionInputSchema } from '@openside/domain';

import type { StackParamList } from '@/navigation/param-lists';
import { joinDetails } from '@/utils/format';

import { useClientSummary } from '../clients/use-client-summaries';
import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useRecord } from '../use-replica';
import { useServices } from '../use-services';

interface AnswerEditor extends EditorOf<typeof submissionInputSchema> {
  player: ClientSummary | undefined;
  opportunityLabel: string;
  handleWithdraw(): Promise<void>;
}

export function useAnswerEditor({ submissionId }: StackParamList['AnswerEditor']): AnswerEditor {
  const { feedback, records } = useServices();
  const submission = useRecord('submissions', submissionId);
  const opportunity = useRecord('opportunities', submission?.opportunityId);
  const club = useRecord('clubs', opportunity?.clubId);
  const editor = useRecordEditor({
    collection: 'submissions',
    schema: submissionInputSchema,
    noun: 'Answer',
    recordId: submissionId,
    getValues: (stored) => stored ?? { opportunityId: '', clientId: '' },
  });

  async function handleWithdraw(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Withdraw this player?',
      message: 'The player leaves this opportunity and its lists. The club’s answer is deleted.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await feedback.runAction(
      () => records.deleteRecord('submissions', submissionId),
      () => {
        editor.closeEditor();
        feedback.showSuccess('Player withdrawn');
      },
    );
  }

  return {
    ...editor,
    player: useClientSummary(submission?.clientId ?? ''),
    opportunityLabel: joinDetails(
      club?.name,
      opportunity && getPositionLabel(opportunity.position),
    ),
    handleWithdraw,
  };
}
