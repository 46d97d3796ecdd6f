import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { ActionSheet } from '@/components/primitives/action-sheet';
import { Badge, type BadgeProps } from '@/components/primitives/badge';
import { DateTimePrompt } from '@/components/primitives/date-time-prompt';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { SettingsRow } from '@/components/settings/settings-row';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useToday } from '@/hooks/use-today';
import type { PermissionStatus } from '@/stores/reminder-store';
import { toChoices } from '@/utils/choices';
import { formatTimestamp } from '@/utils/format';

const SCOPE_LABELS = { own: 'My clients', all: 'All clients' };
const SCOPE_ICONS = { own: 'person-outline', all: 'people-outline' } as const;

const PERMISSION_BADGES: Record<PermissionStatus, BadgeProps> = {
  undetermined: { label: 'Not set' },
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Off', tone: 'error' },
};

export function ReminderSettings(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const timePrompt = useDisclosure();
  const scopeSheet = useDisclosure();
  const {
    settings,
    permissionStatus,
    reminders,
    reconcileReminders,
    updateSettings,
    openSystemSettings,
  } = useReminders();
  const [nextReminder] = reminders;

  // The next reminder may have fired since the app came to the foreground.
  useEffect(() => void reconcileReminders(), [reconcileReminders]);

  return (
    <Section title="Reminders" variant="groupLabel">
      <RowGroup>
        <SettingsRow
          icon="notifications"
          title="Notifications"
          subtitle={
            permissionStatus === 'denied' ? 'Allow them to get reminders' : 'Set in system settings'
          }
          trailing={<Badge {...PERMISSION_BADGES[permissionStatus]} />}
          onPress={openSystemSettings}
        />
        <SettingsRow
          icon="time"
          title="Reminder time"
          subtitle="Approximate, local time"
          trailing={<Text color="textSecondary">{settings.reminderTime}</Text>}
          onPress={timePrompt.handleOpen}
        />
        <SettingsRow
          icon="funnel"
          title="Remind me about"
          trailing={<Text color="textSecondary">{SCOPE_LABELS[settings.clientScope]}</Text>}
          onPress={scopeSheet.handleOpen}
        />
        <SettingsRow
          icon="calendar"
          title="Scheduled reminders"
          subtitle={
            nextReminder ? `Next: ${formatTimestamp(nextReminder.triggerTime, today)}` : 'None'
          }
          trailing={nextReminder && <Text color="textSecondary">{reminders.length}</Text>}
          onPress={() => navigation.navigate('ScheduledReminders')}
        />
      </RowGroup>
      {timePrompt.isOpen && (
        <DateTimePrompt
          title="Reminder time"
          mode="time"
          initialValue={settings.reminderTime}
          onConfirm={(reminderTime) => updateSettings({ reminderTime })}
          onClose={timePrompt.handleClose}
        />
      )}
      {scopeSheet.isOpen && (
        <ActionSheet
          title="Remind me about"
          actions={toChoices(SCOPE_LABELS).map(({ value, label }) => ({
            label,
            icon: SCOPE_ICONS[value],
            isSelected: value === settings.clientScope,
            onPress: () => updateSettings({ clientScope: value }),
          }))}
          onClose={scopeSheet.handleClose}
        />
      )}
    </Section>
  );
}
