import { getCountryName, getPositionLabel } from '@openside/domain';

import { buildClientSheet } from './client-sheet';
import {
  buildSheet,
  createDateColumn,
  createEnumColumn,
  createNumberColumn,
  createTextColumn,
  createTimestampColumn,
  type ExportColumn,
  type ExportSheet,
} from './columns';
import { createRecordLookup, type RecordLookup } from './record-lookup';
import type { AgencyRecords } from './repository';

function buildDeadlineSheets(
  { contracts, options, exits, permits }: AgencyRecords,
  { getClientName, getClub, getContract, getEffectiveEnd }: RecordLookup,
): ExportSheet[] {
  const clauseColumns: ExportColumn<{ contractId: string }>[] = [
    createTextColumn('Client', ({ contractId }) =>
      getClientName(getContract(contractId)?.clientId),
    ),
    createTextColumn('Club', ({ contractId }) => getClub(getContract(contractId)?.clubId)?.name),
    createDateColumn('Contract start', ({ contractId }) => getContract(contractId)?.startDate),
  ];
  return [
    buildSheet('Contracts', contracts, [
      createTextColumn('Client', (contract) => getClientName(contract.clientId)),
      createTextColumn('Club', (contract) => getClub(contract.clubId)?.name),
      createDateColumn('Contract start', (contract) => contract.startDate),
      createDateColumn('Guaranteed end', (contract) => contract.guaranteedEndDate),
      createDateColumn('Effective end', (contract) => getEffectiveEnd(contract.id)),
      createNumberColumn('Salary', (contract) => contract.salary),
      createTextColumn('Currency', (contract) => contract.currency, 'narrow'),
      createEnumColumn('Status', (contract) => contract.status),
      createNumberColumn('Reminder (days)', (contract) => contract.reminderLeadDays),
    ]),
    buildSheet('Options', options, [
      ...clauseColumns,
      createEnumColumn('Kind', (option) => option.kind),
      createEnumColumn('Party', (option) => option.party),
      createDateColumn('Deadline', (option) => option.decisionDeadline),
      createDateColumn('Extends to', (option) => option.extendsTo),
      createEnumColumn('Decision', (option) => option.decision),
    ]),
    buildSheet('Exits', exits, [
      ...clauseColumns,
      createDateColumn('Deadline', (exit) => exit.deadline),
      createEnumColumn('Decision', (exit) => exit.decision),
      createTextColumn('Condition', (exit) => exit.condition, 'wide'),
    ]),
    buildSheet('Permits', permits, [
      createTextColumn('Client', (permit) => getClientName(permit.clientId)),
      createEnumColumn('Kind', (permit) => permit.kind),
      createTextColumn('Country', (permit) => getCountryName(permit.country)),
      createTextColumn('Number', (permit) => permit.number),
      createDateColumn('Issue date', (permit) => permit.issueDate),
      createDateColumn('Expiry date', (permit) => permit.expiryDate),
      createNumberColumn('Reminder (days)', (permit) => permit.reminderLeadDays),
    ]),
  ];
}

function buildActivitySheets(
  { opportunities, submissions, notes }: AgencyRecords,
  { getAgentName, getClientName, getClub, getOpportunityTitle }: RecordLookup,
): ExportSheet[] {
  return [
    buildSheet('Opportunities', opportunities, [
      createTextColumn('Club', (opportunity) => getClub(opportunity.clubId)?.name),
      createTextColumn('Position', (opportunity) => getPositionLabel(opportunity.position)),
      createNumberColumn('Highest level', (opportunity) => opportunity.minLevel),
      createNumberColumn('Lowest level', (opportunity) => opportunity.maxLevel),
      createDateColumn('Deadline', (opportunity) => opportunity.deadline),
      createEnumColumn('Status', (opportunity) => opportunity.status),
      createTextColumn('Requirements', (opportunity) => opportunity.requirements, 'wide'),
    ]),
    buildSheet('Submissions', submissions, [
      createTextColumn('Opportunity', ({ opportunityId }) => getOpportunityTitle(opportunityId)),
      createTextColumn('Client', (submission) => getClientName(submission.clientId)),
      createEnumColumn('Status', (submission) => submission.status),
      createTimestampColumn('Answered', (submission) => submission.answeredAt),
      createTextColumn('Club comment', (submission) => submission.clubComment, 'wide'),
    ]),
    buildSheet('Notes', notes, [
      createTimestampColumn('Written', (note) => note.createdAt),
      createTextColumn('Author', (note) => getAgentName(note.authorId)),
      createTextColumn('Client', (note) => getClientName(note.clientId)),
      createTextColumn('Opportunity', (note) => getOpportunityTitle(note.opportunityId)),
      createTextColumn('Note', (note) => note.body, 'wide'),
    ]),
  ];
}

export function buildSheets(records: AgencyRecords): ExportSheet[] {
  const lookup = createRecordLookup(records);
  return [
    buildClientSheet(records, lookup),
    ...buildDeadlineSheets(records, lookup),
    ...buildActivitySheets(records, lookup),
  ];
}
