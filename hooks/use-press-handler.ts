import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './use-services';

export const OFFLINE_EXPLANATION = 'You are offline. This needs a connection.';

export interface PressOptions {
  /** While a returned promise is pending, the control is busy and ignores further presses. */
  onPress(): unknown;
  /** Offline, the control is disabled and a press says why. */
  requiresConnection?: boolean;
}

interface PressHandler {
  isBusy: boolean;
  isBlocked: boolean;
  handlePress(): void;
}

export function usePressHandler({
  onPress,
  requiresConnection = false,
}: PressOptions): PressHandler {
  const { stores, feedback } = useServices();
  const isBlocked = useStore(stores.connection, (state) => requiresConnection && state.isOffline);
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second press that arrives before the next render.
  const isRunning = useRef(false);

  function handlePress(): void {
    if (isRunning.current) return;
    if (isBlocked) return feedback.showToast({ tone: 'info', message: OFFLINE_EXPLANATION });
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, isBlocked, handlePress };
}
