import { formatDate, MAX_SCHEDULED_REMINDERS } from '@openside/domain';
import type { ReactElement } from 'react';

import { DeadlineRow } from '@/components/contracts/deadline-row';
import { Banner } from '@/components/feedback/banner';
import { EmptyState } from '@/components/feedback/empty-state';
import { ReplicaBoundary } from '@/components/feedback/replica-boundary';
import { Screen } from '@/components/layout/screen';
import { ListBody, ListControls } from '@/components/layout/scroll-body';
import { RowGroup } from '@/components/primitives/list-row';
import { NotificationPermissionBanner } from '@/components/reminders/notification-permission-banner';
import { ReminderHeading } from '@/components/reminders/reminder-heading';
import { useScheduledRemindersScreen } from '@/hooks/reminders/use-scheduled-reminders-screen';
import type { StackScreenProps } from '@/navigation/param-lists';
import { formatCount } from '@/utils/format';

export function ScheduledRemindersScreen({
  navigation,
}: StackScreenProps<'ScheduledReminders'>): ReactElement {
  const { items, reminderCount, deadlineCount, deferredCount, lastTriggerDate, isBlocked } =
    useScheduledRemindersScreen();
  const summary = `${formatCount(reminderCount, 'reminder')} for ${formatCount(deadlineCount, 'deadline')}`;

  return (
    <Screen
      title="Scheduled reminders"
      subtitle={reminderCount > 0 ? summary : undefined}
      onBack={navigation.goBack}
    >
      <ReplicaBoundary>
        <ListControls>
          <NotificationPermissionBanner />
          {deferredCount > 0 && lastTriggerDate && (
            <Banner
              tone="info"
              icon="information-circle-outline"
              title={`Covered until ${formatDate(lastTriggerDate)}`}
              message={`A device holds ${MAX_SCHEDULED_REMINDERS} reminders. Opening the app adds the next ones, for ${formatCount(deferredCount, 'later deadline')}.`}
            />
          )}
        </ListControls>
        <ListBody
          data={items}
          getItemType={(item) => ('sourceId' in item ? 'deadline' : 'heading')}
          keyExtractor={(item) => ('sourceId' in item ? item.sourceId : String(item.triggerTime))}
          renderItem={({ item }) =>
            'sourceId' in item ? (
              <RowGroup>
                {/* The key stops a recycled row from showing its open sheet for another clause. */}
                <DeadlineRow key={item.sourceId} deadline={item} isDetailed />
              </RowGroup>
            ) : (
              <ReminderHeading reminder={item} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="notifications-outline"
              title="No reminders scheduled"
              message={
                isBlocked
                  ? 'Today and Contracts still list your deadlines.'
                  : 'Your clients’ contracts, options, exits, permits and mandates each get one.'
              }
            />
          }
        />
      </ReplicaBoundary>
    </Screen>
  );
}
