import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ColorToken,
  getTintColor,
  ICON_SIZES,
  RADII,
  type Tone,
  TONE_COLORS,
} from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorToken;
}

export function Icon({ name, size = 'md', color = 'textPrimary' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

export function IconTile({ name, tone = 'neutral' }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: getTintColor(colors[TONE_COLORS[tone]]) }]}>
      <Icon name={name} color={TONE_COLORS[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
