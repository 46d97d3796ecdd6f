import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { OPACITIES } from '@/constants/theme';
import { OFFLINE_EXPLANATION, type PressOptions, usePressHandler } from '@/hooks/use-press-handler';

export interface TouchableProps
  extends PressOptions, Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** The base of every pressable control: a role, pressed feedback, busy and offline handling. */
export function Touchable({
  onPress,
  requiresConnection,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { isBusy, isBlocked, handlePress } = usePressHandler({ onPress, requiresConnection });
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  dimmed: { opacity: OPACITIES.disabled },
});
