import type { ReactElement } from 'react';

import { CountryField } from '@/components/forms/country-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import { TextField } from '@/components/forms/text-field';
import { ELIGIBILITY_STATUS_LABELS } from '@/constants/labels/clients';
import { useEligibilityEditor } from '@/hooks/clients/use-eligibility-editor';
import type { StackScreenProps } from '@/navigation/param-lists';
import { toChoices } from '@/utils/choices';

export function EligibilityEditorScreen({
  route,
}: StackScreenProps<'EligibilityEditor'>): ReactElement {
  const editor = useEligibilityEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorLayout
      title={route.params.eligibilityId ? 'Edit eligibility' : 'New eligibility'}
      editor={editor}
    >
      <CountryField control={control} name="country" label="Country" includesHomeNations />
      <OptionField
        control={control}
        name="status"
        label="Status"
        choices={toChoices(ELIGIBILITY_STATUS_LABELS)}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="For example: grandmother born in Cork."
        multiline
      />
    </EditorLayout>
  );
}
