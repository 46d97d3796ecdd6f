import {
  type Deadline,
  getClientName,
  getCountryName,
  isInFinalYear,
  isMissingExtensionEnd,
} from '@openside/domain';
import type { ReactElement } from 'react';

import { type BadgeProps, TagList } from '@/components/primitives/badge';
import { type IconName, IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { useDeadlineTarget } from '@/hooks/contracts/use-deadline-target';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useReplica } from '@/hooks/use-replica';
import { useToday } from '@/hooks/use-today';
import type { ClientTab } from '@/navigation/param-lists';
import { getDeadlineTitle, getDeadlineTone } from '@/utils/deadline-labels';
import { joinDetails } from '@/utils/format';

import { DeadlineDate } from './deadline-date';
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
  marksFinalYear?: boolean;
  /** Given inside the client's own record: the row omits the name and selects a tab. */
  onSelectTab?(tab: ClientTab): void;
}

/** Pressing an option or exit sets its decision; any other deadline opens its record. */
export function DeadlineRow({
  deadline,
  marksFinalYear,
  onSelectTab,
}: DeadlineRowProps): ReactElement {
  const today = useToday();
  const clubs = useReplica((replica) => replica.clubs);
  const openRecord = useDeadlineTarget(deadline, onSelectTab);
  const sheet = useDisclosure();

  const clientName = getClientName(deadline.client);
  const summary = 'summary' in deadline ? deadline.summary : undefined;
  const clause = deadline.kind === 'option' || deadline.kind === 'exit' ? deadline : undefined;
  const clubOrCountry =
    deadline.kind === 'permit'
      ? getCountryName(deadline.permit.country)
      : clubs.get(summary?.contract.clubId ?? '')?.name;

  const tags: BadgeProps[] = [];
  if (marksFinalYear && summary && isInFinalYear(summary.effectiveEndDate, today)) {
    tags.push({ label: 'Final year', tone: 'info' });
  }
  if (summary?.options.some(isMissingExtensionEnd)) {
    tags.push({ label: 'Needs new end date', tone: 'warning' });
  }
  if (deadline.kind === 'contract_end' && deadline.successor) {
    tags.push({ label: `Next: ${clubs.get(deadline.successor.clubId)?.name}`, tone: 'success' });
  }
  if (deadline.kind === 'permit' && deadline.isRenewed) {
    tags.push({ label: 'Renewed', tone: 'success' });
  }

  return (
    <>
      <ListRow
        title={onSelectTab ? getDeadlineTitle(deadline) : clientName}
        subtitle={joinDetails(!onSelectTab && getDeadlineTitle(deadline), clubOrCountry)}
        leading={
          <IconTile
            name={DEADLINE_ICONS[deadline.kind]}
            tone={getDeadlineTone(deadline.date, today)}
          />
        }
        trailing={<DeadlineDate date={deadline.date} pastLabel={PAST_LABELS[deadline.kind]} />}
        onPress={clause ? sheet.handleOpen : openRecord}
      >
        <TagList tags={tags} />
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
