import { type CalendarDate, countDaysBetween, groupItems } from '../common';
import { getEffectiveEndDate } from './contract-term';
import type { Contract, ContractOption, EarlyExit } from './schemas';

const FINAL_YEAR_DAYS = 365;
const NO_CLAUSES: readonly never[] = [];

export interface ContractSummary {
  contract: Contract;
  options: readonly ContractOption[];
  exits: readonly EarlyExit[];
  effectiveEndDate: CalendarDate;
  /** The earliest deadline among the pending options and exits. */
  pendingDeadline: CalendarDate | null;
}

export type ContractPhase = 'upcoming' | 'running' | 'ended' | 'terminated';

export function summarizeContract(
  contract: Contract,
  options: readonly ContractOption[] = NO_CLAUSES,
  exits: readonly EarlyExit[] = NO_CLAUSES,
): ContractSummary {
  let pendingDeadline: CalendarDate | null = null;
  for (const { decision, decisionDeadline: deadline } of options) {
    if (decision === 'pending' && (!pendingDeadline || deadline < pendingDeadline)) {
      pendingDeadline = deadline;
    }
  }
  for (const { decision, deadline } of exits) {
    if (decision === 'pending' && (!pendingDeadline || deadline < pendingDeadline)) {
      pendingDeadline = deadline;
    }
  }
  return {
    contract,
    options,
    exits,
    effectiveEndDate: getEffectiveEndDate(contract, options),
    pendingDeadline,
  };
}

/** `options` and `exits` may include the clauses of other contracts. */
export function summarizeContracts(
  contracts: readonly Contract[],
  options: readonly ContractOption[],
  exits: readonly EarlyExit[] = NO_CLAUSES,
): ContractSummary[] {
  const contractIds = new Set(contracts.map(({ id }) => id));

  function groupClauses<Item extends { contractId: string }>(
    clauses: readonly Item[],
  ): Map<string, Item[]> {
    return groupItems(
      clauses.filter(({ contractId }) => contractIds.has(contractId)),
      ({ contractId }) => contractId,
    );
  }

  const optionGroups = groupClauses(options);
  const exitGroups = groupClauses(exits);
  return contracts.map((contract) =>
    summarizeContract(contract, optionGroups.get(contract.id), exitGroups.get(contract.id)),
  );
}

/** Returns the latest effective end among the active ones of a client's contracts. */
export function getLatestContractEnd(summaries: readonly ContractSummary[]): CalendarDate | null {
  let latestEnd: CalendarDate | null = null;
  for (const { contract, effectiveEndDate } of summaries) {
    if (contract.status === 'active' && effectiveEndDate > (latestEnd ?? '')) {
      latestEnd = effectiveEndDate;
    }
  }
  return latestEnd;
}

export function getNextDecisionDate({
  pendingDeadline,
  effectiveEndDate,
}: ContractSummary): CalendarDate {
  return pendingDeadline ?? effectiveEndDate;
}

/** An active contract that is past its effective end with nothing pending counts as ended. */
export function getContractPhase(
  { contract, effectiveEndDate, pendingDeadline }: ContractSummary,
  today: CalendarDate,
): ContractPhase {
  if (contract.status !== 'active') return contract.status;
  if (effectiveEndDate < today && pendingDeadline === null) return 'ended';
  return contract.startDate > today ? 'upcoming' : 'running';
}

export function isInFinalYear(effectiveEndDate: CalendarDate, today: CalendarDate): boolean {
  return effectiveEndDate >= today && countDaysBetween(today, effectiveEndDate) <= FINAL_YEAR_DAYS;
}

export function isMissingExtensionEnd({ kind, decision, extendsTo }: ContractOption): boolean {
  return kind === 'extension' && decision === 'exercised' && extendsTo === null;
}

/** Returns the first active contract that starts and ends later. A loan's parent is not one. */
export function findSuccessor(
  summary: ContractSummary,
  clientContracts: readonly ContractSummary[],
): Contract | null {
  let successor: Contract | null = null;
  for (const { contract, effectiveEndDate } of clientContracts) {
    const isLater =
      contract.startDate > summary.contract.startDate &&
      effectiveEndDate > summary.effectiveEndDate;
    if (!isLater || contract.status !== 'active') continue;
    if (!successor || contract.startDate < successor.startDate) successor = contract;
  }
  return successor;
}

export function findOverlappingContract(
  startDate: CalendarDate,
  endDate: CalendarDate,
  otherContracts: readonly ContractSummary[],
): ContractSummary | undefined {
  return otherContracts.find(
    ({ contract, effectiveEndDate }) =>
      contract.status === 'active' &&
      contract.startDate <= endDate &&
      effectiveEndDate >= startDate,
  );
}
