import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useToday } from '@/hooks/use-today';
import { formatTimestamp } from '@/utils/format';

interface BylineProps {
  authorName: string;
  timestamp: string;
  children?: ReactNode;
}

/** The author and time of a note or feed item, with `children` at the end of the row. */
export function Byline({ authorName, timestamp, children }: BylineProps): ReactElement {
  const today = useToday();
  return (
    <Row>
      <Avatar name={authorName} size={32} />
      <Column fill>
        <Text variant="chip" numberOfLines={1}>
          {authorName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimestamp(timestamp, today)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
