import type { Client } from '../clients';
import { type CalendarDate, groupItems, sortByKey } from '../common';
import type { CollectionName, RecordTypes, Replica } from '../sync';
import { type ContractSummary, getLatestContractEnd, summarizeContracts } from './contract-summary';
import { type Deadline, listClientDeadlines } from './deadlines';

/** What one client's contracts, permits and mandate imply. */
export interface ClientDeadlines {
  client: Client;
  deadlines: Deadline[];
  contractEnd: CalendarDate | null;
}

export interface DeadlineIndex {
  replica: Replica;
  byClientId: ReadonlyMap<string, ClientDeadlines>;
}

const NO_RECORDS: readonly never[] = [];

/** The index keeps this order, so that deadlines on one date are listed by name. */
function listClientIdsByName({ clients }: Replica): Set<string> {
  return new Set(
    sortByKey(clients.values(), ({ lastName }) => lastName.toLowerCase()).map(({ id }) => id),
  );
}

function findAffectedClientIds(previous: Replica, next: Replica): Set<string> {
  /** Returns the old and the new version of each changed record. */
  function findChanges<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    return [
      ...previous[name].findRecordsNotIn(next[name]),
      ...next[name].findRecordsNotIn(previous[name]),
    ];
  }

  const clauses = [...findChanges('options'), ...findChanges('exits')];
  const clientRecords = [
    ...clauses.flatMap(({ contractId }) => next.contracts.get(contractId) ?? []),
    ...findChanges('contracts'),
    ...findChanges('permits'),
  ];
  return new Set([
    ...findChanges('clients').map(({ id }) => id),
    ...clientRecords.map(({ clientId }) => clientId),
  ]);
}

function groupActiveContracts(
  replica: Replica,
  clientIds: ReadonlySet<string>,
): Map<string, ContractSummary[]> {
  const contracts = replica.contracts
    .values()
    .filter(({ status, clientId }) => status === 'active' && clientIds.has(clientId));
  const summaries = summarizeContracts(contracts, replica.options.values(), replica.exits.values());
  return groupItems(summaries, ({ contract }) => contract.clientId);
}

/** With `previousIndex`, derives again only the clients whose records differ from its replica's. */
export function buildDeadlineIndex(replica: Replica, previousIndex?: DeadlineIndex): DeadlineIndex {
  const clientIds = previousIndex?.byClientId.size
    ? findAffectedClientIds(previousIndex.replica, replica)
    : listClientIdsByName(replica);
  if (previousIndex && clientIds.size === 0) return { ...previousIndex, replica };

  const contractsByClientId = groupActiveContracts(replica, clientIds);
  const permitsByClientId = groupItems(
    replica.permits.values().filter(({ clientId }) => clientIds.has(clientId)),
    ({ clientId }) => clientId,
  );
  const byClientId = new Map(previousIndex?.byClientId);

  for (const id of clientIds) {
    const client = replica.clients.get(id);
    if (client) {
      const contracts = contractsByClientId.get(id) ?? NO_RECORDS;
      const deadlines = listClientDeadlines(
        client,
        contracts,
        permitsByClientId.get(id) ?? NO_RECORDS,
      );
      byClientId.set(id, { client, deadlines, contractEnd: getLatestContractEnd(contracts) });
    } else {
      byClientId.delete(id);
    }
  }
  return { replica, byClientId };
}
