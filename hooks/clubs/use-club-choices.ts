import { useNavigation } from '@react-navigation/native';

import { type ClubSummary, selectClubSummaries } from '@/stores/selectors/clubs';

import { useCurrentAgent } from '../use-current-agent';
import { useReplica } from '../use-replica';
import { useReservedRecordId } from '../use-reserved-record-id';

interface ClubChoices {
  clubSummaries: ClubSummary[];
  getClubName(clubId: string): string;
  /** Opens the club editor; absent for an agent who is not an admin. */
  handleAddClub: ((initialName: string) => void) | undefined;
}

/** `onClubAdded` runs when the editor that `handleAddClub` opened has saved its club. */
export function useClubChoices(onClubAdded: (clubId: string) => void): ClubChoices {
  const navigation = useNavigation();
  const { isAdmin } = useCurrentAgent();
  const clubs = useReplica((replica) => replica.clubs);
  const reserveId = useReservedRecordId('clubs', onClubAdded);

  function openClubEditor(initialName: string): void {
    navigation.navigate('ClubEditor', { newClubId: reserveId(), initialName });
  }

  return {
    clubSummaries: useReplica(selectClubSummaries),
    getClubName: (clubId) => clubs.get(clubId)?.name ?? '',
    handleAddClub: isAdmin ? openClubEditor : undefined,
  };
}
