import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): unknown };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackState {
  toast: Toast | null;
  dialog: (Confirmation & { onClose(isConfirmed: boolean): void }) | null;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  return createStore<FeedbackState>(() => ({ toast: null, dialog: null }));
}
