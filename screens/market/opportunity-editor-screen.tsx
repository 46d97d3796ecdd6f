import { MAX_LEVEL, MIN_LEVEL } from '@openside/domain';
import type { ReactElement } from 'react';

import { PositionField } from '@/components/clients/position-field';
import { ClubField } from '@/components/clubs/club-field';
import { DateField } from '@/components/forms/date-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import { TextField } from '@/components/forms/text-field';
import { useOpportunityEditor } from '@/hooks/market/use-opportunity-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

const LEVEL_CHOICES = Array.from({ length: MAX_LEVEL - MIN_LEVEL + 1 }, (_, index) => ({
  value: MIN_LEVEL + index,
  label: String(MIN_LEVEL + index),
}));

export function OpportunityEditorScreen({
  route,
}: StackScreenProps<'OpportunityEditor'>): ReactElement {
  const editor = useOpportunityEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorLayout
      title={route.params.opportunityId ? 'Edit opportunity' : 'New opportunity'}
      subtitle={editor.fixedClubName}
      editor={editor}
    >
      {!editor.fixedClubName && (
        <ClubField
          control={control}
          name="clubId"
          label="Club"
          onSelect={editor.handleSelectClub}
        />
      )}
      <PositionField control={control} name="position" label="Position" />
      <OptionField
        control={control}
        name="minLevel"
        label="Highest level"
        choices={LEVEL_CHOICES}
      />
      <OptionField
        control={control}
        name="maxLevel"
        label="Lowest level"
        hint="Level 1 is the top division. Suggestions reach one level beyond this range."
        choices={LEVEL_CHOICES}
      />
      <DateField control={control} name="deadline" label="Deadline" isOptional />
      <TextField
        control={control}
        name="requirements"
        label="Requirements"
        placeholder="Profile, budget, start date…"
        multiline
      />
    </EditorLayout>
  );
}
