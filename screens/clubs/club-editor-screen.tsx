import type { ReactElement } from 'react';

import { CompetitionField } from '@/components/clubs/competition-field';
import { Banner } from '@/components/feedback/banner';
import { CountryField } from '@/components/forms/country-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { Section } from '@/components/primitives/section';
import { useClubEditor } from '@/hooks/clubs/use-club-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

export function ClubEditorScreen({ route }: StackScreenProps<'ClubEditor'>): ReactElement {
  const editor = useClubEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorLayout title={route.params.clubId ? 'Edit club' : 'New club'} editor={editor}>
      <TextField control={control} name="name" label="Name" {...NAME_INPUT_PROPS} />
      {editor.hasDuplicateName && (
        <Banner tone="warning" icon="copy-outline" title="A club with this name already exists" />
      )}
      <CompetitionField
        control={control}
        name="competitionId"
        label="Competition"
        hint="Its level decides which players the Market suggests."
        isOptional
        onSelect={editor.handleSelectCompetition}
      />
      <CountryField control={control} name="country" label="Country" includesHomeNations />
      <Section title="Contact" />
      <TextField control={control} name="contactName" label="Contact name" {...NAME_INPUT_PROPS} />
      <TextField
        control={control}
        name="contactEmail"
        label="Contact e-mail"
        {...EMAIL_INPUT_PROPS}
      />
      <TextField control={control} name="contactPhone" label="Contact phone" inputMode="tel" />
    </EditorLayout>
  );
}
