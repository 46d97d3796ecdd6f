import type { ReactElement } from 'react';

import { EditorLayout } from '@/components/forms/editor-layout';
import { OptionField } from '@/components/forms/option-field';
import { TextField } from '@/components/forms/text-field';
import { Avatar } from '@/components/primitives/avatar';
import { Button } from '@/components/primitives/button';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { SUBMISSION_STATUS_LABELS } from '@/constants/labels/market';
import { useAnswerEditor } from '@/hooks/market/use-answer-editor';
import type { StackScreenProps } from '@/navigation/param-lists';
import { toChoices } from '@/utils/choices';
import { getClubLabel } from '@/utils/client-labels';

export function AnswerEditorScreen({
  route,
  navigation,
}: StackScreenProps<'AnswerEditor'>): ReactElement {
  const editor = useAnswerEditor(route.params);
  const { player } = editor;
  const { control } = editor.form;

  return (
    <EditorLayout title="Club’s answer" subtitle={editor.opportunityLabel} editor={editor}>
      {player && (
        <RowGroup>
          <ListRow
            title={player.name}
            subtitle={getClubLabel(player)}
            leading={<Avatar name={player.name} />}
            onPress={() => navigation.navigate('ClientDetail', { clientId: player.client.id })}
          />
        </RowGroup>
      )}
      <OptionField
        control={control}
        name="status"
        label="Status"
        choices={toChoices(SUBMISSION_STATUS_LABELS)}
      />
      <TextField
        control={control}
        name="clubComment"
        label="Comment"
        placeholder="What did the club say?"
        hint="Only the agency sees this."
        multiline
      />
      {!editor.isDeleted && (
        <Button
          label="Withdraw player"
          icon="person-remove-outline"
          variant="destructive"
          compact
          requiresConnection
          onPress={editor.handleWithdraw}
        />
      )}
    </EditorLayout>
  );
}
