import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { getTintColor, RADII, SPACING } from '@/constants/theme';
import { TAB_BAR_CONTENT_HEIGHT, useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

import type { TabParamList } from './param-lists';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Today', icon: 'today' },
  { name: 'Clients', icon: 'people' },
  { name: 'Market', icon: 'briefcase' },
  { name: 'Lists', icon: 'list' },
  { name: 'Contracts', icon: 'document-text' },
];

/** The bottom tab bar, or the left rail on a wide window. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const { isWide, bottomPadding } = useLayout();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[
        { backgroundColor: colors.cardBackground, paddingBottom: bottomPadding },
        isWide ? styles.rail : styles.bar,
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            style={[
              styles.tab,
              !isWide && styles.barTab,
              isWide && isSelected && { backgroundColor: getTintColor(colors.actionPrimary) },
            ]}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          >
            <Icon name={icon} size="tab" color={color} />
            <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { width: 96, gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: 12 },
  tab: {
    minHeight: TAB_BAR_CONTENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
  },
  barTab: { flex: 1 },
});
