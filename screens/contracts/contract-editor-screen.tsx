import type { ReactElement } from 'react';

import { ClubField } from '@/components/clubs/club-field';
import { ExitFields, OptionFields } from '@/components/contracts/clause-fields';
import { Banner } from '@/components/feedback/banner';
import { DateField } from '@/components/forms/date-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import { NumberField } from '@/components/forms/text-field';
import { CONTRACT_STATUS_LABELS, CURRENCY_CODES } from '@/constants/labels/contracts';
import { useContractEditor } from '@/hooks/contracts/use-contract-editor';
import type { StackScreenProps } from '@/navigation/param-lists';
import { toChoices } from '@/utils/choices';

const CURRENCY_CHOICES = CURRENCY_CODES.map((code) => ({ value: code, label: code }));

export function ContractEditorScreen({ route }: StackScreenProps<'ContractEditor'>): ReactElement {
  const editor = useContractEditor(route.params);
  const { control } = editor.form;
  const isNew = route.params.contractId === undefined;

  return (
    <EditorLayout
      title={isNew ? 'New contract' : 'Edit contract'}
      subtitle={editor.clientName}
      editor={editor}
    >
      <ClubField control={control} name="clubId" label="Club" />
      <DateField
        control={control}
        name="startDate"
        label="Start date"
        suggestedDate={editor.suggestedStartDate}
      />
      <DateField
        control={control}
        name="guaranteedEndDate"
        label="Guaranteed end"
        suggestedDate={editor.suggestedEndDate}
      />
      {editor.overlappingClubName && (
        <Banner
          tone="warning"
          icon="layers-outline"
          title={`Overlaps the contract with ${editor.overlappingClubName}`}
          message="That is fine for a loan. Otherwise check the dates."
        />
      )}
      <NumberField
        control={control}
        name="salary"
        label="Salary"
        hint="Optional. Gross per year."
        inputMode="decimal"
      />
      {editor.hasSalary && (
        <OptionField
          control={control}
          name="currency"
          label="Currency"
          choices={CURRENCY_CHOICES}
        />
      )}
      <NumberField
        control={control}
        name="reminderLeadDays"
        label="Reminder (days before each deadline)"
      />
      {!isNew && (
        <OptionField
          control={control}
          name="status"
          label="Status"
          choices={toChoices(CONTRACT_STATUS_LABELS)}
        />
      )}
      <OptionFields control={control} />
      <ExitFields control={control} />
    </EditorLayout>
  );
}
