import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Icon, type IconName } from '@/components/primitives/icon';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import {
  getTintColor,
  MAX_WIDTHS,
  RADII,
  SPACING,
  type Tone,
  TONE_COLORS,
} from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const backgroundColor = getTintColor(useColors()[TONE_COLORS[tone]]);
  return (
    <Column gap="md" align="center" style={styles.container}>
      <Column align="center" justify="center" style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size="lg" color={TONE_COLORS[tone]} />
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): unknown;
}

export function ErrorState({ onRetry, ...props }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" tone="error" {...props}>
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}

/** Replaces the content of a screen whose record was deleted on another device. */
export function DeletedState({ noun }: { noun: string }): ReactElement {
  return (
    <EmptyState
      icon="trash-outline"
      title={`This ${noun} has been deleted`}
      message="It is no longer in the agency’s records."
    />
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: MAX_WIDTHS.dialog, alignSelf: 'center', padding: SPACING.lg },
  circle: { width: 56, height: 56, borderRadius: RADII.pill },
});
