import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { Column, Row } from './stack';
import { Text } from './text';

interface DetailGridProps {
  /** Values by label. Empty values are omitted. */
  details: Record<string, string | false | null | undefined>;
}

export function DetailGrid({ details }: DetailGridProps): ReactElement {
  const width = useLayout().isTablet ? '33%' : '50%';
  return (
    <Row gap="none" align="flex-start" wrap style={styles.grid}>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} accessible style={[styles.cell, { width }]}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Column>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginVertical: -SPACING.sm },
  cell: { paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
});
