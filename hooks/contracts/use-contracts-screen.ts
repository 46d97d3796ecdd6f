import type { ContractSegment, Deadline } from '@openside/domain';
import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

import type { TabParamList } from '@/navigation/param-lists';
import { selectContractSegments } from '@/stores/selectors/deadlines';

import { useReplica } from '../use-replica';
import { useToday } from '../use-today';
import { useDeadlineScope } from './use-deadline-scope';

interface ContractsScreenState {
  segments: Record<ContractSegment, Deadline[]>;
  segment: ContractSegment;
  setSegment(segment: ContractSegment): void;
}

export function useContractsScreen(): ContractsScreenState {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Contracts'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Contracts'>>();
  const { ownerAgentId } = useDeadlineScope();
  const today = useToday();

  return {
    segments: useReplica((replica) => selectContractSegments(replica, ownerAgentId, today)),
    segment: params?.segment ?? 'all',
    setSegment: (segment) => navigation.setParams({ segment }),
  };
}
