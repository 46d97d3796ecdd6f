import {
  type CalendarDate,
  type Club,
  type Contract,
  getClientName,
  getEffectiveEndDate,
  getPositionLabel,
  groupItems,
} from '@openside/domain';

import type { AgencyRecords } from './repository';

type Lookup<Value> = (id: string | null | undefined) => Value | undefined;

/** Resolves the ids in a record to what a reader of the workbook recognises. */
export interface RecordLookup {
  getAgentName: Lookup<string>;
  getClientName: Lookup<string>;
  getClub: Lookup<Club>;
  getContract: Lookup<Contract>;
  getOpportunityTitle: Lookup<string>;
  getEffectiveEnd: Lookup<CalendarDate>;
}

function createLookup<Item extends { id: string }, Value>(
  items: Item[],
  getValue: (item: Item) => Value,
): Lookup<Value> {
  const valuesById = new Map(items.map((item) => [item.id, getValue(item)]));
  return (id) => (id ? valuesById.get(id) : undefined);
}

export function createRecordLookup(records: AgencyRecords): RecordLookup {
  const optionsByContractId = groupItems(records.options, ({ contractId }) => contractId);
  const getClub = createLookup(records.clubs, (club) => club);
  return {
    getAgentName: createLookup(records.agents, ({ name }) => name),
    getClientName: createLookup(records.clients, getClientName),
    getClub,
    getContract: createLookup(records.contracts, (contract) => contract),
    getOpportunityTitle: createLookup(
      records.opportunities,
      ({ clubId, position }) => `${getClub(clubId)?.name}: ${getPositionLabel(position)}`,
    ),
    getEffectiveEnd: createLookup(records.contracts, (contract) =>
      getEffectiveEndDate(contract, optionsByContractId.get(contract.id)),
    ),
  };
}
