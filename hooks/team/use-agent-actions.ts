import type { Agent } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';

import { getAgentLabel } from '@/utils/agent-labels';

import { useServices } from '../use-services';

interface AgentActions {
  handleToggleAdmin(): Promise<void>;
  handleResendInvite(): Promise<void>;
  handleRevokeInvite(): Promise<void>;
  handleReactivate(): Promise<void>;
}

export function useAgentActions(agent: Agent): AgentActions {
  const navigation = useNavigation();
  const { feedback, records, team } = useServices();
  const { id, email, updatedAt } = agent;
  const label = getAgentLabel(agent);

  async function handleToggleAdmin(): Promise<void> {
    const isAdmin = !agent.isAdmin;
    const isConfirmed = await feedback.requestConfirmation({
      title: isAdmin ? 'Give admin rights?' : 'Remove admin rights?',
      message: `${label} will ${isAdmin ? 'be' : 'no longer be'} able to manage the team and export the agency’s records.`,
      confirmLabel: isAdmin ? 'Give rights' : 'Remove rights',
      isDestructive: !isAdmin,
    });
    if (!isConfirmed) return;
    await feedback.runAction(
      () => records.updateRecord('agents', { id, updatedAt, isAdmin }),
      () => feedback.showSuccess(`${label} is ${isAdmin ? 'now' : 'no longer'} an admin`),
    );
  }

  async function handleRevokeInvite(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Revoke this invitation?',
      message: `The link sent to ${email} stops working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await feedback.runAction(
      () => team.revokeInvite(id),
      () => {
        if (navigation.isFocused()) navigation.goBack();
        feedback.showSuccess('Invitation revoked');
      },
    );
  }

  return {
    handleToggleAdmin,
    handleRevokeInvite,
    handleResendInvite: () =>
      feedback.runAction(
        () => team.inviteAgent(email),
        () => feedback.showSuccess(`New invitation sent to ${email}`),
      ),
    handleReactivate: () =>
      feedback.runAction(
        () => team.reactivateAgent(id),
        () => feedback.showSuccess(`${label} reactivated`),
      ),
  };
}
