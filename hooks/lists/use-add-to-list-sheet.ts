import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { type ListSummary, selectListSummaries } from '@/stores/selectors/lists';

import { useReplica } from '../use-replica';
import { useAddToList } from './use-add-to-list';

export interface AddToListSheetProps {
  clientIds: string[];
  onAdded?(): void;
  onClose(): void;
}

interface AddToListSheetState {
  /** False while the list editor covers the screen. Leaving it unsaved returns to the sheet. */
  isVisible: boolean;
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
  const isVisible = useIsFocused();
  const addToList = useAddToList();
  const summaries = useReplica(selectListSummaries);
  const [initialListIds] = useState(() => new Set(summaries.map(({ list }) => list.id)));

  const isNewListSaved =
    !isVisible &&
    summaries.some(
      (summary) =>
        !initialListIds.has(summary.list.id) &&
        summary.clientIds.some((clientId) => clientIds.includes(clientId)),
    );
  const handleNewListSaved = useEffectEvent(() => {
    onClose();
    onAdded?.();
  });
  useEffect(() => {
    if (isNewListSaved) handleNewListSaved();
  }, [isNewListSaved]);

  return {
    isVisible,
    summaries,
    handleSelectList: (listId) =>
      void addToList({
        listId,
        clientIds,
        onAdded: () => onAdded?.(),
        onOpenList: () => navigation.navigate('ListDetail', { listId }),
      }),
    handleCreateList: () => navigation.navigate('ListEditor', { clientIds }),
  };
}
