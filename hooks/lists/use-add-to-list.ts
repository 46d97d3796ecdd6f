import { selectEntries } from '@/stores/selectors/lists';
import { getSubmittedNames, selectSubmittedPlayers } from '@/stores/selectors/market';
import { formatCount } from '@/utils/format';
import { appendSubmittedNames } from '@/utils/market-labels';

import { useServices } from '../use-services';

interface ListAddition {
  listId: string;
  clientIds: string[];
  onAdded(): void;
  /** Adds an "Open list" button to the toast. */
  onOpenList?(): void;
}

/** Returns a function that adds clients to a list and reports the outcome in one toast. */
export function useAddToList(): (addition: ListAddition) => Promise<void> {
  const { feedback, lists, stores } = useServices();

  return ({ listId, clientIds, onAdded, onOpenList }) => {
    const { replica } = stores.records.getState();
    const listedIds = new Set(selectEntries(replica, listId).map(({ clientId }) => clientId));
    const addedIds = clientIds.filter((clientId) => !listedIds.has(clientId));
    const opportunityId = replica.lists.get(listId)?.opportunityId ?? null;
    const names = getSubmittedNames(selectSubmittedPlayers(replica, opportunityId), addedIds);
    const message =
      addedIds.length > 0
        ? `${formatCount(addedIds.length, 'player')} added`
        : 'Already on this list';

    return feedback.runAction(
      () => lists.addEntries(listId, clientIds),
      () => {
        onAdded();
        feedback.showToast({
          tone: names.length > 0 ? 'info' : 'success',
          message: appendSubmittedNames(message, names),
          action: onOpenList && { label: 'Open list', onPress: onOpenList },
        });
      },
    );
  };
}
