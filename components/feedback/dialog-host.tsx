import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { ModalUnderlay } from '@/components/primitives/modal-underlay';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useDialog } from '@/hooks/use-feedback-state';
import { useColors } from '@/hooks/use-theme';

/** The content that the confirmation dialog covers. */
export function DialogUnderlay({ children }: { children: ReactNode }): ReactElement {
  return <ModalUnderlay isCovered={useDialog() !== null}>{children}</ModalUnderlay>;
}

/** Draws the confirmation dialog inside the app's view tree, so that the lock screen covers it. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialog();
  const colors = useColors();
  useBackButton(() => dialog?.onClose(false), dialog !== null);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onClose } = dialog;

  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.modalBackdrop }]}
    >
      <Card gap="lg" style={styles.dialog}>
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        <Row wrap>
          <Button label={cancelLabel} variant="outline" fill onPress={() => onClose(false)} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            fill
            onPress={() => onClose(true)}
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: MAX_WIDTHS.dialog, padding: SPACING.lg },
});
