import type { ReactElement } from 'react';

import { AuthPage } from '@/components/auth/auth-page';
import { getSubmitFieldProps } from '@/components/auth/input-props';
import { PasswordField } from '@/components/auth/password-field';
import { SubmitButton } from '@/components/auth/submit-button';
import { Banner } from '@/components/feedback/banner';
import { Button } from '@/components/primitives/button';
import { useLockScreen } from '@/hooks/auth/use-lock-screen';
import { formatCount } from '@/utils/format';

export function LockScreen({ email }: { email: string }): ReactElement {
  const screen = useLockScreen();
  const { method, biometricName, remainingAttemptCount, passwordForm, signOutConfirmation } =
    screen;

  if (signOutConfirmation) {
    const { title, message, cancelLabel, confirmLabel } = signOutConfirmation;
    return (
      <AuthPage icon="log-out" tone="error" title={title} message={message}>
        <Button label={cancelLabel} onPress={screen.handleCancelSignOut} />
        <Button label={confirmLabel} variant="destructive" onPress={screen.handleConfirmSignOut} />
      </AuthPage>
    );
  }

  return (
    <AuthPage icon="lock-closed" title="Openside is locked" message={`Signed in as ${email}`}>
      {remainingAttemptCount !== null && (
        <Banner
          tone="warning"
          isAnnounced
          icon="alert-circle-outline"
          title={`${formatCount(remainingAttemptCount, 'try', 'tries')} left before you are signed out`}
        />
      )}
      {method === 'password' && (
        <>
          <PasswordField
            control={passwordForm.control}
            name="password"
            label="Password"
            {...getSubmitFieldProps(passwordForm)}
          />
          <SubmitButton form={passwordForm} label="Unlock" />
        </>
      )}
      {biometricName !== null && (
        <Button
          label={`Unlock with ${biometricName}`}
          variant={method === 'biometric' ? 'primary' : 'outline'}
          onPress={screen.handleUseBiometrics}
        />
      )}
      {method === 'biometric' && (
        <Button label="Use password" variant="outline" onPress={screen.handleUsePassword} />
      )}
      <Button label="Sign out" variant="plain" compact onPress={screen.handleRequestSignOut} />
    </AuthPage>
  );
}
