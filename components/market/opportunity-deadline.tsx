import { formatDate, type Opportunity } from '@openside/domain';
import type { ReactElement } from 'react';

import { DeadlineDate } from '@/components/contracts/deadline-date';
import { Badge } from '@/components/primitives/badge';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

/** The deadline, which signals urgency only while the opportunity is open. */
export function OpportunityDeadline({ opportunity }: { opportunity: Opportunity }): ReactElement {
  const { deadline, status } = opportunity;
  if (deadline && status === 'open') {
    return <DeadlineDate date={deadline} pastLabel="Deadline passed" />;
  }
  return (
    <Column align="flex-end">
      <Text variant="subtitle" color="textSecondary">
        {deadline ? formatDate(deadline) : 'No deadline'}
      </Text>
      {status === 'closed' && <Badge label="Closed" />}
    </Column>
  );
}
