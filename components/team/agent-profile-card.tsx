import type { Agent } from '@openside/domain';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { getAgentLabel } from '@/utils/agent-labels';

import { AgentBadges } from './agent-badges';

export function AgentProfileCard({ agent }: { agent: Agent }): ReactElement {
  const label = getAgentLabel(agent);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={label} size={80} />
        <Column fill>
          <Text variant="heading" selectable>
            {label}
          </Text>
          {label !== agent.email && (
            <Text variant="subtitle" color="textSecondary" selectable>
              {agent.email}
            </Text>
          )}
          <AgentBadges agent={agent} />
        </Column>
      </Row>
    </Card>
  );
}
