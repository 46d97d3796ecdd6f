import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { EmptyState } from '@/components/feedback/empty-state';
import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { ListedPlayer } from '@/stores/selectors/lists';

import { ListedPlayerRow } from './listed-player-row';

const DRAG_ACTIVATION_DISTANCE = 4;

interface ReorderablePlayersProps {
  header: ReactElement;
  players: ListedPlayer[];
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(player: ListedPlayer): void;
}

export function ReorderablePlayers({
  header,
  players,
  onMove,
  onRemove,
}: ReorderablePlayersProps): ReactElement {
  const { gutter, bottomPadding } = useLayout();
  // Only vertical movement activates the gesture, which leaves the back swipe to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );

  return (
    <ReorderableList
      data={players}
      keyExtractor={({ summary }) => summary.client.id}
      renderItem={({ item, index }) => (
        <ListedPlayerRow
          player={item}
          index={index}
          playerCount={players.length}
          onMove={(toIndex) => onMove(index, toIndex)}
          onRemove={() => onRemove(item)}
        />
      )}
      panGesture={panGesture}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingBottom: bottomPadding },
      ]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon="people-outline"
          title="No players yet"
          message="Add the players that you want to offer, then share the list with the club."
        />
      }
      onReorder={({ from, to }) => onMove(from, to)}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_WIDTHS.content, alignSelf: 'center' },
  header: { paddingBottom: SPACING.sm },
});
