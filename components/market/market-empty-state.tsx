import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Button } from '@/components/primitives/button';
import type { MarketFilters } from '@/hooks/market/use-market-screen';

interface MarketEmptyStateProps {
  filters: MarketFilters;
  hasOpportunities: boolean;
  onAdd(): void;
}

export function MarketEmptyState({
  filters,
  hasOpportunities,
  onAdd,
}: MarketEmptyStateProps): ReactElement {
  if (hasOpportunities && (filters.query !== '' || filters.isOwnClientsOnly)) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message={`No ${filters.status} opportunity fits this search and these filters.`}
      >
        <Button label="Clear search and filters" variant="outline" onPress={filters.handleClear} />
      </EmptyState>
    );
  }
  if (hasOpportunities && filters.status === 'closed') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="No closed opportunities"
        message="Those that you close stay here, with their answers."
      />
    );
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title="No open opportunities"
      message="When a club is looking for a player, add its request to see who could fit."
    >
      <Button
        label="Add an opportunity"
        icon="add"
        variant="secondary"
        requiresConnection
        onPress={onAdd}
      />
    </EmptyState>
  );
}
