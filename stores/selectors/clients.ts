import {
  type Client,
  type ClientSummary,
  compareStrings,
  getClientName,
  getContractEndsByClientId,
  type Replica,
  toCompactKey,
} from '@openside/domain';
import { createSelector } from 'reselect';

import { selectEligibilitiesByClientId, selectOptionsByContractId } from './indexes';

type NamedClient = Pick<ClientSummary, 'client' | 'name' | 'searchKey'>;

/** Records are immutable, so the keys of an unchanged client are computed once. */
const namedClients = new WeakMap<Client, NamedClient>();

function toNamedClient(client: Client): NamedClient {
  let namedClient = namedClients.get(client);
  if (!namedClient) {
    // The space stops a search term from matching across the two names.
    const searchKey = `${toCompactKey(client.lastName)} ${toCompactKey(client.firstName)}`;
    namedClient = { client, name: getClientName(client), searchKey };
    namedClients.set(client, namedClient);
  }
  return namedClient;
}

const selectSortedClients = createSelector([(replica: Replica) => replica.clients], (clients) =>
  Array.from(clients.values(), toNamedClient).sort((left, right) =>
    compareStrings(left.searchKey, right.searchKey),
  ),
);

const selectContractEnds = createSelector(
  [(replica: Replica) => replica.contracts, selectOptionsByContractId],
  (contracts, options) => getContractEndsByClientId(contracts.values(), options),
);

const selectEligibleCountries = createSelector([selectEligibilitiesByClientId], (groups) => {
  const countriesByClientId = new Map<string, string[]>();
  groups.forEach((eligibilities, clientId) => {
    const qualifying = eligibilities.filter(
      ({ status }) => status === 'eligible' || status === 'capped',
    );
    countriesByClientId.set(
      clientId,
      qualifying.map(({ country }) => country),
    );
  });
  return countriesByClientId;
});

/** Every client, archived ones included, sorted by last name and then first name. */
export const selectClientSummaries = createSelector(
  [
    selectSortedClients,
    (replica: Replica) => replica.clubs,
    (replica: Replica) => replica.competitions,
    selectContractEnds,
    selectEligibleCountries,
  ],
  (clients, clubs, competitions, contractEnds, eligibleCountries): ClientSummary[] =>
    clients.map(({ client, name, searchKey }) => {
      const club = clubs.get(client.currentClubId ?? '') ?? null;
      return {
        client,
        name,
        searchKey,
        club,
        level: competitions.get(club?.competitionId ?? '')?.level ?? null,
        contractEnd: contractEnds.get(client.id) ?? null,
        eligibleCountries: eligibleCountries.get(client.id) ?? [],
      };
    }),
);

export const selectClientSummariesById = createSelector(
  [selectClientSummaries],
  (summaries): ReadonlyMap<string, ClientSummary> =>
    new Map(summaries.map((summary) => [summary.client.id, summary])),
);
