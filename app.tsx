import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/error-boundary';
import { THEME_COLORS } from '@/constants/theme';
import { ServicesContext } from '@/hooks/use-services';
import { ColorSchemeContext, usePreferredColorScheme } from '@/hooks/use-theme';
import { SessionGate } from '@/navigation/session-gate';
import type { PlatformAdapters } from '@/platform/adapters';
import { createServices, startServices } from '@/services/create-services';

function ThemedRoot(): ReactElement {
  const colorScheme = usePreferredColorScheme();
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: THEME_COLORS[colorScheme].screenBackground }]}
      >
        <ErrorBoundary>
          <SessionGate />
        </ErrorBoundary>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}

interface AppProps {
  adapters: PlatformAdapters;
}

export function App({ adapters }: AppProps): ReactElement {
  const [services] = useState(() => createServices(adapters));
  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemedRoot />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
