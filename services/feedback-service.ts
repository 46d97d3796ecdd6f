import type { Stores } from '@/stores/create-stores';
import type { Confirmation, Toast } from '@/stores/feedback-store';

import { type ApiError, type ApiResult, isTransientError } from './api-result';
import { getErrorMessage } from './error-messages';

interface Deletion {
  /** The record type in the user's words, for example "Contract". */
  noun: string;
  /** What the deletion also removes. */
  warning?: string;
  deleteRecord(): Promise<ApiResult<unknown>>;
  onDeleted?(): void;
}

export interface FeedbackService {
  showToast(toast: Toast): void;
  showSuccess(message: string): void;
  /** Shows `error` in a toast, with a Retry button when it is transient and `onRetry` is given. */
  showError(error: ApiError, onRetry?: () => unknown): void;
  dismissToast(): void;
  /** Shows a dialog and resolves to whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Runs `action`, then `onSuccess`. A failure is shown in a toast whose Retry repeats both. */
  runAction<Data>(
    action: () => Promise<ApiResult<Data>>,
    onSuccess?: (data: Data) => unknown,
  ): Promise<void>;
  /** Asks for confirmation, then deletes through `runAction`. */
  runDeletion(deletion: Deletion): Promise<void>;
}

export function createFeedbackService({ feedback: store }: Stores): FeedbackService {
  const service: FeedbackService = {
    showToast: (toast) => store.setState({ toast }),
    showSuccess: (message) => service.showToast({ tone: 'success', message }),
    showError(error, onRetry) {
      if (error.code === 'CANCELLED' || error.code === 'SESSION_CHANGED') return;
      const action =
        onRetry && isTransientError(error) ? { label: 'Retry', onPress: onRetry } : undefined;
      service.showToast({ tone: 'error', message: getErrorMessage(error), action });
    },
    dismissToast: () => store.setState({ toast: null }),
    requestConfirmation(confirmation) {
      store.getState().dialog?.onClose(false);
      return new Promise((resolve) => {
        function handleClose(isConfirmed: boolean): void {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        }
        store.setState({ dialog: { ...confirmation, onClose: handleClose } });
      });
    },
    async runAction(action, onSuccess) {
      const result = await action();
      if (result.ok) await onSuccess?.(result.data);
      else service.showError(result.error, () => service.runAction(action, onSuccess));
    },
    async runDeletion({ noun, warning = 'This cannot be undone.', deleteRecord, onDeleted }) {
      const isConfirmed = await service.requestConfirmation({
        title: `Delete this ${noun.toLowerCase()}?`,
        message: warning,
        confirmLabel: `Delete ${noun.toLowerCase()}`,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await service.runAction(deleteRecord, () => {
        onDeleted?.();
        service.showSuccess(`${noun} deleted`);
      });
    },
  };
  return service;
}
