import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface HideableLayerProps {
  isHidden: boolean;
  children: ReactNode;
}

/**
 * Hides `children` from sight, touch and screen readers, and keeps their state. `display: none`
 * would destroy the native views, and their scroll positions with them.
 */
export function HideableLayer({ isHidden, children }: HideableLayerProps): ReactElement {
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.layer, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
