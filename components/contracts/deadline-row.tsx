import { type Deadline, getClientName, getCountryName } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useDeadlineTarget } from '@/hooks/contracts/use-deadline-target';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLayout } from '@/hooks/use-layout';
import { useRecord } from '@/hooks/use-replica';
import { useToday } from '@/hooks/use-today';
import type { ClientTab } from '@/navigation/param-lists';
import { getDeadlineTitle, getDeadlineTone } from '@/utils/deadline-labels';

import { DeadlineDate } from './deadline-date';
import { DeadlineTags } from './deadline-tags';
import { DecisionSheet } from './decision-sheet';

export const DEADLINE_ICONS: Record<Deadline['kind'], IconName> = {
  contract_end: 'document-text-outline',
  option: 'git-branch-outline',
  exit: 'exit-outline',
  permit: 'id-card-outline',
  mandate: 'ribbon-outline',
};

const PAST_LABELS: Record<Deadline['kind'], string> = {
  contract_end: 'Ended',
  option: 'Overdue',
  exit: 'Overdue',
  permit: 'Expired',
  mandate: 'Ended',
};

interface DeadlineRowProps {
  deadline: Deadline;
  /** For the Contracts tab: names every kind, marks the final year, and has columns on tablets. */
  isDetailed?: boolean;
  /** Given inside the client's own record: the row omits the name and selects a tab. */
  onSelectTab?(tab: ClientTab): void;
}

/** Pressing an option or exit sets its decision; any other deadline opens its record. */
export function DeadlineRow({
  deadline,
  isDetailed = false,
  onSelectTab,
}: DeadlineRowProps): ReactElement {
  const today = useToday();
  const hasColumns = useLayout().isTablet && isDetailed;
  const club = useRecord('clubs', 'summary' in deadline ? deadline.summary.contract.clubId : null);
  const openRecord = useDeadlineTarget(deadline, onSelectTab);
  const sheet = useDisclosure();

  const clientName = getClientName(deadline.client);
  const clause = deadline.kind === 'option' || deadline.kind === 'exit' ? deadline : undefined;
  const clubOrCountry =
    deadline.kind === 'permit' ? getCountryName(deadline.permit.country) : club?.name;
  // On Today, the section's heading already says that the contract is ending.
  const isKindImplied = deadline.kind === 'contract_end' && !isDetailed && !onSelectTab;
  const [title = '', ...subtitleLines] = [
    onSelectTab ? '' : clientName,
    hasColumns || isKindImplied ? '' : getDeadlineTitle(deadline),
    clubOrCountry,
  ].filter(Boolean);

  const tags = <DeadlineTags deadline={deadline} marksFinalYear={isDetailed} />;
  const date = <DeadlineDate date={deadline.date} pastLabel={PAST_LABELS[deadline.kind]} />;
  const columns = (
    <Row style={styles.columns}>
      <Column fill>
        <Text>{getDeadlineTitle(deadline)}</Text>
      </Column>
      <Column fill>{tags}</Column>
      <Column style={styles.dateColumn}>{date}</Column>
    </Row>
  );

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitleLines.join('\n')}
        leading={
          <IconTile
            name={DEADLINE_ICONS[deadline.kind]}
            tone={getDeadlineTone(deadline.date, today)}
          />
        }
        trailing={hasColumns ? columns : date}
        onPress={clause ? sheet.handleOpen : openRecord}
      >
        {!hasColumns && tags}
      </ListRow>
      {clause && sheet.isOpen && (
        <DecisionSheet
          clause={clause}
          clientName={clientName}
          onOpenContract={openRecord}
          onClose={sheet.handleClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 2 },
  dateColumn: { minWidth: 96 },
});
