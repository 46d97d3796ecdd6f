import { type CalendarDate, formatDate } from '@openside/domain';
import type { ReactElement } from 'react';

import { Badge } from '@/components/primitives/badge';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TONE_COLORS } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';
import { getDeadlineTone } from '@/utils/deadline-labels';
import { formatRelativeDate } from '@/utils/format';

interface DeadlineDateProps {
  date: CalendarDate;
  /** The red badge that replaces the day count once `date` has passed. */
  pastLabel: string;
}

export function DeadlineDate({ date, pastLabel }: DeadlineDateProps): ReactElement {
  const today = useToday();
  return (
    <Column align="flex-end">
      <Text variant="chip" color={TONE_COLORS[getDeadlineTone(date, today)]}>
        {formatDate(date)}
      </Text>
      {date < today ? (
        <Badge label={pastLabel} tone="error" />
      ) : (
        <Text variant="caption" color="textSecondary">
          {formatRelativeDate(date, today)}
        </Text>
      )}
    </Column>
  );
}
