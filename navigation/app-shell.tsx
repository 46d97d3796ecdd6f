import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/primitives/sheet-host';
import { Column } from '@/components/primitives/stack';
import { ReminderTapHandler } from '@/components/reminders/reminder-tap-handler';
import { StatusStrips } from '@/components/sync/status-strips';
import { type ColorScheme, THEME_COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';

import { StackNavigator } from './stack-navigator';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.screenBackground },
  },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.screenBackground },
  },
};

/** The signed-in app: status strips and screens inside the safe area, with sheets above them. */
export function AppShell(): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useContext(ColorSchemeContext)]}>
      <SheetHost>
        <Column fill style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
          <StatusStrips />
          <StackNavigator />
        </Column>
      </SheetHost>
      <ReminderTapHandler />
    </NavigationContainer>
  );
}
