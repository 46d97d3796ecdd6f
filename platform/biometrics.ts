/** `failure` and `lockout` are failed attempts; `cancelled` and `unavailable` are not. */
export type BiometricResult = 'success' | 'failure' | 'lockout' | 'cancelled' | 'unavailable';

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt, which offers the device passcode as a fallback. */
  authenticateUser(promptMessage: string): Promise<BiometricResult>;
}
