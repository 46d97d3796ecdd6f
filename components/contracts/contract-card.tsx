import {
  type ContractPhase,
  type ContractSummary,
  DEFAULT_CURRENCY,
  formatDate,
  getContractPhase,
  isInFinalYear,
  isMissingExtensionEnd,
  sortByDate,
} from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/primitives/badge';
import { IconButton } from '@/components/primitives/button';
import { DetailGrid } from '@/components/primitives/detail-grid';
import { RowGroup } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SPACING } from '@/constants/theme';
import { useRecord } from '@/hooks/use-replica';
import { useToday } from '@/hooks/use-today';
import { formatCount, formatMoney } from '@/utils/format';

import { ClauseRow } from './clause-row';
import { ContractTimeline } from './contract-timeline';
import { ExtensionEndPrompt } from './extension-end-prompt';

const PHASE_BADGES: Record<ContractPhase, BadgeProps> = {
  upcoming: { label: 'Signed', tone: 'info' },
  running: { label: 'Active', tone: 'success' },
  ended: { label: 'Ended' },
  terminated: { label: 'Terminated', tone: 'error' },
};

export function ContractCard({ summary }: { summary: ContractSummary }): ReactElement {
  const { contract, options, exits, effectiveEndDate } = summary;
  const navigation = useNavigation();
  const today = useToday();
  const club = useRecord('clubs', contract.clubId);
  const phase = getContractPhase(summary, today);
  const clauses = sortByDate([
    ...options.map((option) => ({
      kind: 'option' as const,
      option,
      id: option.id,
      date: option.decisionDeadline,
    })),
    ...exits.map((exit) => ({ kind: 'exit' as const, exit, id: exit.id, date: exit.deadline })),
  ]);

  return (
    <RowGroup>
      <Column gap="md" style={styles.summary}>
        <Row align="flex-start">
          <Column fill gap="xs">
            <Text variant="heading">{club?.name}</Text>
            <Row gap="xs" wrap>
              <Badge {...PHASE_BADGES[phase]} />
              {phase === 'running' && isInFinalYear(effectiveEndDate, today) && (
                <Badge label="Final year" tone="info" />
              )}
            </Row>
          </Column>
          <IconButton
            label="Edit contract"
            icon="create-outline"
            requiresConnection
            onPress={() =>
              navigation.navigate('ContractEditor', {
                clientId: contract.clientId,
                contractId: contract.id,
              })
            }
          />
        </Row>
        <ContractTimeline summary={summary} />
        <DetailGrid
          details={{
            Start: formatDate(contract.startDate),
            'Guaranteed end': formatDate(contract.guaranteedEndDate),
            'Extended to':
              effectiveEndDate !== contract.guaranteedEndDate && formatDate(effectiveEndDate),
            'Gross per year':
              contract.salary !== null &&
              formatMoney(contract.salary, contract.currency ?? DEFAULT_CURRENCY),
            Reminders: `${formatCount(contract.reminderLeadDays, 'day')} before`,
          }}
        />
        {options.filter(isMissingExtensionEnd).map((option) => (
          <ExtensionEndPrompt key={option.id} option={option} currentEndDate={effectiveEndDate} />
        ))}
      </Column>
      {clauses.map((clause) => (
        <ClauseRow
          key={clause.id}
          clause={clause}
          date={clause.date}
          isTracked={contract.status === 'active'}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md },
});
