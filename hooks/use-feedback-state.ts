import { useStore } from 'zustand';

import type { FeedbackState } from '@/stores/feedback-store';

import { useServices } from './use-services';

export function useToast(): { toast: FeedbackState['toast']; dismissToast(): void } {
  const { stores, feedback } = useServices();
  return {
    toast: useStore(stores.feedback, (state) => state.toast),
    dismissToast: feedback.dismissToast,
  };
}

export function useDialog(): FeedbackState['dialog'] {
  return useStore(useServices().stores.feedback, (state) => state.dialog);
}
