import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { ListBody } from '@/components/layout/scroll-body';
import { SplitView } from '@/components/layout/split-view';
import { TabScreen } from '@/components/layout/tab-screen';
import { MarketControls } from '@/components/market/market-controls';
import { MarketEmptyState } from '@/components/market/market-empty-state';
import { OpportunityCard } from '@/components/market/opportunity-card';
import { OpportunityDetail } from '@/components/market/opportunity-detail';
import { IconButton } from '@/components/primitives/button';
import { useMarketScreen } from '@/hooks/market/use-market-screen';
import { formatCount } from '@/utils/format';

export function MarketScreen(): ReactElement {
  const { filters, detail, rowsByStatus, opportunityCount, handleAddOpportunity } =
    useMarketScreen();

  const list = (
    <TabScreen
      title="Market"
      subtitle={formatCount(opportunityCount, 'opportunity', 'opportunities')}
      actions={
        <IconButton
          label="New opportunity"
          icon="add"
          variant="primary"
          requiresConnection
          onPress={handleAddOpportunity}
        />
      }
    >
      {opportunityCount > 0 && <MarketControls filters={filters} rowsByStatus={rowsByStatus} />}
      <ListBody
        key={filters.status}
        data={rowsByStatus[filters.status]}
        keyExtractor={({ opportunity }) => opportunity.id}
        renderItem={({ item }) => (
          <OpportunityCard
            row={item}
            isSelected={item.opportunity.id === detail.selectedId}
            onPress={detail.handleOpen}
          />
        )}
        ListEmptyComponent={
          <MarketEmptyState
            filters={filters}
            hasOpportunities={opportunityCount > 0}
            onAdd={handleAddOpportunity}
          />
        }
      />
    </TabScreen>
  );

  return (
    <SplitView
      list={list}
      selectedId={detail.selectedId}
      renderDetail={(opportunityId) => (
        <OpportunityDetail
          opportunityId={opportunityId}
          onBack={detail.handleBack}
          onDeleted={detail.handleClose}
        />
      )}
      emptyDetail={
        <EmptyState
          icon="briefcase-outline"
          title="No opportunity selected"
          message="Choose one to see who was put forward and who could fit."
        />
      }
    />
  );
}
