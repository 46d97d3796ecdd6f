import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/primitives/icon';
import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from '@/constants/theme';
import { OFFLINE_EXPLANATION, usePressHandler } from '@/hooks/use-press-handler';
import { useAdapters } from '@/hooks/use-services';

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

/** Drags its row in a reorderable list. A screen reader moves the row one step at a time. */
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
      style={[styles.handle, isBlocked && styles.dimmed]}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={handlePress}
    >
      <Icon name="reorder-three-outline" size="lg" color="textSecondary" />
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
  dimmed: { opacity: OPACITIES.disabled },
});
