import { RESET_CODE_VALIDITY_MINUTES } from '@openside/domain';
import type { ReactElement } from 'react';

import { EMAIL_INPUT_PROPS, TextField } from '@/components/forms/text-field';
import { Button } from '@/components/primitives/button';
import { Row } from '@/components/primitives/stack';
import { useResetCodeForm, useResetRequestForm } from '@/hooks/auth/use-password-reset-forms';

import { AuthPage } from './auth-page';
import { getSubmitFieldProps, NEXT_FIELD_PROPS } from './input-props';
import { PasswordField } from './password-field';
import { SubmitButton } from './submit-button';

interface ResetRequestStepProps {
  initialEmail: string;
  onRequested(email: string): void;
  onCancel(): void;
}

export function ResetRequestStep({
  initialEmail,
  onRequested,
  onCancel,
}: ResetRequestStepProps): ReactElement {
  const form = useResetRequestForm(initialEmail, onRequested);
  return (
    <AuthPage
      icon="key"
      title="Reset your password"
      message="We will e-mail you a code to choose a new one."
    >
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="username"
        {...EMAIL_INPUT_PROPS}
        {...getSubmitFieldProps(form)}
      />
      <SubmitButton form={form} label="Send code" />
      <Button label="Back to sign in" variant="plain" compact onPress={onCancel} />
    </AuthPage>
  );
}

interface ResetCodeStepProps {
  email: string;
  onRequestAgain(): void;
  onCancel(): void;
}

export function ResetCodeStep({
  email,
  onRequestAgain,
  onCancel,
}: ResetCodeStepProps): ReactElement {
  const form = useResetCodeForm(email);
  return (
    <AuthPage
      icon="mail"
      title="Check your e-mail"
      message={`If ${email} has an account, a code is on its way. It is valid for ${RESET_CODE_VALIDITY_MINUTES} minutes.`}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        {...getSubmitFieldProps(form)}
      />
      <SubmitButton form={form} label="Set password and sign in" />
      <Row wrap>
        <Button label="Get a new code" variant="plain" compact fill onPress={onRequestAgain} />
        <Button label="Back to sign in" variant="plain" compact fill onPress={onCancel} />
      </Row>
    </AuthPage>
  );
}
