import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

import { Card, PressableCard } from './card';
import { Column } from './stack';
import { Text } from './text';

interface StatisticTileProps {
  label: string;
  count: number;
  tone?: Tone;
  isSelected?: boolean;
  onPress?(): void;
}

/** One of a row of tiles. */
export function StatisticTile({
  label,
  count,
  tone = 'neutral',
  isSelected,
  onPress,
}: StatisticTileProps): ReactElement {
  const content = (
    <>
      <Text variant="heading" color={TONE_COLORS[tone]}>
        {formatNumber(count)}
      </Text>
      <Text variant="tag" color="textSecondary" align="center">
        {label}
      </Text>
    </>
  );
  const tileProps = { 'aria-label': `${label}, ${count}`, style: styles.tile, children: content };

  return (
    <Column style={styles.cell}>
      {onPress ? (
        <PressableCard
          aria-selected={isSelected}
          isSelected={isSelected}
          onPress={onPress}
          {...tileProps}
        />
      ) : (
        <Card accessible {...tileProps} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 64 },
  tile: { alignItems: 'center', gap: 0, padding: SPACING.sm, borderRadius: RADII.control },
});
