import {
  type CompetitionSummary,
  selectCompetitionSummaries,
} from '@/stores/selectors/competitions';

import { useReplica } from '../use-replica';

export function useCompetitionSummaries(): CompetitionSummary[] {
  return useReplica(selectCompetitionSummaries);
}
