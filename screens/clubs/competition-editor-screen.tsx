import { MAX_LEVEL, MIN_LEVEL } from '@openside/domain';
import type { ReactElement } from 'react';

import { CountryField } from '@/components/forms/country-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import { NAME_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { useCompetitionEditor } from '@/hooks/clubs/use-competition-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

const LEVEL_CHOICES = Array.from({ length: MAX_LEVEL - MIN_LEVEL + 1 }, (_, index) => ({
  value: MIN_LEVEL + index,
  label: String(MIN_LEVEL + index),
}));

export function CompetitionEditorScreen({
  route,
}: StackScreenProps<'CompetitionEditor'>): ReactElement {
  const editor = useCompetitionEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorLayout
      title={route.params.competitionId ? 'Edit competition' : 'New competition'}
      editor={editor}
    >
      <TextField control={control} name="name" label="Name" {...NAME_INPUT_PROPS} />
      <CountryField control={control} name="country" label="Country" includesHomeNations />
      <OptionField
        control={control}
        name="level"
        label="Level"
        hint="Level 1 is the highest. The Market suggests players from nearby levels."
        choices={LEVEL_CHOICES}
      />
    </EditorLayout>
  );
}
