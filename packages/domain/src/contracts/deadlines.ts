import type { Client } from '../clients';
import { type CalendarDate, sortByKey } from '../common';
import { isPermitRenewed, type Permit } from '../permits';
import { type ContractSummary, findSuccessor } from './contract-summary';
import type { Contract, ContractOption, EarlyExit } from './schemas';

export const MANDATE_LEAD_DAYS = 60;

export type Clause = { kind: 'option'; option: ContractOption } | { kind: 'exit'; exit: EarlyExit };

export type Deadline = {
  /** The id of the contract, option, exit or permit; the client's id for a mandate. */
  sourceId: string;
  date: CalendarDate;
  leadDays: number;
  client: Client;
} & (
  | { kind: 'contract_end'; summary: ContractSummary; successor: Contract | null }
  | (Clause & { summary: ContractSummary })
  | { kind: 'permit'; permit: Permit; isRenewed: boolean }
  | { kind: 'mandate' }
);

function appendContractDeadlines(
  deadlines: Deadline[],
  client: Client,
  summaries: readonly ContractSummary[],
): void {
  for (const summary of summaries) {
    const { id, status, reminderLeadDays: leadDays } = summary.contract;
    if (status !== 'active') continue;
    const successor = findSuccessor(summary, summaries);
    deadlines.push({
      kind: 'contract_end',
      sourceId: id,
      date: summary.effectiveEndDate,
      leadDays,
      client,
      summary,
      successor,
    });

    for (const option of summary.options) {
      const { id: sourceId, decisionDeadline: date, decision } = option;
      if (decision === 'pending') {
        deadlines.push({ kind: 'option', sourceId, date, leadDays, client, summary, option });
      }
    }
    for (const exit of summary.exits) {
      const { id: sourceId, deadline: date, decision } = exit;
      if (decision === 'pending') {
        deadlines.push({ kind: 'exit', sourceId, date, leadDays, client, summary, exit });
      }
    }
  }
}

function appendPermitDeadlines(
  deadlines: Deadline[],
  client: Client,
  permits: readonly Permit[],
): void {
  for (const permit of permits) {
    const { id: sourceId, expiryDate: date, reminderLeadDays: leadDays } = permit;
    const isRenewed = isPermitRenewed(permit, permits);
    deadlines.push({ kind: 'permit', sourceId, date, leadDays, client, permit, isRenewed });
  }
}

/**
 * Lists the ends of a client's active contracts, their pending options and exits, his permit
 * expiries and his mandate end, past ones included. An archived client has none.
 */
export function listClientDeadlines(
  client: Client,
  contracts: readonly ContractSummary[],
  permits: readonly Permit[],
): Deadline[] {
  const deadlines: Deadline[] = [];
  if (client.archived) return deadlines;
  appendContractDeadlines(deadlines, client, contracts);
  appendPermitDeadlines(deadlines, client, permits);
  const { id: sourceId, mandateEndDate: date } = client;
  if (date) {
    deadlines.push({ kind: 'mandate', sourceId, date, leadDays: MANDATE_LEAD_DAYS, client });
  }
  return deadlines;
}

/** A past contract end, and a past permit that has been renewed, need no further action. */
export function isDeadlineOpen(deadline: Deadline, today: CalendarDate): boolean {
  if (deadline.date >= today) return true;
  return deadline.kind === 'permit' ? !deadline.isRenewed : deadline.kind !== 'contract_end';
}

export function sortByDate<Item extends { date: CalendarDate }>(items: Iterable<Item>): Item[] {
  return sortByKey(items, (item) => item.date);
}
