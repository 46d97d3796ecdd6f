import {
  buildAgenda,
  buildContractSegments,
  buildDeadlineIndex,
  type CalendarDate,
  concatenateArrays,
  type DeadlineIndex,
  type Replica,
} from '@openside/domain';
import { createSelector, weakMapMemoize } from 'reselect';

/** Only a starting point for the next index: the result does not depend on it. */
let latestIndex: DeadlineIndex | undefined;

export const selectDeadlinesByClientId = weakMapMemoize((replica: Replica) => {
  latestIndex = buildDeadlineIndex(replica, latestIndex);
  return latestIndex.byClientId;
});

/** The deadlines of the clients that `ownerAgentId` owns; of every client when it is null. */
export const selectDeadlines = createSelector(
  [
    (replica: Replica) => selectDeadlinesByClientId(replica),
    (_replica: Replica, ownerAgentId: string | null) => ownerAgentId,
  ],
  (byClientId, ownerAgentId) =>
    concatenateArrays(
      [...byClientId.values()]
        .filter(({ client }) => ownerAgentId === null || client.ownerAgentId === ownerAgentId)
        .map(({ deadlines }) => deadlines),
    ),
);

function getTodayArgument(
  _replica: Replica,
  _ownerAgentId: string | null,
  today: CalendarDate,
): CalendarDate {
  return today;
}

export const selectAgenda = createSelector([selectDeadlines, getTodayArgument], buildAgenda);

export const selectContractSegments = createSelector(
  [selectDeadlines, getTodayArgument],
  buildContractSegments,
);
