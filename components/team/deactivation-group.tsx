import type { Agent } from '@openside/domain';
import type { ReactElement } from 'react';

import { AgentPicker } from '@/components/clients/owner-field';
import { SelectField } from '@/components/forms/select-field';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { useDeactivation } from '@/hooks/team/use-deactivation';
import { formatCount } from '@/utils/format';

export function DeactivationGroup({ agent }: { agent: Agent }): ReactElement {
  const { successor, clientCount, handleSelectSuccessor, handleDeactivate } =
    useDeactivation(agent);

  return (
    <Section title="Leaving the agency" variant="groupLabel">
      <Card>
        <Text color="textSecondary">
          Deactivating signs this agent out on every device and ends the links they shared with
          clubs. Their notes stay.
        </Text>
        <SelectField
          label="Successor"
          hint={`Takes over ${formatCount(clientCount, 'client')} and any open to-dos.`}
          valueText={successor.name}
          renderPicker={(onClose) => (
            <AgentPicker
              title="Choose the successor"
              excludedAgentId={agent.id}
              selectedValues={[successor.id]}
              onSelect={handleSelectSuccessor}
              onClose={onClose}
            />
          )}
        />
        <Button
          label="Deactivate agent"
          variant="destructive"
          requiresConnection
          onPress={handleDeactivate}
        />
      </Card>
    </Section>
  );
}
