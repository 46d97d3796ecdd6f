import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button, IconButton } from '@/components/primitives/button';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { MAX_WIDTHS, RADII, SPACING, TONE_COLORS } from '@/constants/theme';
import { useDismissToast, useToast } from '@/hooks/use-feedback-state';
import { TAB_BAR_CONTENT_HEIGHT, useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const dismissToast = useDismissToast();
  const colors = useColors();
  const { bottomPadding } = useLayout();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(dismissToast, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function handleAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      style={[styles.host, { bottom: bottomPadding + TAB_BAR_CONTENT_HEIGHT + SPACING.sm }]}
    >
      <Row
        style={[
          styles.toast,
          { backgroundColor: colors.cardBackground, borderColor: colors.borderStrong },
        ]}
      >
        <Icon name={TOAST_ICONS[tone]} color={TONE_COLORS[tone]} />
        <Column fill>
          <Text role="alert">{message}</Text>
        </Column>
        {action ? (
          <Button label={action.label} variant="secondary" compact onPress={handleAction} />
        ) : (
          <IconButton label="Dismiss" icon="close" variant="plain" onPress={dismissToast} />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: '0 8px 24px #00000040',
  },
});
