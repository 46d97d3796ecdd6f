import type { ReactElement } from 'react';

import { DeletedState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { AdminBoundary } from '@/components/team/admin-boundary';
import { AgentAccessGroup } from '@/components/team/agent-access-group';
import { AgentProfileCard } from '@/components/team/agent-profile-card';
import { DeactivationGroup } from '@/components/team/deactivation-group';
import { useCurrentAgent } from '@/hooks/use-current-agent';
import { useRecord } from '@/hooks/use-replica';
import type { StackScreenProps } from '@/navigation/param-lists';

export function AgentDetailScreen({
  navigation,
  route,
}: StackScreenProps<'AgentDetail'>): ReactElement {
  const agent = useRecord('agents', route.params.agentId);
  const isCurrentAgent = useCurrentAgent().id === agent?.id;

  return (
    <Screen title="Agent" onBack={navigation.goBack}>
      <AdminBoundary>
        {agent ? (
          <ScrollBody maxWidth="form">
            <AgentProfileCard agent={agent} />
            <AgentAccessGroup agent={agent} />
            {agent.status === 'active' && !isCurrentAgent && <DeactivationGroup agent={agent} />}
          </ScrollBody>
        ) : (
          <DeletedState noun="invitation" />
        )}
      </AdminBoundary>
    </Screen>
  );
}
