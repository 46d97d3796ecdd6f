import type { Deadline } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';

import type { ClientTab } from '@/navigation/param-lists';

export const DEADLINE_TABS: Record<Deadline['kind'], ClientTab> = {
  contract_end: 'contracts',
  option: 'contracts',
  exit: 'contracts',
  permit: 'eligibility',
  mandate: 'overview',
};

/** Returns a function that shows the record of `deadline`, through `onSelectTab` when given. */
export function useDeadlineTarget(
  { kind, client }: Deadline,
  onSelectTab?: (tab: ClientTab) => void,
): () => void {
  const navigation = useNavigation();
  return () => {
    if (!onSelectTab) {
      navigation.navigate('ClientDetail', { clientId: client.id, tab: DEADLINE_TABS[kind] });
    } else if (kind === 'mandate') navigation.navigate('ClientEditor', { clientId: client.id });
    else onSelectTab(DEADLINE_TABS[kind]);
  };
}
