import { useNavigation } from '@react-navigation/native';

import { type ListSummary, selectListSummaries } from '@/stores/selectors/lists';

import { useReplica } from '../use-replica';
import { useReservedRecordId } from '../use-reserved-record-id';
import { useAddToList } from './use-add-to-list';

export interface AddToListSheetProps {
  clientIds: string[];
  onAdded?(): void;
  onClose(): void;
}

interface AddToListSheetState {
  summaries: ListSummary[];
  handleSelectList(listId: string): void;
  handleCreateList(): void;
}

export function useAddToListSheet({
  clientIds,
  onAdded,
  onClose,
}: AddToListSheetProps): AddToListSheetState {
  const navigation = useNavigation();
  const addToList = useAddToList();
  const summaries = useReplica(selectListSummaries);
  // Leaving the list editor unsaved returns to the sheet.
  const reserveListId = useReservedRecordId('lists', () => {
    onClose();
    onAdded?.();
  });

  return {
    summaries,
    handleSelectList: (listId) =>
      void addToList({
        listId,
        clientIds,
        onAdded: () => onAdded?.(),
        onOpenList: () => navigation.navigate('ListDetail', { listId }),
      }),
    handleCreateList: () =>
      navigation.navigate('ListEditor', { newListId: reserveListId(), clientIds }),
  };
}
