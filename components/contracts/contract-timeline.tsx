import { type CalendarDate, type ContractSummary, countDaysBetween } from '@openside/domain';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { RADII } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

const DOT_SIZE = 14;
const TODAY_LABEL_WIDTH = 48;

/** Solid for the guaranteed term, outlined for option years. The card repeats every date as text. */
export function ContractTimeline({ summary }: { summary: ContractSummary }): ReactElement {
  const {
    contract: { startDate },
    options,
    exits,
    effectiveEndDate,
  } = summary;
  const colors = useColors();
  const today = useToday();

  const optionalEndDates = options.flatMap(({ kind, decision, extendsTo }) =>
    kind === 'extension' && decision === 'pending' && extendsTo ? [extendsTo] : [],
  );
  const lastDate = [effectiveEndDate, ...optionalEndDates].sort().at(-1) ?? effectiveEndDate;
  const deadlines = [
    ...options.map((option) => ({ ...option, deadline: option.decisionDeadline })),
    ...exits,
  ];

  function getOffset(date: CalendarDate): DimensionValue {
    return `${Math.max(0, (100 * countDaysBetween(startDate, date)) / countDaysBetween(startDate, lastDate))}%`;
  }

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.bar, styles.optionBar, { borderColor: colors.textSecondary }]} />
        <View
          style={[
            styles.bar,
            { width: getOffset(effectiveEndDate), backgroundColor: colors.actionPrimary },
          ]}
        />
        {today >= startDate && today <= lastDate && (
          <View
            style={[
              styles.todayMark,
              { left: getOffset(today), backgroundColor: colors.statusInfo },
            ]}
          >
            <Text
              variant="tag"
              color="statusInfo"
              align="center"
              allowFontScaling={false}
              style={styles.todayLabel}
            >
              Today
            </Text>
          </View>
        )}
        {deadlines.map(({ id, deadline, decision }) => (
          <View
            key={id}
            style={[
              styles.dot,
              {
                left: getOffset(deadline),
                backgroundColor:
                  decision === 'pending' ? colors.statusWarning : colors.textSecondary,
                borderColor: colors.cardBackground,
              },
            ]}
          />
        ))}
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {startDate.slice(0, 4)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {lastDate.slice(0, 4)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 12 },
  track: { height: 22, justifyContent: 'center' },
  bar: { position: 'absolute', height: 8, borderRadius: RADII.pill },
  optionBar: { width: '100%', borderWidth: 1 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  todayMark: { position: 'absolute', width: 2, height: '100%', marginLeft: -1 },
  todayLabel: {
    position: 'absolute',
    bottom: '100%',
    left: -TODAY_LABEL_WIDTH / 2,
    width: TODAY_LABEL_WIDTH,
  },
});
