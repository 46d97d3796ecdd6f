import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTintColor, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const CHIP_HEIGHT = 38;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, ...props }: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'textPrimary' : 'textSecondary';
  const surfaceStyle = isSelected
    ? { backgroundColor: getTintColor(colors.actionPrimary), borderColor: colors.actionPrimary }
    : { borderColor: colors.borderStrong };

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, surfaceStyle]}
      {...props}
    >
      {icon && <Icon name={icon} size="sm" color={contentColor} />}
      <Text variant="chip" color={contentColor} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
