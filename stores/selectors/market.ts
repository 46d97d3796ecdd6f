import {
  type ClientSummary,
  compareNullableStrings,
  compareStrings,
  getPositionLabel,
  isAnswerStatus,
  matchesSearchTerms,
  type Opportunity,
  type OpportunityStatus,
  type Replica,
  type Submission,
  type SubmissionStatus,
  type SuggestionGroups,
  suggestPlayers,
  toCompactKey,
  toSearchTerms,
} from '@openside/domain';
import { createSelector } from 'reselect';

import { selectClientSummaryLookup, selectUnsortedClientSummaries } from './clients';
import { createGroupSelector } from './indexes';

export interface MarketRow {
  opportunity: Opportunity;
  clubName: string;
  searchKey: string;
  submissionCount: number;
  answerCount: number;
  interestedCount: number;
  /** The owners of the clients who were put forward. */
  ownerAgentIds: string[];
}

export interface MarketFilter {
  query: string;
  /** Keeps the opportunities with a submission for a client of this agent; null keeps all. */
  ownerAgentId: string | null;
}

export interface SubmittedPlayer {
  submission: Submission;
  summary: ClientSummary;
}

const SUBMISSION_SORT_ORDER: Record<SubmissionStatus, number> = {
  interested: 0,
  put_forward: 1,
  no_answer: 2,
  rejected: 3,
};

const NO_SUBMISSIONS: readonly Submission[] = [];

const selectSubmissionsByOpportunityId = createGroupSelector(
  'submissions',
  (submission) => submission.opportunityId,
);
export const selectSubmissionsByClientId = createGroupSelector(
  'submissions',
  (submission) => submission.clientId,
);

export function selectSubmissions(
  replica: Replica,
  opportunityId: string | null,
): readonly Submission[] {
  return selectSubmissionsByOpportunityId(replica).get(opportunityId ?? '') ?? NO_SUBMISSIONS;
}

/** Open opportunities by nearest deadline, then closed ones by latest change. */
function compareOpportunities(left: Opportunity, right: Opportunity): number {
  if (left.status !== right.status) return left.status === 'open' ? -1 : 1;
  return left.status === 'open'
    ? compareNullableStrings(left.deadline, right.deadline)
    : compareStrings(right.updatedAt, left.updatedAt);
}

const selectSortedOpportunities = createSelector(
  [(replica: Replica) => replica.opportunities, (replica: Replica) => replica.clubs],
  (opportunities, clubs) =>
    Array.from(opportunities.values(), (opportunity) => {
      const { clubId, position } = opportunity;
      const clubName = clubs.get(clubId)?.name ?? '';
      const searchKey = toCompactKey(`${clubName} ${getPositionLabel(position)} ${position}`);
      return { opportunity, clubName, searchKey };
    }).sort(
      (left, right) =>
        compareOpportunities(left.opportunity, right.opportunity) ||
        compareStrings(left.searchKey, right.searchKey),
    ),
);

export const selectMarketRows = createSelector(
  [
    selectSortedOpportunities,
    selectSubmissionsByOpportunityId,
    (replica: Replica) => replica.clients,
  ],
  (opportunities, submissionsByOpportunityId, clients): MarketRow[] =>
    opportunities.map(({ opportunity, clubName, searchKey }) => {
      const submissions = submissionsByOpportunityId.get(opportunity.id) ?? NO_SUBMISSIONS;
      return {
        opportunity,
        clubName,
        searchKey,
        submissionCount: submissions.length,
        answerCount: submissions.filter(({ status }) => isAnswerStatus(status)).length,
        interestedCount: submissions.filter(({ status }) => status === 'interested').length,
        ownerAgentIds: submissions.flatMap(
          ({ clientId }) => clients.get(clientId)?.ownerAgentId ?? [],
        ),
      };
    }),
);

/** Returns the rows that pass the filter, by status. */
export function filterMarketRows(
  rows: readonly MarketRow[],
  { query, ownerAgentId }: MarketFilter,
): Record<OpportunityStatus, MarketRow[]> {
  const terms = toSearchTerms(query);
  const matches = rows.filter(
    ({ searchKey, ownerAgentIds }) =>
      matchesSearchTerms(searchKey, terms) &&
      (ownerAgentId === null || ownerAgentIds.includes(ownerAgentId)),
  );
  return {
    open: matches.filter(({ opportunity }) => opportunity.status === 'open'),
    closed: matches.filter(({ opportunity }) => opportunity.status === 'closed'),
  };
}

/** Takes `(replica, opportunityId)`. Sorted by status, interested first, and then by name. */
export const selectSubmittedPlayers = createSelector(
  [selectSubmissions, selectClientSummaryLookup],
  (submissions, findSummary): SubmittedPlayer[] =>
    submissions
      .flatMap((submission) => {
        const summary = findSummary(submission.clientId);
        return summary ? { submission, summary } : [];
      })
      .sort(
        (left, right) =>
          SUBMISSION_SORT_ORDER[left.submission.status] -
            SUBMISSION_SORT_ORDER[right.submission.status] ||
          compareStrings(left.summary.searchKey, right.summary.searchKey),
      ),
);

/** Returns the names of those of `clientIds` that are among `players`. */
export function getSubmittedNames(
  players: readonly SubmittedPlayer[],
  clientIds: readonly string[],
): string[] {
  return players
    .filter(({ submission }) => clientIds.includes(submission.clientId))
    .map(({ summary }) => summary.name);
}

/** Takes `(replica, opportunity, isJiffOnly)`. */
export const selectSuggestions = createSelector(
  [
    selectUnsortedClientSummaries,
    (replica: Replica, opportunity: Opportunity) => selectSubmissions(replica, opportunity.id),
    (_replica: Replica, opportunity: Opportunity) => opportunity,
    (_replica: Replica, _opportunity: Opportunity, isJiffOnly: boolean) => isJiffOnly,
  ],
  (summaries, submissions, opportunity, isJiffOnly): SuggestionGroups =>
    suggestPlayers(summaries, {
      opportunity,
      submittedClientIds: new Set(submissions.map(({ clientId }) => clientId)),
      isJiffOnly,
    }),
);
