import { type CalendarDate, type Clause, formatDate } from '@openside/domain';
import type { ReactElement } from 'react';

import { Badge } from '@/components/primitives/badge';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { EXIT_DECISION_LABELS, OPTION_DECISION_LABELS } from '@/constants/labels/contracts';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getClauseTerms, getClauseTitle } from '@/utils/deadline-labels';

import { DeadlineDate } from './deadline-date';
import { DEADLINE_ICONS } from './deadline-row';
import { DECISION_STYLES, DecisionSheet } from './decision-sheet';

const DECISION_LABELS = { ...OPTION_DECISION_LABELS, ...EXIT_DECISION_LABELS };

interface ClauseRowProps {
  clause: Clause;
  date: CalendarDate;
  /** False when the contract is not active, so that a pending clause is no deadline. */
  isTracked: boolean;
}

/** An option or early exit in a contract card. Pressing it sets the decision. */
export function ClauseRow({ clause, date, isTracked }: ClauseRowProps): ReactElement {
  const sheet = useDisclosure();
  const { decision } = clause.kind === 'option' ? clause.option : clause.exit;

  return (
    <>
      <ListRow
        title={getClauseTitle(clause)}
        subtitle={getClauseTerms(clause)}
        leading={<IconTile name={DEADLINE_ICONS[clause.kind]} />}
        trailing={
          decision === 'pending' && isTracked ? (
            <DeadlineDate date={date} pastLabel="Overdue" />
          ) : (
            <Column align="flex-end">
              <Text variant="subtitle" color="textSecondary">
                {formatDate(date)}
              </Text>
              <Badge label={DECISION_LABELS[decision]} tone={DECISION_STYLES[decision].tone} />
            </Column>
          )
        }
        onPress={sheet.handleOpen}
      />
      {sheet.isOpen && <DecisionSheet clause={clause} onClose={sheet.handleClose} />}
    </>
  );
}
