import { MAX_FAILED_UNLOCK_COUNT } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { Button } from '@/components/primitives/button';
import { Divider } from '@/components/primitives/list-row';
import { useSignInForm } from '@/hooks/auth/use-sign-in-form';
import type { SignOutReason } from '@/stores/session-store';

import { AuthPage } from './auth-page';
import { getSubmitFieldProps, NEXT_FIELD_PROPS } from './input-props';
import { PasswordField } from './password-field';
import { SubmitButton } from './submit-button';

const SIGN_OUT_MESSAGES: Partial<Record<SignOutReason, string>> = {
  session_ended: 'Your session has ended. Sign in again, or ask your admin.',
  unlock_failed: `Unlocking failed ${MAX_FAILED_UNLOCK_COUNT} times. Sign in again to continue.`,
};

interface CredentialsStepProps {
  initialEmail: string;
  onForgotPassword(email: string): void;
  onPasteInvite(): void;
}

export function CredentialsStep({
  initialEmail,
  onForgotPassword,
  onPasteInvite,
}: CredentialsStepProps): ReactElement {
  const form = useSignInForm(initialEmail);
  const signOutMessage = form.signOutReason && SIGN_OUT_MESSAGES[form.signOutReason];

  return (
    <AuthPage title="Welcome back" message="Sign in with your agency account.">
      {signOutMessage ? (
        <Banner
          tone="warning"
          isAnnounced
          icon="log-out-outline"
          title="You were signed out"
          message={signOutMessage}
        />
      ) : null}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="username"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        {...getSubmitFieldProps(form)}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button
        label="Forgot password?"
        variant="plain"
        compact
        onPress={() => onForgotPassword(form.getValues().email)}
      />
      <Divider />
      <Button label="I have an invitation" variant="outline" onPress={onPasteInvite} />
    </AuthPage>
  );
}
