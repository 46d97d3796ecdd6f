import { useState } from 'react';

import { useAdapters } from '../use-services';

interface BiometricSetup {
  hasFailed: boolean;
  handleConfirm(): Promise<void>;
}

/** Neither platform has an enrolment API, so the setup is one confirming prompt. */
export function useBiometricSetup(onConfirmed: () => void): BiometricSetup {
  const { biometrics } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);

  async function handleConfirm(): Promise<void> {
    const result = await biometrics.authenticateUser('Confirm that it is you');
    if (result === 'success') onConfirmed();
    else setHasFailed(result !== 'cancelled');
  }

  return { hasFailed, handleConfirm };
}
