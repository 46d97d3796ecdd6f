import type { Biometrics } from '@/platform/biometrics';

function getBiometricsMode(): string | null {
  return new URLSearchParams(window.location.search).get('biometrics');
}

/** Succeeds by default. `?biometrics=failure` fails; `?biometrics=none` has nothing enrolled. */
export const previewBiometrics: Biometrics = {
  isEnrolled: async () => getBiometricsMode() !== 'none',
  getMethodName: async () => 'Face ID',
  authenticateUser: async () => (getBiometricsMode() === 'failure' ? 'failure' : 'success'),
};
