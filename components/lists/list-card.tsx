import { type ClubList, formatDate } from '@openside/domain';
import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { PressableCard } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { LIST_STATUS_LABELS, LIST_STATUS_TONES } from '@/constants/labels/lists';
import type { ListSummary } from '@/stores/selectors/lists';
import { formatCount, joinDetails } from '@/utils/format';

function getLatestEventLabel({ sentAt, openedAt }: ClubList): string | null {
  if (openedAt) return `Opened ${formatDate(openedAt)}`;
  return sentAt && `Sent ${formatDate(sentAt)}`;
}

interface ListCardProps {
  summary: ListSummary;
  isSelected: boolean;
  onPress(listId: string): void;
}

export const ListCard = memo(function ListCard({
  summary,
  isSelected,
  onPress,
}: ListCardProps): ReactElement {
  const { list, clubName, clientIds } = summary;

  return (
    <PressableCard isSelected={isSelected} onPress={() => onPress(list.id)}>
      <Row gap="md">
        <Avatar name={clubName} />
        <Column fill gap="xs">
          <Column>
            <Text variant="rowTitle" numberOfLines={2}>
              {list.name}
            </Text>
            <Text variant="subtitle" color="textSecondary" numberOfLines={2}>
              {joinDetails(clubName, getLatestEventLabel(list))}
            </Text>
          </Column>
          <Row gap="xs" wrap>
            <Badge label={LIST_STATUS_LABELS[list.status]} tone={LIST_STATUS_TONES[list.status]} />
            <Badge label={formatCount(clientIds.length, 'player')} />
          </Row>
        </Column>
      </Row>
    </PressableCard>
  );
});
