import type { Agent } from '@openside/domain';
import { useState } from 'react';

import { formatCount } from '@/utils/format';

import { useCurrentAgent } from '../use-current-agent';
import { useRecord } from '../use-replica';
import { useServices } from '../use-services';
import { useClientCounts } from './use-agents';

interface Deactivation {
  /** The acting admin until another agent is selected. */
  successor: Agent;
  clientCount: number;
  handleSelectSuccessor(agentId: string): void;
  handleDeactivate(): Promise<void>;
}

export function useDeactivation(agent: Agent): Deactivation {
  const { feedback, team } = useServices();
  const currentAgent = useCurrentAgent();
  const [successorId, setSuccessorId] = useState<string>();
  const successor = useRecord('agents', successorId) ?? currentAgent;
  const clientCount = useClientCounts().get(agent.id) ?? 0;

  async function handleDeactivate(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Deactivate ${agent.name}?`,
      message: `${successor.name} takes over ${formatCount(clientCount, 'client')} and any open to-dos.`,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await feedback.runAction(
      () => team.deactivateAgent(agent.id, successor.id),
      () => feedback.showSuccess(`${agent.name} deactivated`),
    );
  }

  return { successor, clientCount, handleSelectSuccessor: setSuccessorId, handleDeactivate };
}
