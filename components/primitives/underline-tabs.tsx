import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { Choice } from '@/utils/choices';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly (Choice<Value> & { icon: IconName })[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Leaves part of the previous tab visible, which shows that the row scrolls. */
const SCROLL_MARGIN = 72;

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={[styles.track, { borderColor: colors.borderDefault }]}>
      <ScrollView
        ref={scrollView}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              style={[styles.tab, isSelected && { borderColor: colors.actionPrimary }]}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((current) => ({ ...current, [tab.value]: layout.x }))
              }
              onPress={() => onChange(tab.value)}
            >
              <Icon name={tab.icon} size="sm" color={color} />
              <Text variant="chip" color={color}>
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
