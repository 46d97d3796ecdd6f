import type { ReactElement } from 'react';

import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/primitives/button';
import { useInviteLinkForm } from '@/hooks/auth/use-invite-forms';

import { AuthPage } from './auth-page';
import { getSubmitFieldProps } from './input-props';
import { SubmitButton } from './submit-button';

export function InviteLinkStep({ onCancel }: { onCancel(): void }): ReactElement {
  const form = useInviteLinkForm();
  return (
    <AuthPage
      icon="link"
      title="Open your invitation"
      message="Copy the link from your invitation e-mail and paste it here."
    >
      <TextField
        control={form.control}
        name="link"
        label="Invitation link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getSubmitFieldProps(form)}
      />
      <SubmitButton form={form} label="Open invitation" />
      <Button label="Back to sign in" variant="plain" compact onPress={onCancel} />
    </AuthPage>
  );
}
