import type { ReactElement } from 'react';

import { CompetitionGroup } from '@/components/clubs/competition-group';
import { DataTransferGroup } from '@/components/imports/data-transfer-group';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/primitives/button';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { SettingsRow } from '@/components/settings/settings-row';
import { AdminBoundary } from '@/components/team/admin-boundary';
import { AgentGroup } from '@/components/team/agent-group';
import { useCurrentAgent } from '@/hooks/use-current-agent';
import { useReplica } from '@/hooks/use-replica';
import type { StackScreenProps } from '@/navigation/param-lists';
import { formatCount } from '@/utils/format';

export function TeamAdminScreen({ navigation }: StackScreenProps<'TeamAdmin'>): ReactElement {
  const { isAdmin } = useCurrentAgent();
  const clubCount = useReplica((replica) => replica.clubs.size);

  return (
    <Screen
      title="Team Admin"
      onBack={navigation.goBack}
      actions={
        isAdmin && (
          <Button
            label="Invite"
            icon="person-add-outline"
            compact
            requiresConnection
            onPress={() => navigation.navigate('InviteEditor')}
          />
        )
      }
    >
      <AdminBoundary>
        <ScrollBody maxWidth="form">
          <AgentGroup />
          <Section title="Clubs" variant="groupLabel">
            <RowGroup>
              <SettingsRow
                icon="shield"
                title="Clubs and contacts"
                subtitle={formatCount(clubCount, 'club')}
                onPress={() => navigation.navigate('Clubs')}
              />
            </RowGroup>
          </Section>
          <CompetitionGroup />
          <DataTransferGroup />
        </ScrollBody>
      </AdminBoundary>
    </Screen>
  );
}
