import {
  compareStrings,
  type Competition,
  groupItems,
  type Replica,
  toCompactKey,
} from '@openside/domain';
import { createSelector } from 'reselect';

export interface CompetitionSummary {
  competition: Competition;
  clubCount: number;
  searchKey: string;
}

/** Every competition, sorted by level and then by name. */
export const selectCompetitionSummaries = createSelector(
  [(replica: Replica) => replica.competitions, (replica: Replica) => replica.clubs],
  (competitions, clubs): CompetitionSummary[] => {
    const clubsByCompetitionId = groupItems(clubs.values(), (club) => club.competitionId);
    return Array.from(competitions.values(), (competition) => ({
      competition,
      clubCount: clubsByCompetitionId.get(competition.id)?.length ?? 0,
      searchKey: toCompactKey(competition.name),
    })).sort(
      (left, right) =>
        left.competition.level - right.competition.level ||
        compareStrings(left.searchKey, right.searchKey),
    );
  },
);
