import type { ClubList } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeletedState } from '@/components/feedback/empty-state';
import { ReplicaBoundary } from '@/components/feedback/replica-boundary';
import { BottomBar } from '@/components/layout/bottom-bar';
import { Screen } from '@/components/layout/screen';
import { Button, IconButton } from '@/components/primitives/button';
import { Section } from '@/components/primitives/section';
import { Column, Row } from '@/components/primitives/stack';
import { useListActions } from '@/hooks/lists/use-list-actions';
import { useListedPlayers } from '@/hooks/lists/use-listed-players';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRecord } from '@/hooks/use-replica';

import { AddPlayersSheet } from './add-players-sheet';
import { ListStatusCard } from './list-status-card';
import { ReorderablePlayers } from './reorderable-players';

interface ListDetailProps {
  listId: string;
  onBack?(): void;
  onDeleted(): void;
}

interface ListContentProps extends Omit<ListDetailProps, 'listId'> {
  list: ClubList;
}

function ListContent({ list, onBack, onDeleted }: ListContentProps): ReactElement {
  const navigation = useNavigation();
  const club = useRecord('clubs', list.clubId);
  const { deleteList, handleShare } = useListActions(list);
  const { players, movePlayer, removePlayer } = useListedPlayers(list.id);
  const picker = useDisclosure();

  const actions = (
    <>
      <IconButton
        label="Edit list"
        icon="create-outline"
        requiresConnection
        onPress={() => navigation.navigate('ListEditor', { listId: list.id })}
      />
      <IconButton
        label="Delete"
        icon="trash-outline"
        requiresConnection
        onPress={() => deleteList(onDeleted)}
      />
    </>
  );
  const header = (
    <Column gap="md">
      <ListStatusCard list={list} />
      <Section
        title="Players"
        count={players.length}
        action={
          <Button
            label="Add players"
            icon="add"
            variant="secondary"
            compact
            requiresConnection
            onPress={picker.handleOpen}
          />
        }
      />
    </Column>
  );

  return (
    <Screen title="List" subtitle={club?.name} onBack={onBack} actions={actions}>
      <ReorderablePlayers
        header={header}
        players={players}
        onMove={movePlayer}
        onRemove={removePlayer}
      />
      {players.some(({ summary }) => !summary.client.archived) && (
        <BottomBar>
          <Row>
            <Button
              label="Preview"
              icon="eye-outline"
              variant="secondary"
              onPress={() => navigation.navigate('ListPreview', { listId: list.id })}
            />
            <Button
              label="Share with club"
              icon="share-outline"
              fill
              requiresConnection
              onPress={handleShare}
            />
          </Row>
        </BottomBar>
      )}
      {picker.isOpen && (
        <AddPlayersSheet list={list} listedPlayers={players} onClose={picker.handleClose} />
      )}
    </Screen>
  );
}

/** A list, as a stack screen or as the detail pane of Lists. */
export function ListDetail({ listId, ...props }: ListDetailProps): ReactElement {
  const list = useRecord('lists', listId);
  if (list) return <ListContent list={list} {...props} />;
  return (
    <Screen title="List" onBack={props.onBack}>
      <ReplicaBoundary>
        <DeletedState noun="list" />
      </ReplicaBoundary>
    </Screen>
  );
}
