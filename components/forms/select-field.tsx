import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/primitives/button';
import { Icon, type IconName } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { INPUT_PADDING, useInputFrameStyle } from '@/components/primitives/text-input';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';

import { FieldFrame } from './field-frame';

interface SelectFieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  icon?: IconName;
  /** Shows a clear button while there is a value. */
  onClear?(): void;
  renderPicker(onClose: () => void): ReactNode;
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  label,
  hint,
  error,
  valueText,
  icon = 'chevron-down',
  onClear,
  renderPicker,
}: SelectFieldProps): ReactElement {
  const picker = useDisclosure();
  const frameStyle = useInputFrameStyle(Boolean(error), picker.isOpen);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="none" style={frameStyle}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText || 'Not set'}
          style={styles.trigger}
          onPress={picker.handleOpen}
        >
          <Text color={valueText ? 'textPrimary' : 'textSecondary'}>{valueText || 'Choose'}</Text>
          <Icon name={icon} color="textSecondary" />
        </Touchable>
        {onClear && valueText !== '' && (
          <IconButton
            label={`Clear ${label}`}
            icon="close-circle"
            variant="plain"
            onPress={onClear}
          />
        )}
      </Row>
      {picker.isOpen && renderPicker(picker.handleClose)}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: SPACING.sm,
  },
});
