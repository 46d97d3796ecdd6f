import type { Agent } from '@openside/domain';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { SettingsRow } from '@/components/settings/settings-row';
import { useAgentActions } from '@/hooks/team/use-agent-actions';

const ACTION_ROW_PROPS = { hasChevron: false, requiresConnection: true } as const;

export function AgentAccessGroup({ agent }: { agent: Agent }): ReactElement {
  const actions = useAgentActions(agent);

  return (
    <Section title="Access" variant="groupLabel">
      <RowGroup>
        {agent.status === 'deactivated' ? (
          <SettingsRow
            icon="person-add"
            title="Reactivate"
            subtitle="Lets this agent sign in again. Clients stay with their current owner."
            onPress={actions.handleReactivate}
            {...ACTION_ROW_PROPS}
          />
        ) : (
          <SettingsRow
            icon="shield-checkmark"
            title={agent.isAdmin ? 'Remove admin rights' : 'Give admin rights'}
            subtitle="Admins manage agents, clubs and competitions, and import and export data."
            onPress={actions.handleToggleAdmin}
            {...ACTION_ROW_PROPS}
          />
        )}
        {agent.status === 'invited' && (
          <SettingsRow
            icon="mail"
            title="Resend invitation"
            subtitle="Sends a new link. The earlier one stops working."
            onPress={actions.handleResendInvite}
            {...ACTION_ROW_PROPS}
          />
        )}
        {agent.status === 'invited' && (
          <SettingsRow
            icon="close-circle"
            title="Revoke invitation"
            isDestructive
            onPress={actions.handleRevokeInvite}
            {...ACTION_ROW_PROPS}
          />
        )}
      </RowGroup>
    </Section>
  );
}
