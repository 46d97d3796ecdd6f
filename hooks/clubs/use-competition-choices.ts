import { useNavigation } from '@react-navigation/native';

import type { CompetitionSummary } from '@/stores/selectors/competitions';

import { useReplica } from '../use-replica';
import { useReservedRecordId } from '../use-reserved-record-id';
import { useCompetitionSummaries } from './use-competition-summaries';

interface CompetitionChoices {
  summaries: CompetitionSummary[];
  getCompetitionName(competitionId: string): string;
  handleAddCompetition(initialName: string): void;
}

/** `onAdded` runs when the editor that `handleAddCompetition` opened has saved its competition. */
export function useCompetitionChoices(
  onAdded: (competitionId: string) => void,
): CompetitionChoices {
  const navigation = useNavigation();
  const competitions = useReplica((replica) => replica.competitions);
  const reserveId = useReservedRecordId('competitions', onAdded);

  return {
    summaries: useCompetitionSummaries(),
    getCompetitionName: (competitionId) => competitions.get(competitionId)?.name ?? '',
    handleAddCompetition: (initialName) =>
      navigation.navigate('CompetitionEditor', { newCompetitionId: reserveId(), initialName }),
  };
}
