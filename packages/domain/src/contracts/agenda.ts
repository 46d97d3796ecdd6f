import { addDays, type CalendarDate, countDaysBetween } from '../common';
import { getNextDecisionDate } from './contract-summary';
import { type Deadline, isDeadlineOpen, MANDATE_LEAD_DAYS, sortByDate } from './deadlines';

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

/** Keeps the contract ends within the window. Those with a signed successor come last. */
function listEndingContracts(deadlines: readonly Deadline[], today: CalendarDate): Deadline[] {
  const lastDate = addDays(today, ENDING_WINDOW_DAYS);
  const contractEnds = sortByDate(
    deadlines.filter(
      ({ kind, date }) => kind === 'contract_end' && date >= today && date <= lastDate,
    ),
  );
  return [
    ...contractEnds.filter((deadline) => !hasSuccessor(deadline)),
    ...contractEnds.filter(hasSuccessor),
  ];
}

/** Each window includes `today` and its last day. */
export function buildAgenda(deadlines: readonly Deadline[], today: CalendarDate): Agenda {
  const lastEndingDate = addDays(today, ENDING_WINDOW_DAYS);
  const lastDecisionDate = addDays(today, DECISION_WINDOW_DAYS);
  const lastMandateDate = addDays(today, MANDATE_LEAD_DAYS);
  // Only a permit's lead days can reach beyond the ending window.
  const candidates = deadlines.filter(
    ({ kind, date }) => date <= lastEndingDate || kind === 'permit',
  );

  return {
    endingContracts: listEndingContracts(candidates, today),
    decisions: sortByDate(
      candidates.filter(
        ({ kind, date }) => (kind === 'option' || kind === 'exit') && date <= lastDecisionDate,
      ),
    ),
    permits: sortByDate(
      candidates.filter(
        (deadline) =>
          deadline.kind === 'permit' &&
          countDaysBetween(today, deadline.date) <= deadline.leadDays &&
          isDeadlineOpen(deadline, today),
      ),
    ),
    mandates: sortByDate(
      candidates.filter(({ kind, date }) => kind === 'mandate' && date <= lastMandateDate),
    ),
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
  return {
    all: [...nextDecisions.values()],
    ending: listEndingContracts(openDeadlines, today),
    options: openDeadlines.filter(({ kind }) => kind === 'option'),
    exits: openDeadlines.filter(({ kind }) => kind === 'exit'),
    permits: openDeadlines.filter(({ kind }) => kind === 'permit'),
  };
}
