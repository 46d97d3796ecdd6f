import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { Icon } from './icon';

interface CheckMarkProps {
  isChecked: boolean;
}

/** The visual part of a checkbox. The control that contains it carries the role and the state. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isChecked ? 'actionPrimary' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
