import {
  buildPlayerProfile,
  type CalendarDate,
  type ClientSummary,
  type ClubList,
  type ClubListEntry,
  compareStrings,
  type PlayerProfile,
  type Replica,
  type Submission,
  toCompactKey,
} from '@openside/domain';
import { createSelector } from 'reselect';

import { selectClientSummaryLookup } from './clients';
import {
  createGroupSelector,
  selectCareerEntriesByClientId,
  selectEligibilitiesByClientId,
} from './indexes';
import { selectSubmissions } from './market';

export interface ListSummary {
  list: ClubList;
  clubName: string;
  searchKey: string;
  /** In no particular order. */
  clientIds: string[];
}

export interface ListedPlayer {
  summary: ClientSummary;
  /** The player's submission for the list's opportunity. */
  submission: Submission | undefined;
}

const NO_ENTRIES: readonly ClubListEntry[] = [];

const selectEntriesByListId = createGroupSelector('entries', (entry) => entry.listId);

export function selectEntries(replica: Replica, listId: string): readonly ClubListEntry[] {
  return selectEntriesByListId(replica).get(listId) ?? NO_ENTRIES;
}

const selectSortedLists = createSelector(
  [(replica: Replica) => replica.lists, (replica: Replica) => replica.clubs],
  (lists, clubs) =>
    Array.from(lists.values(), (list) => {
      const clubName = clubs.get(list.clubId)?.name ?? '';
      return { list, clubName, searchKey: toCompactKey(`${list.name} ${clubName}`) };
    }).sort((left, right) => compareStrings(right.list.updatedAt, left.list.updatedAt)),
);

/** Every list, the most recently changed first. */
export const selectListSummaries = createSelector(
  [selectSortedLists, selectEntriesByListId],
  (lists, entriesByListId): ListSummary[] =>
    lists.map(({ list, clubName, searchKey }) => ({
      list,
      clubName,
      searchKey,
      clientIds: (entriesByListId.get(list.id) ?? NO_ENTRIES).map(({ clientId }) => clientId),
    })),
);

/** Takes `(replica, listId)`. In list order, archived clients included. */
export const selectListedPlayers = createSelector(
  [
    selectEntries,
    (replica: Replica, listId: string) =>
      selectSubmissions(replica, replica.lists.get(listId)?.opportunityId ?? null),
    selectClientSummaryLookup,
  ],
  (entries, submissions, findSummary): ListedPlayer[] => {
    const submissionsByClientId = new Map(
      submissions.map((submission) => [submission.clientId, submission]),
    );
    return [...entries]
      .sort((left, right) => left.order - right.order)
      .flatMap(({ clientId }) => {
        const summary = findSummary(clientId);
        return summary ? { summary, submission: submissionsByClientId.get(clientId) } : [];
      });
  },
);

/** Takes `(replica, listId, today)`. The profiles that the list's club page shows. */
export const selectPlayerProfiles = createSelector(
  [
    selectListedPlayers,
    selectEligibilitiesByClientId,
    selectCareerEntriesByClientId,
    (replica: Replica) => replica.clubs,
    (_replica: Replica, _listId: string, today: CalendarDate) => today,
  ],
  (players, eligibilitiesByClientId, careerEntriesByClientId, clubs, today): PlayerProfile[] =>
    players
      .filter(({ summary }) => !summary.client.archived)
      .map(({ summary: { client, contractEnd } }) => {
        const eligibilities = eligibilitiesByClientId.get(client.id) ?? [];
        const careerEntries = careerEntriesByClientId.get(client.id) ?? [];
        return buildPlayerProfile(
          { client, contractEnd, eligibilities, careerEntries, clubs },
          today,
        );
      }),
);
