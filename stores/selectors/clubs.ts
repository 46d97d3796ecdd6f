import {
  type Club,
  compareStrings,
  type Competition,
  type Replica,
  toCompactKey,
} from '@openside/domain';
import { createSelector } from 'reselect';

export interface ClubSummary {
  club: Club;
  competition: Competition | null;
  searchKey: string;
}

/** Every club, sorted by name. */
export const selectClubSummaries = createSelector(
  [(replica: Replica) => replica.clubs, (replica: Replica) => replica.competitions],
  (clubs, competitions): ClubSummary[] =>
    Array.from(clubs.values(), (club) => ({
      club,
      competition: competitions.get(club.competitionId ?? '') ?? null,
      searchKey: toCompactKey(club.name),
    })).sort((left, right) => compareStrings(left.searchKey, right.searchKey)),
);
