import type { Submission } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/primitives/badge';
import { ListRow, type ListRowProps } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SUBMISSION_STATUS_LABELS, SUBMISSION_STATUS_TONES } from '@/constants/labels/market';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';
import { formatTimestamp } from '@/utils/format';

interface SubmissionRowProps extends Omit<ListRowProps, 'children'> {
  submission: Submission;
}

/** A row with a submission's status, the time of its answer and the club's comment. */
export function SubmissionRow({ submission, ...rowProps }: SubmissionRowProps): ReactElement {
  const today = useToday();
  const { status, answeredAt, clubComment } = submission;

  return (
    <ListRow {...rowProps}>
      <Column gap="xs" style={styles.answer}>
        <Row wrap>
          <Badge label={SUBMISSION_STATUS_LABELS[status]} tone={SUBMISSION_STATUS_TONES[status]} />
          {answeredAt && (
            <Text variant="caption" color="textSecondary">
              {formatTimestamp(answeredAt, today)}
            </Text>
          )}
        </Row>
        {clubComment && <Text numberOfLines={5}>{clubComment}</Text>}
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  answer: { paddingTop: SPACING.xs },
});
