import {
  type CalendarDate,
  type Clause,
  countDaysBetween,
  type Deadline,
  formatDate,
  type OptionParty,
} from '@openside/domain';

import { OPTION_TITLES, PERMIT_KIND_LABELS } from '@/constants/labels/contracts';
import type { Tone } from '@/constants/theme';

const PARTY_PHRASES: Record<OptionParty, string> = {
  club: 'Club decides',
  player: 'Player decides',
  mutual: 'Both must agree',
};

const URGENT_DAY_COUNT = 7;
const SOON_DAY_COUNT = 30;

export function getDeadlineTone(date: CalendarDate, today: CalendarDate): Tone {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= URGENT_DAY_COUNT) return 'error';
  return dayCount <= SOON_DAY_COUNT ? 'warning' : 'neutral';
}

export function getClauseTitle(clause: Clause): string {
  return clause.kind === 'option' ? OPTION_TITLES[clause.option.kind] : 'Early exit';
}

export function getClauseTerms(clause: Clause): string {
  if (clause.kind === 'exit') return clause.exit.condition;
  const { kind, party, extendsTo } = clause.option;
  const endLine = kind === 'extension' && extendsTo ? `\nTo ${formatDate(extendsTo)}` : '';
  return PARTY_PHRASES[party] + endLine;
}

/** Names the kind of a deadline, without any confidential value. */
export function getDeadlineTitle(deadline: Deadline): string {
  switch (deadline.kind) {
    case 'contract_end':
      return 'Contract end';
    case 'option':
    case 'exit':
      return getClauseTitle(deadline);
    case 'permit':
      return PERMIT_KIND_LABELS[deadline.permit.kind];
    case 'mandate':
      return 'Mandate end';
  }
}
