import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { type ClubSummary, selectClubSummaries } from '@/stores/selectors/clubs';

import { useCurrentAgent } from '../use-current-agent';
import { useRecord, useReplica } from '../use-replica';
import { useAdapters } from '../use-services';

interface ClubChoices {
  clubSummaries: ClubSummary[];
  getClubName(clubId: string): string;
  /** Opens the club editor; absent for an agent who is not an admin. */
  handleAddClub: (() => void) | undefined;
}

/** `onClubAdded` runs when the editor that `handleAddClub` opened has saved its club. */
export function useClubChoices(onClubAdded: (clubId: string) => void): ClubChoices {
  const navigation = useNavigation();
  const { random } = useAdapters();
  const { isAdmin } = useCurrentAgent();
  const clubs = useReplica((replica) => replica.clubs);
  const [newClubId, setNewClubId] = useState<string>();
  const addedClubId = useRecord('clubs', newClubId)?.id;

  const handleClubAdded = useEffectEvent(onClubAdded);
  useEffect(() => {
    if (addedClubId) handleClubAdded(addedClubId);
  }, [addedClubId]);

  function openClubEditor(): void {
    const id = random.createUuid();
    setNewClubId(id);
    navigation.navigate('ClubEditor', { newClubId: id });
  }

  return {
    clubSummaries: useReplica(selectClubSummaries),
    getClubName: (clubId) => clubs.get(clubId)?.name ?? '',
    handleAddClub: isAdmin ? openClubEditor : undefined,
  };
}
