import { type ClubList, formatDate, LIST_STATUSES, type ListStatus } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { LIST_STATUS_LABELS } from '@/constants/labels/lists';
import { useColors } from '@/hooks/use-theme';

export function ListStatusStepper({ list }: { list: ClubList }): ReactElement {
  const colors = useColors();
  const currentIndex = LIST_STATUSES.indexOf(list.status);
  const timestamps: Partial<Record<ListStatus, string | null>> = {
    sent: list.sentAt,
    opened: list.openedAt,
  };

  /** Renders one half of the line that leads to the step at `index`. */
  function renderConnector(index: number): ReactElement {
    const isBetweenSteps = index > 0 && index < LIST_STATUSES.length;
    const backgroundColor = index <= currentIndex ? colors.actionPrimary : colors.borderStrong;
    return <View style={[styles.connector, isBetweenSteps && { backgroundColor }]} />;
  }

  return (
    <Row
      accessible
      aria-label={`Status: ${LIST_STATUS_LABELS[list.status]}`}
      gap="none"
      align="flex-start"
    >
      {LIST_STATUSES.map((status, index) => {
        const timestamp = timestamps[status];
        // A null timestamp on an earlier step means that the list skipped it.
        const isReached = index <= currentIndex && timestamp !== null;
        const color = isReached ? 'textPrimary' : 'textSecondary';
        return (
          <Column key={status} fill>
            <Row gap="xs">
              {renderConnector(index)}
              <Icon
                name={isReached ? 'checkmark-circle' : 'ellipse-outline'}
                size="lg"
                color={color}
              />
              {renderConnector(index + 1)}
            </Row>
            <Text
              variant={index === currentIndex ? 'chip' : 'subtitle'}
              color={color}
              align="center"
            >
              {LIST_STATUS_LABELS[status]}
            </Text>
            {timestamp && (
              <Text variant="caption" color="textSecondary" align="center">
                {formatDate(timestamp)}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, height: 2 },
});
