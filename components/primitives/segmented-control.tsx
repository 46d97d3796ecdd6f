import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { Choice } from '@/utils/choices';
import { formatNumber } from '@/utils/format';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  segments: (Choice<Value> & { count?: number })[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault },
      ]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {segments.map(({ value: segmentValue, label, count }) => {
          const isSelected = segmentValue === value;
          const color = isSelected ? 'textInverse' : 'textSecondary';
          return (
            <Touchable
              key={segmentValue}
              role="tab"
              aria-label={count === undefined ? label : `${label}, ${count}`}
              aria-selected={isSelected}
              hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
              style={[styles.segment, isSelected && { backgroundColor: colors.actionPrimary }]}
              onPress={() => onChange(segmentValue)}
            >
              <Text variant="chip" color={color}>
                {label}
              </Text>
              {count !== undefined && (
                <Text variant="caption" color={color}>
                  {formatNumber(count)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: RADII.control, overflow: 'hidden' },
  content: { flexGrow: 1, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
  },
});
