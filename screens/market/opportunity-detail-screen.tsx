import type { ReactElement } from 'react';

import { OpportunityDetail } from '@/components/market/opportunity-detail';
import type { StackScreenProps } from '@/navigation/param-lists';

export function OpportunityDetailScreen({
  route,
  navigation,
}: StackScreenProps<'OpportunityDetail'>): ReactElement {
  const { opportunityId } = route.params;
  return (
    <OpportunityDetail
      key={opportunityId}
      opportunityId={opportunityId}
      onBack={navigation.goBack}
      onDeleted={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
