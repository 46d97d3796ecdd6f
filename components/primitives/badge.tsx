import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, RADII, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Row } from './stack';
import { Text } from './text';

const MAX_TAG_COUNT = 4;

export interface BadgeProps {
  label: string;
  tone?: Tone;
  variant?: 'badge' | 'tag';
}

export function Badge({ label, tone = 'neutral', variant = 'badge' }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(colors[TONE_COLORS[tone]]) }]}>
      <Text variant={variant} color={TONE_COLORS[tone]} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

interface TagListProps {
  tags: BadgeProps[];
}

export function TagList({ tags }: TagListProps): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {tags.slice(0, MAX_TAG_COUNT).map((tag, index) => (
        <Badge key={index} variant="tag" {...tag} />
      ))}
      {tags.length > MAX_TAG_COUNT && (
        <Badge variant="tag" label={`+${tags.length - MAX_TAG_COUNT}`} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tag,
  },
});
