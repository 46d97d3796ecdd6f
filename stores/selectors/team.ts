import {
  type Agent,
  type AgentStatus,
  compareStrings,
  type Replica,
  toCompactKey,
} from '@openside/domain';
import { createSelector } from 'reselect';

import { getAgentLabel } from '@/utils/agent-labels';

const STATUS_SORT_ORDER: Record<AgentStatus, number> = { active: 0, invited: 1, deactivated: 2 };

/** Every agent, sorted by status and then by name. */
export const selectSortedAgents = createSelector(
  [(replica: Replica) => replica.agents],
  (agents): Agent[] =>
    [...agents.values()].sort(
      (left, right) =>
        STATUS_SORT_ORDER[left.status] - STATUS_SORT_ORDER[right.status] ||
        compareStrings(toCompactKey(getAgentLabel(left)), toCompactKey(getAgentLabel(right))),
    ),
);

/** Counts the clients that are not archived. */
export const selectClientCountsByOwnerId = createSelector(
  [(replica: Replica) => replica.clients],
  (clients): ReadonlyMap<string, number> => {
    const counts = new Map<string, number>();
    for (const { ownerAgentId, archived } of clients.values()) {
      if (!archived) counts.set(ownerAgentId, (counts.get(ownerAgentId) ?? 0) + 1);
    }
    return counts;
  },
);
