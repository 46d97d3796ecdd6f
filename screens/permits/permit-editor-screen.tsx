import { FRENCH_PERMIT_LEAD_DAYS } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { CountryField } from '@/components/forms/country-field';
import { DateField } from '@/components/forms/date-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import { NumberField, TextField } from '@/components/forms/text-field';
import { PERMIT_KIND_LABELS } from '@/constants/labels/contracts';
import { usePermitEditor } from '@/hooks/permits/use-permit-editor';
import type { StackScreenProps } from '@/navigation/param-lists';
import { toChoices } from '@/utils/choices';

export function PermitEditorScreen({ route }: StackScreenProps<'PermitEditor'>): ReactElement {
  const editor = usePermitEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorLayout title={route.params.permitId ? 'Edit permit' : 'New permit'} editor={editor}>
      <OptionField
        control={control}
        name="kind"
        label="Kind"
        choices={toChoices(PERMIT_KIND_LABELS)}
      />
      <CountryField control={control} name="country" label="Country" />
      <TextField
        control={control}
        name="number"
        label="Number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="issueDate" label="Issue date" />
      <DateField control={control} name="expiryDate" label="Expiry date" />
      <NumberField
        control={control}
        name="reminderLeadDays"
        label="Reminder (days before expiry)"
      />
      {editor.handleUseFrenchLeadDays && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title="Renew early in France"
          message={`Online renewal runs from ${FRENCH_PERMIT_LEAD_DAYS} to 60 days before expiry.`}
          action={{
            label: `Use ${FRENCH_PERMIT_LEAD_DAYS} days`,
            onPress: editor.handleUseFrenchLeadDays,
          }}
        />
      )}
    </EditorLayout>
  );
}
