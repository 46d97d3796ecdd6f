import { useStore } from 'zustand';

import { useCurrentAgent } from '../use-current-agent';
import { useServices } from '../use-services';

export interface DeadlineScope {
  /** The agent's id while the "Mine" chip is on; null for the whole agency. */
  ownerAgentId: string | null;
  handleToggle(): void;
}

export function useDeadlineScope(): DeadlineScope {
  const { filters } = useServices().stores;
  const agent = useCurrentAgent();
  const isOwnOnly = useStore(filters, (state) => state.isOwnDeadlinesOnly);
  return {
    ownerAgentId: isOwnOnly ? agent.id : null,
    handleToggle: () => filters.setState({ isOwnDeadlinesOnly: !isOwnOnly }),
  };
}
