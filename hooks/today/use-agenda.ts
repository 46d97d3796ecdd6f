import { type Agenda, type ContractSegment, hasDeadlineDue } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { selectAgenda, selectDeadlines } from '@/stores/selectors/deadlines';

import { useDeadlineScope } from '../contracts/use-deadline-scope';
import { useCurrentAgent } from '../use-current-agent';
import { useReplica } from '../use-replica';
import { useToday } from '../use-today';

interface AgendaState extends Agenda {
  /** True when a deadline of one of the agent's own clients is today or overdue. */
  hasOwnDeadlineDue: boolean;
  openContracts(segment: ContractSegment): void;
}

export function useAgenda(): AgendaState {
  const navigation = useNavigation();
  const agent = useCurrentAgent();
  const today = useToday();
  const { ownerAgentId } = useDeadlineScope();
  const ownDeadlines = useReplica((replica) => selectDeadlines(replica, agent.id));

  return {
    ...useReplica((replica) => selectAgenda(replica, ownerAgentId, today)),
    hasOwnDeadlineDue: useMemo(() => hasDeadlineDue(ownDeadlines, today), [ownDeadlines, today]),
    openContracts: (segment) =>
      navigation.navigate('Tabs', { screen: 'Contracts', params: { segment } }),
  };
}
