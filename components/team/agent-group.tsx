import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { useAgents, useClientCounts } from '@/hooks/team/use-agents';
import { getAgentLabel } from '@/utils/agent-labels';
import { formatCount, joinDetails } from '@/utils/format';

import { AgentBadges } from './agent-badges';

export function AgentGroup(): ReactElement {
  const navigation = useNavigation();
  const agents = useAgents();
  const clientCounts = useClientCounts();

  return (
    <Section title="Agents" variant="groupLabel">
      <RowGroup>
        {agents.map((agent) => (
          <ListRow
            key={agent.id}
            title={getAgentLabel(agent)}
            subtitle={joinDetails(
              agent.name && agent.email,
              agent.status === 'active' && formatCount(clientCounts.get(agent.id) ?? 0, 'client'),
            )}
            leading={<Avatar name={getAgentLabel(agent)} />}
            onPress={() => navigation.navigate('AgentDetail', { agentId: agent.id })}
          >
            <AgentBadges agent={agent} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
