import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { PickerSheet } from '@/components/primitives/picker-sheet';
import { LIST_STATUS_LABELS } from '@/constants/labels/lists';
import { type AddToListSheetProps, useAddToListSheet } from '@/hooks/lists/use-add-to-list-sheet';
import { formatCount, joinDetails } from '@/utils/format';

export function AddToListSheet(props: AddToListSheetProps): ReactElement {
  const { summaries, handleSelectList, handleCreateList } = useAddToListSheet(props);

  return (
    <PickerSheet
      title={`Add ${formatCount(props.clientIds.length, 'player')} to a list`}
      items={summaries.map(({ list, clubName, clientIds, searchKey }) => ({
        value: list.id,
        label: list.name,
        detail: joinDetails(
          clubName,
          LIST_STATUS_LABELS[list.status],
          formatCount(clientIds.length, 'player'),
        ),
        searchKey,
      }))}
      selectedValues={[]}
      renderFooter={() => (
        <Button
          label="New list for a club"
          icon="add"
          requiresConnection
          onPress={handleCreateList}
        />
      )}
      onSelect={handleSelectList}
      onClose={props.onClose}
    />
  );
}
