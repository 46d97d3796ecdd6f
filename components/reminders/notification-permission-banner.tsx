import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { usePermissionRequest } from '@/hooks/reminders/use-permission-request';
import { useReminders } from '@/hooks/reminders/use-reminders';

/** Asks for the permission, and warns while the system refuses it or refuses a reminder. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { permissionStatus, hasFailed, openSystemSettings, reconcileReminders } = useReminders();
  usePermissionRequest();

  if (permissionStatus === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="This device cannot remind you of deadlines until you allow them."
        action={{ label: 'Open system settings', onPress: openSystemSettings }}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title="Some reminders are not scheduled"
      message="This device did not accept them. Their deadlines still appear in the app."
      action={{ label: 'Try again', onPress: reconcileReminders }}
    />
  );
}
