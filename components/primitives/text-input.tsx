import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE, RADII, TYPOGRAPHY } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';
import { ColorSchemeContext, useColors } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { InsideSheetContext } from './sheet';
import { Row } from './stack';

export const INPUT_PADDING = 12;

export function useInputFrameStyle(isInvalid = false, isFocused = false): ViewStyle {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.actionPrimary : colors.borderStrong;
  return {
    minHeight: MIN_TOUCH_SIZE,
    backgroundColor: colors.cardBackground,
    borderColor: isInvalid ? colors.statusError : validBorderColor,
    borderRadius: RADII.control,
    borderWidth: 1,
  };
}

export interface TextInputProps extends NativeTextInputProps {
  /** The accessibility label. */
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  trailing?: ReactNode;
}

export function TextInput({
  label,
  icon,
  isInvalid,
  trailing,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const { SheetTextInput } = useAdapters();
  const Input = useContext(InsideSheetContext) ? SheetTextInput : NativeTextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row gap="none" style={[useInputFrameStyle(isInvalid, isFocused), icon && styles.withIcon]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <Input
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        returnKeyType={props.multiline ? undefined : 'done'}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.textPrimary }]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Row>
  );
}

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({ label, value, onChangeText }: SearchInputProps): ReactElement {
  return (
    <TextInput
      label={label}
      placeholder={label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  withIcon: { paddingLeft: INPUT_PADDING },
  // The frame's border shows focus, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: 10,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    maxHeight: 6 * MIN_TOUCH_SIZE,
    textAlignVertical: 'top',
  },
});
