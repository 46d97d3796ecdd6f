import { compareStrings, type Submission } from '@openside/domain';

import {
  selectSubmissionsByClientId,
  selectSubmittedPlayers,
  type SubmittedPlayer,
} from '@/stores/selectors/market';

import { useReplica } from '../use-replica';

export function useSubmittedPlayers(opportunityId: string | null | undefined): SubmittedPlayer[] {
  return useReplica((replica) => selectSubmittedPlayers(replica, opportunityId ?? null));
}

/** Returns the client's submissions, the most recently changed first. */
export function useClientSubmissions(clientId: string): Submission[] {
  const submissions = useReplica((replica) => selectSubmissionsByClientId(replica).get(clientId));
  return [...(submissions ?? [])].sort((left, right) =>
    compareStrings(right.updatedAt, left.updatedAt),
  );
}
