import { type Clause, type ExitDecision, type OptionDecision } from '@openside/domain';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/primitives/action-sheet';
import { Text } from '@/components/primitives/text';
import { EXIT_DECISION_LABELS, OPTION_DECISION_LABELS } from '@/constants/labels/contracts';
import { useClauseDecisions } from '@/hooks/contracts/use-clause-decisions';
import { toChoices } from '@/utils/choices';
import { getClauseTerms, getClauseTitle } from '@/utils/deadline-labels';
import { joinDetails } from '@/utils/format';

export const DECISION_STYLES: Record<
  OptionDecision | ExitDecision,
  Pick<SheetAction, 'icon' | 'tone'>
> = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  exercised: { icon: 'checkmark-circle-outline', tone: 'success' },
  used: { icon: 'checkmark-circle-outline', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'neutral' },
  lapsed: { icon: 'close-circle-outline', tone: 'neutral' },
};

function buildActions<Decision extends OptionDecision | ExitDecision>(
  labels: Record<Decision, string>,
  currentDecision: Decision,
  onDecide: (decision: Decision) => unknown,
): SheetAction[] {
  return toChoices(labels).map(({ value, label }) => ({
    ...DECISION_STYLES[value],
    label,
    isSelected: value === currentDecision,
    requiresConnection: true,
    onPress: () => value !== currentDecision && onDecide(value),
  }));
}

interface DecisionSheetProps {
  clause: Clause;
  clientName?: string;
  onOpenContract?(): void;
  onClose(): void;
}

export function DecisionSheet({
  clause,
  clientName,
  onOpenContract,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { decideOption, decideExit } = useClauseDecisions();
  const actions =
    clause.kind === 'option'
      ? buildActions(OPTION_DECISION_LABELS, clause.option.decision, (decision) =>
          decideOption(clause.option, decision),
        )
      : buildActions(EXIT_DECISION_LABELS, clause.exit.decision, (decision) =>
          decideExit(clause.exit, decision),
        );

  return (
    <ActionSheet
      title={joinDetails(getClauseTitle(clause), clientName)}
      actions={[
        ...actions,
        onOpenContract && {
          label: 'Open the contract',
          icon: 'document-text-outline',
          onPress: onOpenContract,
        },
      ]}
      onClose={onClose}
    >
      <Text color="textSecondary">{getClauseTerms(clause)}</Text>
    </ActionSheet>
  );
}
