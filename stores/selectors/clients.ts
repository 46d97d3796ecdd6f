import {
  type Client,
  type ClientDeadlines,
  type ClientSummary,
  getClientName,
  type Replica,
  sortByKey,
  toCompactKey,
} from '@openside/domain';
import { createSelector, weakMapMemoize } from 'reselect';

import { selectDeadlinesByClientId } from './deadlines';
import { selectEligibilitiesByClientId } from './indexes';

/** The space stops a search term from matching across the two names. */
const getSearchKey = weakMapMemoize(
  (client: Client) => `${toCompactKey(client.lastName)} ${toCompactKey(client.firstName)}`,
);

/** Selects a memoized function, so that an unchanged client keeps the identity of its summary. */
const selectSummaryBuilder = createSelector(
  [
    (replica: Replica) => replica.clubs,
    (replica: Replica) => replica.competitions,
    selectEligibilitiesByClientId,
  ],
  (clubs, competitions, eligibilities) =>
    weakMapMemoize(({ client, contractEnd }: ClientDeadlines): ClientSummary => {
      const club = clubs.get(client.currentClubId ?? '') ?? null;
      return {
        client,
        name: getClientName(client),
        searchKey: getSearchKey(client),
        club,
        level: competitions.get(club?.competitionId ?? '')?.level ?? null,
        contractEnd,
        eligibleCountries: (eligibilities.get(client.id) ?? [])
          .filter(({ status }) => status === 'eligible' || status === 'capped')
          .map(({ country }) => country),
      };
    }),
);

/** Selects a function that finds a client's summary by id. */
export const selectClientSummaryLookup = createSelector(
  [(replica: Replica) => selectDeadlinesByClientId(replica), selectSummaryBuilder],
  (byClientId, buildSummary) =>
    (clientId: string): ClientSummary | undefined => {
      const clientDeadlines = byClientId.get(clientId);
      return clientDeadlines && buildSummary(clientDeadlines);
    },
);

export const selectUnsortedClientSummaries = createSelector(
  [(replica: Replica) => selectDeadlinesByClientId(replica), selectSummaryBuilder],
  (byClientId, buildSummary) => [...byClientId.values()].map((entry) => buildSummary(entry)),
);

/** Every client, archived ones included, sorted by last name and then first name. */
export const selectClientSummaries = createSelector([selectUnsortedClientSummaries], (summaries) =>
  sortByKey(summaries, ({ searchKey }) => searchKey),
);
