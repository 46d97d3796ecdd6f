import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricResult, Biometrics } from '../biometrics';

const RESULTS_BY_ERROR_CODE: Record<string, BiometricResult> = {
  authentication_failed: 'failure',
  lockout: 'lockout',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const nativeBiometrics: Biometrics = {
  isEnrolled: LocalAuthentication.isEnrolledAsync,
  async authenticateUser(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      requireConfirmation: false,
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR_CODE[result.error] ?? 'cancelled');
  },
};
