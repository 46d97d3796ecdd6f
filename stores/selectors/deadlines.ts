import {
  buildAgenda,
  buildContractSegments,
  type CalendarDate,
  type ContractSummary,
  groupItems,
  listDeadlines,
  type Replica,
  summarizeContract,
} from '@openside/domain';
import { createSelector } from 'reselect';

import {
  selectExitsByContractId,
  selectOptionsByContractId,
  selectPermitsByClientId,
} from './indexes';

export const selectContractSummariesByClientId = createSelector(
  [(replica: Replica) => replica.contracts, selectOptionsByContractId, selectExitsByContractId],
  (contracts, options, exits): ReadonlyMap<string, ContractSummary[]> =>
    groupItems(
      Array.from(contracts.values(), (contract) =>
        summarizeContract(contract, options.get(contract.id), exits.get(contract.id)),
      ),
      ({ contract }) => contract.clientId,
    ),
);

const selectAgencyDeadlines = createSelector(
  [
    (replica: Replica) => replica.clients,
    selectContractSummariesByClientId,
    selectPermitsByClientId,
  ],
  (clients, contracts, permits) => listDeadlines(clients.values(), contracts, permits),
);

/** The deadlines of the clients that `ownerAgentId` owns; of every client when it is null. */
export const selectDeadlines = createSelector(
  [selectAgencyDeadlines, (_replica: Replica, ownerAgentId: string | null) => ownerAgentId],
  (deadlines, ownerAgentId) =>
    ownerAgentId
      ? deadlines.filter(({ client }) => client.ownerAgentId === ownerAgentId)
      : deadlines,
);

function getTodayArgument(
  _replica: Replica,
  _ownerAgentId: string | null,
  today: CalendarDate,
): CalendarDate {
  return today;
}

export const selectAgenda = createSelector([selectDeadlines, getTodayArgument], buildAgenda);

export const selectContractSegments = createSelector(
  [selectDeadlines, getTodayArgument],
  buildContractSegments,
);
