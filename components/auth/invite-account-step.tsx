import type { InviteDetails } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { FieldFrame } from '@/components/forms/field-frame';
import { NAME_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { Button } from '@/components/primitives/button';
import { Text } from '@/components/primitives/text';
import { useInviteAcceptanceForm } from '@/hooks/auth/use-invite-forms';
import type { InviteScreenState } from '@/hooks/auth/use-invite-screen';
import { useSignOutConfirmation } from '@/hooks/auth/use-sign-out-confirmation';

import { AuthPage } from './auth-page';
import { getSubmitFieldProps, NEXT_FIELD_PROPS } from './input-props';
import { PasswordField } from './password-field';
import { SubmitButton } from './submit-button';

interface InviteAccountStepProps {
  token: string;
  details: InviteDetails;
  onAccept: InviteScreenState['acceptInvite'];
  onCancel(): void;
}

export function InviteAccountStep({
  token,
  details,
  onAccept,
  onCancel,
}: InviteAccountStepProps): ReactElement {
  const form = useInviteAcceptanceForm(token, onAccept);
  const signOutConfirmation = useSignOutConfirmation();

  return (
    <AuthPage title={`Join ${details.agencyName}`} message="Set up your account to get started.">
      {form.replacedAgent && (
        <Banner
          tone="warning"
          icon="log-out-outline"
          title={`This signs ${form.replacedAgent.name} out of this device`}
          message={signOutConfirmation?.message}
        />
      )}
      <FieldFrame label="E-mail">
        <Text variant="rowTitle">{details.email}</Text>
      </FieldFrame>
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        autoComplete="name"
        {...NAME_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew
        {...getSubmitFieldProps(form)}
      />
      <SubmitButton form={form} label="Create account" />
      <Button label="Not now" variant="plain" compact onPress={onCancel} />
    </AuthPage>
  );
}
