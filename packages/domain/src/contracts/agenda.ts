import { addDays, type CalendarDate, countDaysBetween } from '../common';
import { getNextDecisionDate } from './contract-summary';
import { type Deadline, isDeadlineOpen, sortByDate } from './deadlines';

export const ENDING_WINDOW_DAYS = 180;
export const DECISION_WINDOW_DAYS = 60;

/** The deadline sections of Today, each in date order. */
export interface Agenda {
  endingContracts: Deadline[];
  decisions: Deadline[];
  permits: Deadline[];
  mandates: Deadline[];
}

function hasSuccessor(deadline: Deadline): boolean {
  return deadline.kind === 'contract_end' && deadline.successor !== null;
}

/** Windows include `today` and their last day. Contracts with a signed successor come last. */
export function buildAgenda(deadlines: readonly Deadline[], today: CalendarDate): Agenda {
  const lastEndingDate = addDays(today, ENDING_WINDOW_DAYS);
  const lastDecisionDate = addDays(today, DECISION_WINDOW_DAYS);
  const unsorted: Agenda = { endingContracts: [], decisions: [], permits: [], mandates: [] };

  for (const deadline of deadlines) {
    const { kind, date, leadDays } = deadline;
    if (!isDeadlineOpen(deadline, today)) continue;
    if (kind === 'contract_end') {
      if (date <= lastEndingDate) unsorted.endingContracts.push(deadline);
    } else if (kind === 'option' || kind === 'exit') {
      if (date <= lastDecisionDate) unsorted.decisions.push(deadline);
    } else if (countDaysBetween(today, date) <= leadDays) {
      unsorted[kind === 'permit' ? 'permits' : 'mandates'].push(deadline);
    }
  }

  const endingContracts = sortByDate(unsorted.endingContracts);
  return {
    endingContracts: [
      ...endingContracts.filter((deadline) => !hasSuccessor(deadline)),
      ...endingContracts.filter(hasSuccessor),
    ],
    decisions: sortByDate(unsorted.decisions),
    permits: sortByDate(unsorted.permits),
    mandates: sortByDate(unsorted.mandates),
  };
}

export function hasDeadlineDue(deadlines: readonly Deadline[], today: CalendarDate): boolean {
  return deadlines.some((deadline) => deadline.date <= today && isDeadlineOpen(deadline, today));
}

export type ContractSegment = 'all' | 'ending' | 'options' | 'exits' | 'permits';

/** The segments of the Contracts tab. `all` holds each active contract's next decision. */
export function buildContractSegments(
  deadlines: readonly Deadline[],
  today: CalendarDate,
): Record<ContractSegment, Deadline[]> {
  const openDeadlines = sortByDate(
    deadlines.filter((deadline) => deadline.kind !== 'mandate' && isDeadlineOpen(deadline, today)),
  );
  const nextDecisions = new Map<string, Deadline>();
  for (const deadline of openDeadlines) {
    if ('summary' in deadline && deadline.date === getNextDecisionDate(deadline.summary)) {
      nextDecisions.set(deadline.summary.contract.id, deadline);
    }
  }
  const contractEnds = openDeadlines.filter(({ kind }) => kind === 'contract_end');
  return {
    all: [...nextDecisions.values()],
    ending: buildAgenda(contractEnds, today).endingContracts,
    options: openDeadlines.filter(({ kind }) => kind === 'option'),
    exits: openDeadlines.filter(({ kind }) => kind === 'exit'),
    permits: openDeadlines.filter(({ kind }) => kind === 'permit'),
  };
}
