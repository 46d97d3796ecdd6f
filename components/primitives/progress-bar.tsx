import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.borderDefault }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.statusInfo }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginTop: SPACING.xs, borderRadius: RADII.pill, overflow: 'hidden' },
  bar: { flex: 1 },
});
