import type { Agent } from '@openside/domain';
import { createContext, useContext } from 'react';

import { useRecord } from './use-replica';

/** The agent as he was at sign-in. */
export const SessionAgentContext = createContext<Agent | null>(null);

/** Returns the signed-in agent, with the name and admin flag of the latest sync. */
export function useCurrentAgent(): Agent {
  const sessionAgent = useContext(SessionAgentContext);
  const syncedAgent = useRecord('agents', sessionAgent?.id);
  if (!sessionAgent) throw new Error('useCurrentAgent requires a SessionAgentContext provider');
  return syncedAgent ?? sessionAgent;
}
