import type { ReactElement, ReactNode } from 'react';

import { formatNumber } from '@/utils/format';

import { Badge } from './badge';
import { Column, Row } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** `groupLabel` is the small upper-case label of a settings group. */
  variant?: 'heading' | 'groupLabel';
  count?: number;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  variant = 'heading',
  count,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Row fill>
          <Text
            role="heading"
            variant={variant}
            color={variant === 'heading' ? 'textPrimary' : 'textSecondary'}
          >
            {title}
          </Text>
          {count ? <Badge label={formatNumber(count)} /> : null}
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}
