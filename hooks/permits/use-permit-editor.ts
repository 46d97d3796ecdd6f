import {
  DEFAULT_PERMIT_LEAD_DAYS,
  FRENCH_PERMIT_LEAD_DAYS,
  permitInputSchema,
} from '@openside/domain';
import { useWatch } from 'react-hook-form';

import type { StackParamList } from '@/navigation/param-lists';

import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';

interface PermitEditor extends EditorOf<typeof permitInputSchema> {
  /** Set for a French permit whose reminder would come after online renewal opens. */
  handleUseFrenchLeadDays: (() => void) | undefined;
}

export function usePermitEditor({
  clientId,
  permitId,
}: StackParamList['PermitEditor']): PermitEditor {
  const editor = useRecordEditor({
    collection: 'permits',
    schema: permitInputSchema,
    noun: 'Permit',
    recordId: permitId,
    getValues: (permit) =>
      permit ?? {
        clientId,
        kind: 'work_permit' as const,
        country: '',
        number: '',
        issueDate: '',
        expiryDate: '',
        reminderLeadDays: DEFAULT_PERMIT_LEAD_DAYS,
      },
    deletionWarning: 'Its expiry reminder is cancelled too.',
  });
  const { control, setValue } = editor.form;
  const [country, leadDays] = useWatch({ control, name: ['country', 'reminderLeadDays'] });

  function applyFrenchLeadDays(): void {
    setValue('reminderLeadDays', FRENCH_PERMIT_LEAD_DAYS, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const isReminderLate = country === 'FR' && (leadDays ?? 0) < FRENCH_PERMIT_LEAD_DAYS;
  return { ...editor, handleUseFrenchLeadDays: isReminderLate ? applyFrenchLeadDays : undefined };
}
