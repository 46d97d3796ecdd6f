import type {
  CollectionName,
  ContractWithClauses,
  RecordTypes,
  VersionedRecord,
} from '@openside/domain';
import type { AxiosRequestConfig } from 'axios';

import { type ApiFailure, type ApiResult, createFailure } from './api-result';
import type { ServiceContext } from './service-context';
import type { ReplicaService } from './sync/replica-service';
import type { SyncService } from './sync/sync-service';

/** The collections that are written directly, and therefore only online. */
export type OnlineCollection = Exclude<CollectionName, 'notes' | 'todos' | 'entries'>;

type RecordResult<Name extends OnlineCollection> = Promise<ApiResult<RecordTypes[Name]>>;

/** Each method applies its response to the replica. After a 404, 409 or 410 it syncs first. */
export interface RecordService {
  /** Repeating a call with the same `values.id` is harmless; `status` is then 200, not 201. */
  createRecord<Name extends OnlineCollection>(
    collection: Name,
    values: Partial<RecordTypes[Name]> & { id: string },
  ): RecordResult<Name>;
  updateRecord<Name extends OnlineCollection>(
    collection: Name,
    record: Partial<RecordTypes[Name]> & VersionedRecord,
  ): RecordResult<Name>;
  /** Not for clients: they stay in the replica, and are archived through `updateRecord`. */
  deleteRecord(collection: OnlineCollection, id: string): Promise<ApiResult<unknown>>;
  /** Sends any other request whose response is one record of `collection`. */
  sendRecordRequest<Name extends OnlineCollection>(
    collection: Name,
    config: AxiosRequestConfig,
  ): RecordResult<Name>;
}

const OUTDATED_REPLICA_STATUSES = [404, 409, 410];

function getCollectionPath(collection: OnlineCollection): string {
  return collection === 'careerEntries' ? '/career-entries' : `/${collection}`;
}

function hasClauses(record: VersionedRecord): record is ContractWithClauses {
  return 'options' in record;
}

export function createRecordService(
  { http, stores }: ServiceContext,
  replica: ReplicaService,
  sync: SyncService,
): RecordService {
  function findRemovedClauseIds(
    contract: ContractWithClauses,
    collection: 'options' | 'exits',
  ): string[] {
    const keptIds = new Set(contract[collection].map(({ id }) => id));
    return [...stores.records.getState().replica[collection].values()]
      .filter(({ id, contractId }) => contractId === contract.id && !keptIds.has(id))
      .map(({ id }) => id);
  }

  function applyContract(response: ContractWithClauses): void {
    const { options, exits, ...contract } = response;
    const storedContract = stores.records.getState().replica.contracts.get(contract.id);
    // A late response does not know the clauses that were added after it.
    if (storedContract && storedContract.updatedAt > contract.updatedAt) return;
    void replica.applyWriteResponse({
      records: { contracts: [contract], options, exits },
      deletedIds: {
        options: findRemovedClauseIds(response, 'options'),
        exits: findRemovedClauseIds(response, 'exits'),
      },
    });
  }

  async function handleFailure(failure: ApiFailure): Promise<ApiFailure> {
    const { code, status = 0 } = failure.error;
    if (OUTDATED_REPLICA_STATUSES.includes(status)) await sync.refreshReplica();
    // Callers report STALE_RECORD as "reloaded", which is untrue when the sync failed.
    const isStillStale = code === 'STALE_RECORD' && stores.connection.getState().hasSyncFailed;
    return isStillStale ? createFailure('UNREACHABLE') : failure;
  }

  async function sendRecordRequest<Name extends OnlineCollection>(
    collection: Name,
    config: AxiosRequestConfig,
  ): RecordResult<Name> {
    const result = await http.sendRequest<RecordTypes[Name]>(config);
    if (!result.ok) return handleFailure(result);
    if (hasClauses(result.data)) applyContract(result.data);
    else void replica.applyWriteResponse({ records: { [collection]: [result.data] } });
    return result;
  }

  return {
    sendRecordRequest,
    createRecord: (collection, data) =>
      sendRecordRequest(collection, { method: 'POST', url: getCollectionPath(collection), data }),
    updateRecord: (collection, data) =>
      sendRecordRequest(collection, {
        method: 'PUT',
        url: `${getCollectionPath(collection)}/${data.id}`,
        data,
      }),
    async deleteRecord(collection, id) {
      const result = await http.sendRequest({
        method: 'DELETE',
        url: `${getCollectionPath(collection)}/${id}`,
      });
      if (result.ok) void replica.applyWriteResponse({ deletedIds: { [collection]: [id] } });
      return result;
    },
  };
}
