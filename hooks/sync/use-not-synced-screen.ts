import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { RejectedMutation } from '@/stores/queue-store';

import { useServices } from '../use-services';

export type { RejectedMutation };

export interface RejectedMutationActions {
  onRetry(mutation: RejectedMutation): Promise<void>;
  onEdit(mutation: RejectedMutation): void;
  onDiscard(mutation: RejectedMutation): Promise<void>;
}

export function useNotSyncedScreen(): {
  mutations: RejectedMutation[];
  actions: RejectedMutationActions;
} {
  const navigation = useNavigation();
  const { stores, feedback, queue, queuedEdits } = useServices();

  function handleEdit({
    collection,
    record,
    mutationId: rejectedMutationId,
  }: RejectedMutation): void {
    if (collection === 'notes') {
      navigation.navigate('NoteEditor', { noteId: record.id, rejectedMutationId });
    } else navigation.navigate('TodoEditor', { todoId: record.id, rejectedMutationId });
  }

  async function handleDiscard({ mutationId }: RejectedMutation): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Discard this edit?',
      message: 'It exists only on this device, and cannot be recovered.',
      confirmLabel: 'Discard edit',
      isDestructive: true,
    });
    if (isConfirmed) await feedback.runAction(() => queue.discardRejectedMutation(mutationId));
  }

  return {
    mutations: useStore(stores.queue, (state) => state.rejectedMutations),
    actions: {
      onRetry: (mutation) => feedback.runAction(() => queuedEdits.retryMutation(mutation)),
      onEdit: handleEdit,
      onDiscard: handleDiscard,
    },
  };
}
