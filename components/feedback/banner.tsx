import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Icon, type IconName } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getTintColor, RADII, type Tone, TONE_COLORS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { PressOptions } from '@/hooks/use-press-handler';
import { useColors } from '@/hooks/use-theme';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Makes VoiceOver speak `title`. Defaults to true for the error tone. */
  isAnnounced?: boolean;
  action?: PressOptions & { label: string };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isAnnounced = tone === 'error',
  action,
}: BannerProps): ReactElement {
  const color = TONE_COLORS[tone];
  const backgroundColor = getTintColor(useColors()[color]);
  useAnnouncement(isAnnounced ? title : undefined);

  return (
    <Row wrap justify="flex-end" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Row style={styles.content}>
        <Icon name={icon} color={color} />
        <Column fill>
          <Text variant="chip" color={color}>
            {title}
          </Text>
          {message ? <Text variant="subtitle">{message}</Text> : null}
        </Column>
      </Row>
      {action && <Button variant="secondary" compact {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: RADII.control },
  content: { flexGrow: 1, flexBasis: 200 },
});
