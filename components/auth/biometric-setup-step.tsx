import { LOCK_TIMEOUT_MINUTES } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { Button } from '@/components/primitives/button';
import { useBiometricSetup } from '@/hooks/auth/use-biometric-setup';

import { AuthPage } from './auth-page';

interface BiometricSetupStepProps {
  /** Null when no biometric is enrolled. */
  biometricName: string | null;
  onDone(): void;
}

export function BiometricSetupStep({
  biometricName,
  onDone,
}: BiometricSetupStepProps): ReactElement {
  const { hasFailed, handleConfirm } = useBiometricSetup(onDone);

  return (
    <AuthPage
      icon="shield-checkmark"
      title="Protect your clients’ records"
      message={`Openside locks when it starts and after ${LOCK_TIMEOUT_MINUTES} minutes in the background.`}
    >
      {biometricName ? (
        <>
          {hasFailed && (
            <Banner
              tone="warning"
              isAnnounced
              icon="alert-circle-outline"
              title="That did not work"
              message="Try again, or skip this. Your password also unlocks Openside."
            />
          )}
          <Button label={`Use ${biometricName}`} onPress={handleConfirm} />
          <Button label="Skip for now" variant="plain" compact onPress={onDone} />
        </>
      ) : (
        <>
          <Banner
            tone="info"
            icon="information-circle-outline"
            title="You will unlock with your password"
            message="To use your face or fingerprint instead, set it up in this device’s settings."
          />
          <Button label="Continue" onPress={onDone} />
        </>
      )}
    </AuthPage>
  );
}
