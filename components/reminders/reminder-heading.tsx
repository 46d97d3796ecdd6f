import type { Reminder } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/primitives/badge';
import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';
import { formatCount, formatTimestamp } from '@/utils/format';

interface ReminderHeadingProps {
  reminder: Reminder;
}

export function ReminderHeading({
  reminder: { triggerTime, deadlines },
}: ReminderHeadingProps): ReactElement {
  const today = useToday();
  return (
    <Row style={styles.heading}>
      <Icon name="notifications-outline" size="sm" color="textSecondary" />
      <Text role="heading" variant="rowTitle">
        {formatTimestamp(triggerTime, today)}
      </Text>
      {deadlines.length > 1 && <Badge label={formatCount(deadlines.length, 'deadline')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
});
