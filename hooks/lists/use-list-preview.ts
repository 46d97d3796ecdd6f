import type { ClubList, PlayerProfile } from '@openside/domain';

import { selectPlayerProfiles } from '@/stores/selectors/lists';

import { useRecord, useReplica } from '../use-replica';
import { useToday } from '../use-today';

interface ListPreview {
  list: ClubList | undefined;
  profiles: PlayerProfile[];
}

export function useListPreview(listId: string): ListPreview {
  const today = useToday();
  return {
    list: useRecord('lists', listId),
    profiles: useReplica((replica) => selectPlayerProfiles(replica, listId, today)),
  };
}
