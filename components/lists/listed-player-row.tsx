import { getPositionLabel } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/primitives/action-sheet';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { ListRow } from '@/components/primitives/list-row';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SUBMISSION_STATUS_LABELS, SUBMISSION_STATUS_TONES } from '@/constants/labels/market';
import { SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { ListedPlayer } from '@/stores/selectors/lists';
import { getClubLabel } from '@/utils/client-labels';
import { joinDetails } from '@/utils/format';

import { DragHandle } from './drag-handle';

function PlayerBadge({ summary, submission }: ListedPlayer): ReactElement | null {
  if (summary.client.archived) return <Badge label="Archived" tone="warning" />;
  const status = submission?.status;
  if (!status || status === 'put_forward') return null;
  return <Badge label={SUBMISSION_STATUS_LABELS[status]} tone={SUBMISSION_STATUS_TONES[status]} />;
}

interface ListedPlayerRowProps {
  player: ListedPlayer;
  index: number;
  playerCount: number;
  onMove(toIndex: number): void;
  onRemove(): void;
}

export function ListedPlayerRow({
  player,
  index,
  playerCount,
  onMove,
  onRemove,
}: ListedPlayerRowProps): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { summary, submission } = player;
  const { client, name } = summary;

  return (
    <Card gap="none" style={styles.card}>
      <Column fill>
        <ListRow
          title={name}
          subtitle={joinDetails(
            client.positions.map(getPositionLabel).join(', '),
            getClubLabel(summary),
          )}
          leading={
            <Text variant="rowTitle" color="textSecondary" align="center" style={styles.rank}>
              {index + 1}
            </Text>
          }
          trailing={<PlayerBadge {...player} />}
          hasChevron={false}
          onPress={menu.handleOpen}
        />
      </Column>
      <DragHandle label={`Reorder ${name}`} index={index} rowCount={playerCount} onMove={onMove} />
      {menu.isOpen && (
        <ActionSheet
          title={name}
          onClose={menu.handleClose}
          actions={[
            submission && {
              label: 'Log the club’s answer',
              icon: 'chatbubble-ellipses-outline',
              requiresConnection: true,
              onPress: () => navigation.navigate('AnswerEditor', { submissionId: submission.id }),
            },
            {
              label: 'Open record',
              icon: 'person-outline',
              onPress: () => navigation.navigate('ClientDetail', { clientId: client.id }),
            },
            index > 0 && {
              label: 'Move up',
              icon: 'arrow-up-outline',
              requiresConnection: true,
              onPress: () => onMove(index - 1),
            },
            index < playerCount - 1 && {
              label: 'Move down',
              icon: 'arrow-down-outline',
              requiresConnection: true,
              onPress: () => onMove(index + 1),
            },
            {
              label: 'Remove from list',
              description: submission && 'The player stays put forward',
              icon: 'remove-circle-outline',
              tone: 'error',
              requiresConnection: true,
              onPress: onRemove,
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: SPACING.sm, padding: 0 },
  rank: { minWidth: SPACING.lg },
});
