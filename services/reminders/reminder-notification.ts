import {
  type Deadline,
  formatDate,
  getClientName,
  type Reminder,
  type ReminderTarget,
} from '@openside/domain';

import type { LocalNotification } from '@/platform/notifications';
import { getDeadlineTitle } from '@/utils/deadline-labels';
import { formatCount, formatNumber } from '@/utils/format';

const MAX_LISTED_DEADLINES = 5;

const DATE_PHRASES: Record<Deadline['kind'], string> = {
  contract_end: 'on',
  option: 'due by',
  exit: 'due by',
  permit: 'expires on',
  mandate: 'on',
};

function describeDeadline(deadline: Deadline): string {
  return `${getDeadlineTitle(deadline)} ${DATE_PHRASES[deadline.kind]} ${formatDate(deadline.date)}`;
}

function describeGroup(deadlines: Deadline[]): string {
  const lines = deadlines
    .slice(0, MAX_LISTED_DEADLINES)
    .map((deadline) => `${getClientName(deadline.client)}: ${describeDeadline(deadline)}`);
  const unlistedCount = deadlines.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${formatNumber(unlistedCount)} more`);
  return lines.join('\n');
}

/** The text can be read on a locked device, so it names only the client, the kind and the date. */
export function buildNotification({
  triggerTime,
  deadlines,
}: Reminder): LocalNotification & { data: ReminderTarget } {
  const [deadline] = deadlines;
  if (deadline && deadlines.length === 1) {
    return {
      triggerTime,
      title: getClientName(deadline.client),
      body: describeDeadline(deadline),
      data: { kind: deadline.kind, clientId: deadline.client.id },
    };
  }
  const hasOneKind = deadline && deadlines.every(({ kind }) => kind === deadline.kind);
  return {
    triggerTime,
    title: `${formatCount(deadlines.length, 'deadline')} coming up`,
    body: describeGroup(deadlines),
    data: { kind: hasOneKind ? deadline.kind : 'mixed' },
  };
}
