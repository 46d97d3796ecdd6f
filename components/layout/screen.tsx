import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/button';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?(): void;
  actions?: ReactNode;
  isTitleCentered?: boolean;
  children: ReactNode;
}

/** A header above the content. The app shell handles the top and side safe areas. */
export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  isTitleCentered,
  children,
}: ScreenProps): ReactElement {
  const { gutter } = useLayout();
  const align = isTitleCentered ? 'center' : undefined;

  return (
    <Column fill style={{ backgroundColor: useColors().screenBackground }}>
      <Row style={[styles.header, { paddingHorizontal: gutter }]}>
        {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
        <Column fill style={onBack && styles.indentedTitle}>
          <Text
            role="heading"
            variant={isTitleCentered ? 'heading' : 'title'}
            align={align}
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" align={align} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions || (isTitleCentered && <View style={styles.spacer} />)}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingVertical: 12 },
  indentedTitle: { paddingHorizontal: 4 },
  spacer: { width: MIN_TOUCH_SIZE },
});
