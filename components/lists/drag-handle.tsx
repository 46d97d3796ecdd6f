import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/primitives/icon';
import { DisabledTouchTarget } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from '@/constants/theme';
import { OFFLINE_EXPLANATION, usePressHandler } from '@/hooks/use-press-handler';
import { useAdapters } from '@/hooks/use-services';

/** Longer than a tap: the list never ends a drag that starts after the touch has ended. */
const DRAG_DELAY_MS = 200;
const MOVE_ACTIONS = [
  { name: 'increment', label: 'Move up' },
  { name: 'decrement', label: 'Move down' },
];

interface DragHandleProps {
  label: string;
  index: number;
  rowCount: number;
  onMove(toIndex: number): void;
}

/** Drags its row after a short hold. A screen reader moves the row one step at a time. */
export function DragHandle({ label, index, rowCount, onMove }: DragHandleProps): ReactElement {
  const { playLightHaptic } = useAdapters();
  const startDrag = useReorderableDrag();
  const { isBlocked, handlePress } = usePressHandler({
    requiresConnection: true,
    onPress() {
      startDrag();
      playLightHaptic();
    },
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = nativeEvent.actionName === 'increment' ? index - 1 : index + 1;
    if (!isBlocked && toIndex >= 0 && toIndex < rowCount) onMove(toIndex);
  }

  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${index + 1} of ${rowCount}`}
      aria-disabled={isBlocked}
      accessibilityHint={isBlocked ? OFFLINE_EXPLANATION : undefined}
      accessibilityActions={MOVE_ACTIONS}
      style={({ pressed }) => [
        styles.handle,
        pressed && styles.pressed,
        isBlocked && styles.dimmed,
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={handlePress}
      onPress={isBlocked ? handlePress : undefined}
    >
      <Icon name="reorder-three-outline" size="lg" color="textSecondary" />
      {isBlocked && <DisabledTouchTarget />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE + SPACING.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: OPACITIES.pressed },
  dimmed: { opacity: OPACITIES.disabled },
});
