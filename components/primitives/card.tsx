import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useAdapters } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';

import { Column, type StackProps } from './stack';
import { Touchable, type TouchableProps } from './touchable';

const PRESSED_SCALE = 0.97;

function useCardStyle(isSelected = false): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.cardBackground,
    borderColor: isSelected ? colors.actionPrimary : colors.borderDefault,
    borderRadius: RADII.card,
    borderWidth: isSelected ? 1 : StyleSheet.hairlineWidth,
  };
}

export function Card({ gap = 'md', style, ...props }: StackProps): ReactElement {
  const { gutter } = useLayout();
  return <Column gap={gap} style={[useCardStyle(), { padding: gutter }, style]} {...props} />;
}

interface PressableCardProps extends TouchableProps {
  isSelected?: boolean;
}

export function PressableCard({
  isSelected,
  onPress,
  style,
  ...props
}: PressableCardProps): ReactElement {
  const { playLightHaptic } = useAdapters();
  const cardStyle = useCardStyle(isSelected);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): unknown {
    playLightHaptic();
    return onPress();
  }

  return (
    <Animated.View style={animatedStyle}>
      <Touchable
        style={[cardStyle, styles.pressableCard, style]}
        onPress={handlePress}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
        onPressOut={() => scale.set(withSpring(1))}
        {...props}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pressableCard: { gap: SPACING.sm, padding: SPACING.md },
});
