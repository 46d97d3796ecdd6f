import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/primitives/card';
import { type IconName, IconTile } from '@/components/primitives/icon';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { MAX_WIDTHS, SPACING, THEME_COLORS, type Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { ColorSchemeContext } from '@/hooks/use-theme';

/** An opaque pale page over the whole window. It looks the same in both themes. */
export function AuthBackdrop({ children }: { children: ReactNode }): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="dark" />
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>{children}</View>
    </ColorSchemeContext>
  );
}

export function Wordmark(): ReactElement {
  return (
    <Text variant="chip" color="textInverse" align="center" style={styles.wordmark}>
      Openside
    </Text>
  );
}

interface AuthPageProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  children: ReactNode;
}

/** The page of the sign-in, invite and lock screens: the wordmark above one card. */
export function AuthPage({ title, message, icon, tone, children }: AuthPageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { keyboardClearance } = useLayout();
  return (
    <AuthBackdrop>
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom + SPACING.lg }]}
      >
        <Column gap="lg" style={styles.content}>
          <Wordmark />
          <Card style={styles.card}>
            {icon && <IconTile name={icon} tone={tone} />}
            <Column gap="xs">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text color="textSecondary">{message}</Text> : null}
            </Column>
            {children}
          </Card>
        </Column>
      </KeyboardAwareScrollView>
    </AuthBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', backgroundColor: THEME_COLORS.dark.actionPrimary },
  wordmark: { fontWeight: '700', letterSpacing: 4, textTransform: 'uppercase' },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
  content: { width: '100%', maxWidth: MAX_WIDTHS.dialog, alignSelf: 'center' },
  card: { padding: SPACING.lg },
});
