import type { ReactElement } from 'react';

import { ClubField } from '@/components/clubs/club-field';
import { DateField } from '@/components/forms/date-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { NumberField } from '@/components/forms/text-field';
import { useCareerEntryEditor } from '@/hooks/clients/use-career-entry-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

export function CareerEntryEditorScreen({
  route,
}: StackScreenProps<'CareerEntryEditor'>): ReactElement {
  const editor = useCareerEntryEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorLayout title={route.params.careerEntryId ? 'Edit spell' : 'New spell'} editor={editor}>
      <ClubField control={control} name="clubId" label="Club" />
      <DateField control={control} name="from" label="From" />
      <DateField
        control={control}
        name="to"
        label="To"
        hint="Leave empty for the current club."
        isOptional
      />
      <NumberField control={control} name="appearances" label="Appearances" />
    </EditorLayout>
  );
}
