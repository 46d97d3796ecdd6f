import type { ListEntries, ListLink } from '@openside/domain';
import type { AxiosRequestConfig } from 'axios';

import { selectEntries } from '@/stores/selectors/lists';
import { createSerialExecutor } from '@/utils/serial-executor';

import { type ApiResult, isTransientError } from './api-result';
import type { CoreServices } from './core-services';

/** A list's entries and club links. Each method resolves once the replica shows its effect. */
export interface ListService {
  addEntries(listId: string, clientIds: string[]): Promise<ApiResult<ListEntries>>;
  reorderEntries(listId: string, clientIds: string[]): Promise<ApiResult<ListEntries>>;
  removeEntry(listId: string, clientId: string): Promise<ApiResult<unknown>>;
  createLink(listId: string): Promise<ApiResult<ListLink>>;
  revokeLinks(listId: string): Promise<ApiResult<unknown>>;
}

export function createListService({ http, replica, stores, sync }: CoreServices): ListService {
  // Entry changes must reach the server in the order in which the user made them.
  const runSerially = createSerialExecutor();

  async function saveEntries(
    method: 'POST' | 'PUT',
    listId: string,
    clientIds: string[],
  ): Promise<ApiResult<ListEntries>> {
    const url = `/lists/${listId}/entries`;
    const result = await http.sendRequest<ListEntries>({ method, url, data: { clientIds } });
    if (result.ok) void replica.applyWriteResponse({ records: { entries: result.data.items } });
    else if (!isTransientError(result.error)) await sync.refreshReplica();
    return result;
  }

  async function removeEntry(listId: string, clientId: string): Promise<ApiResult<unknown>> {
    const entryIds = selectEntries(stores.records.getState().replica, listId)
      .filter((entry) => entry.clientId === clientId)
      .map(({ id }) => id);
    const url = `/lists/${listId}/entries/${clientId}`;
    const result = await http.sendRequest({ method: 'DELETE', url });
    if (result.ok) void replica.applyWriteResponse({ deletedIds: { entries: entryIds } });
    return result;
  }

  /** The response omits the list, whose `status` and `linkExpiresAt` change, so a sync follows. */
  async function sendLinkRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
    const result = await http.sendRequest<Data>(config);
    if (result.ok) await sync.refreshReplica();
    return result;
  }

  return {
    addEntries: (listId, clientIds) => runSerially(() => saveEntries('POST', listId, clientIds)),
    reorderEntries: (listId, clientIds) => runSerially(() => saveEntries('PUT', listId, clientIds)),
    removeEntry: (listId, clientId) => runSerially(() => removeEntry(listId, clientId)),
    createLink: (listId) => sendLinkRequest({ method: 'POST', url: `/lists/${listId}/links` }),
    revokeLinks: (listId) => sendLinkRequest({ method: 'DELETE', url: `/lists/${listId}/links` }),
  };
}
