import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import {
  type ColorToken,
  getTintColor,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  type ThemeColors,
} from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'destructive' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'textInverse',
  secondary: 'textPrimary',
  outline: 'textPrimary',
  destructive: 'statusError',
  plain: 'textPrimary',
};

function getSurfaceStyle(variant: ButtonVariant, colors: ThemeColors): ViewStyle {
  return {
    primary: { backgroundColor: colors.actionPrimary },
    secondary: { backgroundColor: getTintColor(colors.actionPrimary) },
    outline: { borderWidth: 1, borderColor: colors.borderStrong },
    destructive: { backgroundColor: getTintColor(colors.statusError) },
    plain: {},
  }[variant];
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Smaller text, for a button inside a row or a section header. */
  compact?: boolean;
  /** Shares the remaining width of its row. */
  fill?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  fill,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        getSurfaceStyle(variant, colors),
        style,
      ]}
      {...props}
    >
      {(isBusy) => (
        <>
          {isBusy && <ActivityIndicator color={colors[contentColor]} />}
          {!isBusy && icon && (
            <Icon name={icon} size={compact ? 'sm' : 'md'} color={contentColor} />
          )}
          {label !== '' && (
            <Text variant={compact ? 'chip' : 'button'} color={contentColor} align="center">
              {label}
            </Text>
          )}
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
}

export function IconButton({
  label,
  icon,
  variant = 'secondary',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, getSurfaceStyle(variant, colors), style]}
      {...props}
    >
      {(isBusy) =>
        isBusy ? (
          <ActivityIndicator color={colors[contentColor]} />
        ) : (
          <Icon name={icon} color={contentColor} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { gap: SPACING.xs, paddingHorizontal: 12 },
  fill: { flexGrow: 1, flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
