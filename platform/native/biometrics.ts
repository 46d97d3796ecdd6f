import type { UnlockResult } from '@openside/domain';
import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Biometrics } from '../biometrics';

/** Every other code, including those that the library's types omit, is a cancellation. */
const RESULTS_BY_ERROR_CODE: Record<string, UnlockResult> = {
  authentication_failed: 'failure',
  lockout: 'lockout',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

async function getMethodName(): Promise<string> {
  const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const hasFaceRecognition = types.includes(FACIAL_RECOGNITION);
  if (Platform.OS === 'ios') return hasFaceRecognition ? 'Face ID' : 'Touch ID';
  if (!types.includes(FINGERPRINT)) return 'face recognition';
  return hasFaceRecognition ? 'face or fingerprint' : 'fingerprint';
}

async function authenticateUser(promptMessage: string): Promise<UnlockResult> {
  // An interrupted prompt can leave Android's in-flight flag set, which refuses every later one.
  if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    requireConfirmation: false,
  });
  return result.success ? 'success' : (RESULTS_BY_ERROR_CODE[result.error] ?? 'cancelled');
}

export const nativeBiometrics: Biometrics = {
  isEnrolled: () => LocalAuthentication.isEnrolledAsync().catch(() => false),
  getMethodName: () => getMethodName().catch(() => 'biometrics'),
  authenticateUser: (promptMessage) => authenticateUser(promptMessage).catch(() => 'unavailable'),
};
