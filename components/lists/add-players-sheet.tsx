import type { ClubList } from '@openside/domain';
import { type ReactElement, useMemo, useState } from 'react';

import { toClientPickerItem } from '@/components/clients/client-field';
import { Button } from '@/components/primitives/button';
import { PickerSheet } from '@/components/primitives/picker-sheet';
import { useAddToList } from '@/hooks/lists/use-add-to-list';
import { usePlayerChoices } from '@/hooks/market/use-player-choices';
import type { ListedPlayer } from '@/stores/selectors/lists';
import { toggleValue } from '@/utils/choices';
import { formatCount } from '@/utils/format';

interface AddPlayersSheetProps {
  list: ClubList;
  listedPlayers: ListedPlayer[];
  onClose(): void;
}

export function AddPlayersSheet({
  list,
  listedPlayers,
  onClose,
}: AddPlayersSheetProps): ReactElement {
  const addToList = useAddToList();
  const choices = usePlayerChoices(list.opportunityId);
  const [clientIds, setClientIds] = useState<string[]>([]);
  const items = useMemo(() => {
    const listedIds = new Set(listedPlayers.map(({ summary }) => summary.client.id));
    return choices.filter(({ client }) => !listedIds.has(client.id)).map(toClientPickerItem);
  }, [choices, listedPlayers]);

  return (
    <PickerSheet
      title="Choose players"
      items={items}
      isMultiple
      selectedValues={clientIds}
      renderFooter={() => (
        <Button
          label={clientIds.length > 0 ? `Add ${formatCount(clientIds.length, 'player')}` : 'Add'}
          disabled={clientIds.length === 0}
          requiresConnection
          onPress={() => addToList({ listId: list.id, clientIds, onAdded: onClose })}
        />
      )}
      onSelect={(clientId) => setClientIds((ids) => toggleValue(ids, clientId))}
      onClose={onClose}
    />
  );
}
