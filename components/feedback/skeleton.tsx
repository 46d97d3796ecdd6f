import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 900;
const ROW_COUNT = 4;

/** Cards shaped like list rows. Reanimated skips the pulse when the system reduces motion. */
export function ListSkeleton(): ReactElement {
  const fill = { backgroundColor: useColors().borderDefault };
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, animatedStyle]}
    >
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.avatar, fill]} />
            <Column fill gap="sm">
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  avatar: { width: 44, height: 44, borderRadius: RADII.pill },
  line: { width: '60%', height: 12, borderRadius: RADII.pill },
  shortLine: { width: '35%' },
});
