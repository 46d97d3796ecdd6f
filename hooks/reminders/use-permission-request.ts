import { useEffect } from 'react';

import { useServices } from '../use-services';
import { useIsInteractive } from './use-is-interactive';

/** Asks for the notification permission as soon as no biometric prompt can be open. */
export function usePermissionRequest(): void {
  const { reminders } = useServices();
  const isInteractive = useIsInteractive();
  useEffect(() => {
    if (isInteractive) void reminders.requestPermission();
  }, [isInteractive, reminders]);
}
