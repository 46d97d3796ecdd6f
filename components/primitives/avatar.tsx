import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, RADII } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { getInitials } from '@/utils/format';

import { Text } from './text';

const TEXT_VARIANTS = { 32: 'badge', 44: 'rowTitle', 80: 'detailName' } as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const backgroundColor = getTintColor(useColors().actionPrimary);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text variant={TEXT_VARIANTS[size]} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
