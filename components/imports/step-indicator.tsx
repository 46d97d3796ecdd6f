import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { IMPORT_STEP_LABELS, type ImportStep } from '@/constants/labels/imports';
import { MAX_WIDTHS, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { toChoices } from '@/utils/choices';

const STEPS = toChoices(IMPORT_STEP_LABELS);

export function StepIndicator({ step }: { step: ImportStep }): ReactElement {
  const colors = useColors();
  const currentIndex = STEPS.findIndex(({ value }) => value === step);

  return (
    <Row
      accessible
      aria-label={`Step ${currentIndex + 1} of ${STEPS.length}: ${IMPORT_STEP_LABELS[step]}`}
      align="flex-start"
      style={styles.indicator}
    >
      {STEPS.map(({ value, label }, index) => {
        const backgroundColor = index <= currentIndex ? colors.actionPrimary : colors.borderStrong;
        return (
          <Column key={value} fill gap="xs">
            <View style={[styles.segment, { backgroundColor }]} />
            <Text variant="caption" color={value === step ? 'textPrimary' : 'textSecondary'}>
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    alignSelf: 'center',
    paddingBottom: SPACING.sm,
  },
  segment: { height: 4, borderRadius: RADII.pill },
});
