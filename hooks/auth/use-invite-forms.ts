import { type Agent, inviteAcceptanceSchema, pastedInviteSchema } from '@openside/domain';
import { useState } from 'react';

import { useServices } from '../use-services';
import { type AuthFormOf, useAuthForm } from './use-auth-form';
import type { InviteScreenState } from './use-invite-screen';

export function useInviteLinkForm(): AuthFormOf<typeof pastedInviteSchema> {
  const { inviteLinks } = useServices();
  return useAuthForm({
    schema: pastedInviteSchema,
    initialValues: { link: '' },
    submitValues: ({ link }) => inviteLinks.openInvite(link),
  });
}

interface InviteAcceptanceForm extends AuthFormOf<typeof inviteAcceptanceSchema> {
  /** The agent whom accepting signs out. */
  replacedAgent: Agent | undefined;
}

export function useInviteAcceptanceForm(
  token: string,
  acceptInvite: InviteScreenState['acceptInvite'],
): InviteAcceptanceForm {
  const { stores } = useServices();
  // Read once: during acceptance the session becomes that of the invited agent.
  const [replacedAgent] = useState(() => stores.session.getState().session?.agent);
  const form = useAuthForm({
    schema: inviteAcceptanceSchema,
    initialValues: { token, name: '', password: '' },
    submitValues: acceptInvite,
  });
  return { ...form, replacedAgent };
}
