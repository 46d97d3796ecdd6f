import { useMemo, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import type { ApiResult } from '@/services/api-result';
import { type ListedPlayer, selectListedPlayers } from '@/stores/selectors/lists';

import { useReplica } from '../use-replica';
import { useServices } from '../use-services';

interface ListedPlayers {
  players: ListedPlayer[];
  movePlayer(fromIndex: number, toIndex: number): Promise<void>;
  removePlayer(player: ListedPlayer): Promise<void>;
}

export function useListedPlayers(listId: string): ListedPlayers {
  const { feedback, lists } = useServices();
  const storedPlayers = useReplica((replica) => selectListedPlayers(replica, listId));
  // Shown until the server has answered, so that a dropped row does not jump back.
  const [pendingOrder, setPendingOrder] = useState<string[] | null>(null);

  const players = useMemo(() => {
    if (!pendingOrder) return storedPlayers;
    const getIndex = ({ summary }: ListedPlayer): number => pendingOrder.indexOf(summary.client.id);
    return [...storedPlayers].sort((left, right) => getIndex(left) - getIndex(right));
  }, [storedPlayers, pendingOrder]);

  async function movePlayer(fromIndex: number, toIndex: number): Promise<void> {
    const order = reorderItems(players, fromIndex, toIndex).map(({ summary }) => summary.client.id);
    setPendingOrder(order);
    await feedback.runAction(() => lists.reorderEntries(listId, order));
    setPendingOrder((latestOrder) => (latestOrder === order ? null : latestOrder));
  }

  async function restoreEntry(clientId: string, index: number): Promise<ApiResult<unknown>> {
    const result = await lists.addEntries(listId, [clientId]);
    if (!result.ok) return result;
    const order = result.data.items.map((entry) => entry.clientId);
    return lists.reorderEntries(listId, reorderItems(order, order.indexOf(clientId), index));
  }

  function removePlayer(player: ListedPlayer): Promise<void> {
    const { client, name } = player.summary;
    const undoRemoval = (): Promise<void> =>
      feedback.runAction(() => restoreEntry(client.id, players.indexOf(player)));
    return feedback.runAction(
      () => lists.removeEntry(listId, client.id),
      () =>
        feedback.showToast({
          tone: 'success',
          message: `${name} removed`,
          // An archived client cannot be added back.
          action: client.archived ? undefined : { label: 'Undo', onPress: undoRemoval },
        }),
    );
  }

  return { players, movePlayer, removePlayer };
}
