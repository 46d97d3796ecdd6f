import type { ReactElement } from 'react';

import { ClientField } from '@/components/clients/client-field';
import { ClubField } from '@/components/clubs/club-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { TextField } from '@/components/forms/text-field';
import { OpportunityField } from '@/components/lists/opportunity-field';
import { useListEditor } from '@/hooks/lists/use-list-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

export function ListEditorScreen({ route }: StackScreenProps<'ListEditor'>): ReactElement {
  const editor = useListEditor(route.params);
  const { control } = editor.form;
  const isNew = route.params.listId === undefined;

  return (
    <EditorLayout
      title={isNew ? 'New list' : 'Edit list'}
      subtitle={editor.fixedClubName}
      saveLabel={isNew ? 'Create list' : 'Save'}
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
      {(editor.opportunityChoices.length > 0 || editor.opportunityId) && (
        <OpportunityField
          control={control}
          name="opportunityId"
          label="Opportunity"
          hint="With an opportunity, the players are put forward and the club can answer for each one."
          isOptional
          rows={editor.opportunityChoices}
        />
      )}
      <TextField control={control} name="name" label="Name" hint="The club sees this name." />
      {isNew && <ClientField control={control} name="clientIds" label="Players" />}
    </EditorLayout>
  );
}
