import { useStore } from 'zustand';

import type { FeedbackState } from '@/stores/feedback-store';

import { useServices } from './use-services';

export function useToast(): FeedbackState['toast'] {
  return useStore(useServices().stores.feedback, (state) => state.toast);
}

export function useDismissToast(): () => void {
  return useServices().feedback.dismissToast;
}

export function useDialog(): FeedbackState['dialog'] {
  return useStore(useServices().stores.feedback, (state) => state.dialog);
}
