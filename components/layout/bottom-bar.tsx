import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/primitives/stack';
import { MAX_WIDTHS } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

interface BottomBarProps {
  /** The tab bar below already clears the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** A fixed bar under a screen's scrolling content. */
export function BottomBar({ isAboveTabBar, children }: BottomBarProps): ReactElement {
  const colors = useColors();
  const { gutter, bottomPadding } = useLayout();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.screenBackground,
          borderColor: colors.borderDefault,
          paddingHorizontal: gutter,
        },
        !isAboveTabBar && { paddingBottom: bottomPadding },
      ]}
    >
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 12, borderTopWidth: StyleSheet.hairlineWidth },
  content: { width: '100%', maxWidth: MAX_WIDTHS.form, alignSelf: 'center' },
});
