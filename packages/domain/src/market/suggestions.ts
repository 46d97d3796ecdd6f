import { type ClientSummary, createPositionMatcher } from '../clients';
import { compareNullableStrings, compareStrings } from '../common';
import { getLevelDistance } from './level-range';
import type { Opportunity } from './schemas';

const MAX_SUGGESTION_COUNT = 10;
const MAX_LEVEL_DISTANCE = 1;

interface SuggestionCriteria {
  opportunity: Opportunity;
  submittedClientIds: ReadonlySet<string>;
  isJiffOnly: boolean;
}

export interface SuggestionGroups {
  suggestedPlayers: ClientSummary[];
  /** Players of the position who have no club. */
  freeAgents: ClientSummary[];
  /** Players of the position whose club has no competition. */
  unknownLevelPlayers: ClientSummary[];
}

function compareByContractEnd(left: ClientSummary, right: ClientSummary): number {
  return (
    compareNullableStrings(left.contractEnd, right.contractEnd) ||
    compareStrings(left.searchKey, right.searchKey)
  );
}

/** Ranks the players of the opportunity's position by level distance, contract end and name. */
export function suggestPlayers(
  summaries: readonly ClientSummary[],
  { opportunity, submittedClientIds, isJiffOnly }: SuggestionCriteria,
): SuggestionGroups {
  const matchesPosition = createPositionMatcher([opportunity.position]);
  const candidates = summaries.filter(
    ({ client }) =>
      client.type === 'player' &&
      !client.archived &&
      (!isJiffOnly || client.jiffStatus === 'yes') &&
      matchesPosition(client.positions) &&
      !submittedClientIds.has(client.id),
  );

  return {
    suggestedPlayers: candidates
      .map((summary) => ({
        summary,
        distance: summary.level === null ? Infinity : getLevelDistance(summary.level, opportunity),
      }))
      .filter(({ distance }) => distance <= MAX_LEVEL_DISTANCE)
      .sort(
        (left, right) =>
          left.distance - right.distance || compareByContractEnd(left.summary, right.summary),
      )
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ summary }) => summary),
    freeAgents: candidates.filter(({ club }) => !club).sort(compareByContractEnd),
    unknownLevelPlayers: candidates
      .filter(({ club, level }) => club && level === null)
      .sort(compareByContractEnd),
  };
}
