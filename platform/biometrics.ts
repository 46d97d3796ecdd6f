import type { UnlockResult } from '@openside/domain';

/** No method rejects, so that the lock can always fall back to the password. */
export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Names the hardware in the user's words, for example "Face ID" or "fingerprint". */
  getMethodName(): Promise<string>;
  /** Shows the system prompt, which offers the device passcode as a fallback. */
  authenticateUser(promptMessage: string): Promise<UnlockResult>;
}
