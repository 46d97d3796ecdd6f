import { useEffect } from 'react';

import { useServices } from '../use-services';
import { useIsInteractive } from './use-is-interactive';

/** Asks for the notification permission once the lock and its prompt are gone. */
export function usePermissionRequest(): void {
  const { reminders } = useServices();
  const isInteractive = useIsInteractive();
  useEffect(() => {
    if (isInteractive) void reminders.requestPermission();
  }, [isInteractive, reminders]);
}
