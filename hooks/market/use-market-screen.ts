import type { OpportunityStatus } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { filterMarketRows, type MarketRow, selectMarketRows } from '@/stores/selectors/market';

import { useCurrentAgent } from '../use-current-agent';
import { type DetailSelection, useDetailSelection } from '../use-detail-selection';
import { useReplica } from '../use-replica';

export interface MarketFilters {
  query: string;
  setQuery(query: string): void;
  status: OpportunityStatus;
  setStatus(status: OpportunityStatus): void;
  isOwnClientsOnly: boolean;
  handleToggleOwnClients(): void;
  handleClear(): void;
}

interface MarketScreenState {
  filters: MarketFilters;
  detail: DetailSelection;
  rowsByStatus: Record<OpportunityStatus, MarketRow[]>;
  opportunityCount: number;
  handleAddOpportunity(): void;
}

export function useMarketScreen(): MarketScreenState {
  const navigation = useNavigation();
  const agent = useCurrentAgent();
  const rows = useReplica(selectMarketRows);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<OpportunityStatus>('open');
  const [isOwnClientsOnly, setIsOwnClientsOnly] = useState(false);
  const ownerAgentId = isOwnClientsOnly ? agent.id : null;

  return {
    filters: {
      query,
      setQuery,
      status,
      setStatus,
      isOwnClientsOnly,
      handleToggleOwnClients: () => setIsOwnClientsOnly(!isOwnClientsOnly),
      handleClear() {
        setQuery('');
        setIsOwnClientsOnly(false);
      },
    },
    detail: useDetailSelection(
      useCallback(
        (opportunityId: string) => navigation.navigate('OpportunityDetail', { opportunityId }),
        [navigation],
      ),
    ),
    rowsByStatus: useMemo(
      () => filterMarketRows(rows, { query, ownerAgentId }),
      [rows, query, ownerAgentId],
    ),
    opportunityCount: rows.length,
    handleAddOpportunity: () => navigation.navigate('OpportunityEditor', {}),
  };
}
