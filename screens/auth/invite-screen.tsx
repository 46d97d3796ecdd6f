import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AuthPage } from '@/components/auth/auth-page';
import { BiometricSetupStep } from '@/components/auth/biometric-setup-step';
import { InviteAccountStep } from '@/components/auth/invite-account-step';
import { Button } from '@/components/primitives/button';
import { THEME_COLORS } from '@/constants/theme';
import { useInviteScreen } from '@/hooks/auth/use-invite-screen';

export function InviteScreen({ token }: { token: string }): ReactElement {
  const { step, acceptInvite, handleRetry, handleClose } = useInviteScreen(token);
  const cancelButton = <Button label="Not now" variant="plain" compact onPress={handleClose} />;

  switch (step.name) {
    case 'loading':
      return (
        <AuthPage title="Opening your invitation">
          <ActivityIndicator aria-label="Loading" color={THEME_COLORS.dark.textPrimary} />
          {cancelButton}
        </AuthPage>
      );
    case 'lookup_failed':
      return (
        <AuthPage
          icon="cloud-offline"
          tone="warning"
          title="The invitation could not be opened"
          message={step.message}
        >
          <Button label="Try again" onPress={handleRetry} />
          {cancelButton}
        </AuthPage>
      );
    case 'invalid':
      return (
        <AuthPage
          icon="alert-circle"
          tone="error"
          title="Invitation no longer valid"
          message="It has expired or has already been used. If you have set a password, sign in. Otherwise ask your admin for a new one."
        >
          <Button label="Continue" onPress={handleClose} />
        </AuthPage>
      );
    case 'account':
      return (
        <InviteAccountStep
          token={token}
          details={step.details}
          onAccept={acceptInvite}
          onCancel={handleClose}
        />
      );
    case 'biometrics':
      return <BiometricSetupStep biometricName={step.biometricName} onDone={handleClose} />;
  }
}
