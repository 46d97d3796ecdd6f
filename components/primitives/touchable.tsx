import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { OPACITIES } from '@/constants/theme';
import { OFFLINE_EXPLANATION, type PressOptions, usePressHandler } from '@/hooks/use-press-handler';

export interface TouchableProps
  extends PressOptions, Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** Marks the control as busy during work that `onPress` does not return. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

/**
 * Fills an `aria-disabled` control, so that a press anywhere on it can say why. Android delivers no
 * touch to a disabled view, but does to its children, from which the touch bubbles.
 */
export function DisabledTouchTarget({ hitSlop }: Pick<PressableProps, 'hitSlop'>): ReactElement {
  return <View collapsable={false} hitSlop={hitSlop} style={StyleSheet.absoluteFill} />;
}

/** The base of every pressable control: a role, pressed feedback, busy and offline handling. */
export function Touchable({
  onPress,
  requiresConnection,
  isBusy: isExternallyBusy = false,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const {
    isBusy: isPressPending,
    isBlocked,
    handlePress,
  } = usePressHandler({ onPress, requiresConnection });
  const isBusy = isPressPending || isExternallyBusy;
  const isDimmed = isBlocked || props.disabled;

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      aria-disabled={isBlocked}
      accessibilityHint={isBlocked ? OFFLINE_EXPLANATION : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      onPress={handlePress}
      {...props}
    >
      {typeof children === 'function' ? children(isBusy) : children}
      {isBlocked && <DisabledTouchTarget hitSlop={props.hitSlop} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  dimmed: { opacity: OPACITIES.disabled },
});
