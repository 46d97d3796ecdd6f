import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/scroll-body';
import { NotificationPermissionBanner } from '@/components/reminders/notification-permission-banner';
import { TodoSection } from '@/components/todos/todo-section';
import { useAgenda } from '@/hooks/today/use-agenda';

import { DeadlineSection } from './deadline-section';

export function AgendaPane(): ReactElement {
  const { endingContracts, decisions, permits, mandates, hasOwnDeadlineDue, openContracts } =
    useAgenda();
  return (
    <ScrollBody>
      <NotificationPermissionBanner />
      <TodoSection hasDeadlineDue={hasOwnDeadlineDue} />
      <DeadlineSection
        title="Contracts ending"
        deadlines={endingContracts}
        onSeeAll={() => openContracts('ending')}
      />
      <DeadlineSection title="Decisions due" deadlines={decisions} />
      <DeadlineSection
        title="Permits"
        deadlines={permits}
        onSeeAll={() => openContracts('permits')}
      />
      <DeadlineSection title="Mandates" deadlines={mandates} />
    </ScrollBody>
  );
}
