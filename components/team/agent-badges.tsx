import type { Agent, AgentStatus } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/primitives/badge';
import { Row } from '@/components/primitives/stack';
import { SPACING } from '@/constants/theme';

const STATUS_BADGES: Record<AgentStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'warning' },
  deactivated: { label: 'Deactivated', tone: 'error' },
};

export function AgentBadges({ agent }: { agent: Agent }): ReactElement {
  return (
    <Row gap="xs" wrap style={styles.badges}>
      <Badge {...STATUS_BADGES[agent.status]} />
      {agent.isAdmin && <Badge label="Admin" tone="info" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { paddingTop: SPACING.xs },
});
