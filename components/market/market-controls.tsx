import type { OpportunityStatus } from '@openside/domain';
import type { ReactElement } from 'react';

import { ListControls } from '@/components/layout/scroll-body';
import { Chip } from '@/components/primitives/chip';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import { Column, Row } from '@/components/primitives/stack';
import { SearchInput } from '@/components/primitives/text-input';
import type { MarketFilters } from '@/hooks/market/use-market-screen';
import type { MarketRow } from '@/stores/selectors/market';

interface MarketControlsProps {
  filters: MarketFilters;
  rowsByStatus: Record<OpportunityStatus, MarketRow[]>;
}

export function MarketControls({ filters, rowsByStatus }: MarketControlsProps): ReactElement {
  return (
    <ListControls>
      <SearchInput
        label="Search by club or position"
        value={filters.query}
        onChangeText={filters.setQuery}
      />
      <Row>
        <Column fill>
          <SegmentedControl
            segments={[
              { value: 'open', label: 'Open', count: rowsByStatus.open.length },
              { value: 'closed', label: 'Closed', count: rowsByStatus.closed.length },
            ]}
            value={filters.status}
            onChange={filters.setStatus}
          />
        </Column>
        <Chip
          label="My clients"
          isSelected={filters.isOwnClientsOnly}
          onPress={filters.handleToggleOwnClients}
        />
      </Row>
    </ListControls>
  );
}
