import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import { Text } from '@/components/primitives/text';
import { ReminderSettings } from '@/components/reminders/reminder-settings';
import { SettingsRow } from '@/components/settings/settings-row';
import { AgentProfileCard } from '@/components/team/agent-profile-card';
import { useSettingsScreen } from '@/hooks/settings/use-settings-screen';
import { useReplicaStatus } from '@/hooks/sync/use-sync-status';
import type { StackScreenProps } from '@/navigation/param-lists';
import { toChoices } from '@/utils/choices';

const APPEARANCE_CHOICES = toChoices({ dark: 'Dark', light: 'Light', system: 'System' });

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { agent, appearance, appVersion, handleChangeAppearance, handleSignOut } =
    useSettingsScreen();
  const isReplicaLoaded = useReplicaStatus() === 'loaded';

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <ScrollBody maxWidth="form" isRefreshable={false}>
        <AgentProfileCard agent={agent} />
        {agent.isAdmin && (
          <Section title="Agency" variant="groupLabel">
            <RowGroup>
              <SettingsRow
                icon="people"
                title="Team Admin"
                subtitle="Agents, clubs, competitions and data"
                onPress={() => navigation.navigate('TeamAdmin')}
              />
            </RowGroup>
          </Section>
        )}
        <ReminderSettings />
        <Section title="Account" variant="groupLabel">
          <RowGroup>
            <SettingsRow
              icon="person"
              title="Change name"
              subtitle="How colleagues and clubs see you"
              disabled={!isReplicaLoaded}
              onPress={() => navigation.navigate('ProfileEditor')}
            />
            <SettingsRow
              icon="key"
              title="Change password"
              subtitle="Signs out your other devices"
              onPress={() => navigation.navigate('PasswordEditor')}
            />
          </RowGroup>
        </Section>
        <Section title="Appearance" variant="groupLabel">
          <SegmentedControl
            segments={APPEARANCE_CHOICES}
            value={appearance}
            onChange={handleChangeAppearance}
          />
        </Section>
        <RowGroup>
          <SettingsRow
            icon="log-out"
            title="Sign out"
            isDestructive
            hasChevron={false}
            onPress={handleSignOut}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center">
          Openside {appVersion}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
