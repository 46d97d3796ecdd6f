import { type LockState, MAX_FAILED_UNLOCK_COUNT, passwordCheckSchema } from '@openside/domain';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { assignErrorToField } from '@/services/auth/field-errors';
import type { Confirmation } from '@/stores/feedback-store';

import { useBackButton } from '../use-back-button';
import { useDisclosure } from '../use-disclosure';
import { useServices } from '../use-services';
import { type AuthFormOf, useAuthForm } from './use-auth-form';
import { useSignOutConfirmation } from './use-sign-out-confirmation';

interface LockScreenState extends Pick<LockState, 'method' | 'biometricName'> {
  /** Null until an attempt has failed. */
  remainingAttemptCount: number | null;
  passwordForm: AuthFormOf<typeof passwordCheckSchema>;
  /** Set while the screen asks whether to sign out with unsynced edits. */
  signOutConfirmation: Required<Confirmation> | null;
  handleUseBiometrics(): Promise<void>;
  handleUsePassword(): void;
  handleRequestSignOut(): void;
  handleConfirmSignOut(): void;
  handleCancelSignOut(): void;
}

export function useLockScreen(): LockScreenState {
  const { lock, session } = useServices();
  const { method, biometricName, failedAttemptCount } = useStore(lock.store);
  const confirmation = useSignOutConfirmation();
  const confirmationStep = useDisclosure();
  const passwordForm = useAuthForm({
    schema: passwordCheckSchema,
    initialValues: { password: '' },
    submitValues: async ({ password }) =>
      assignErrorToField(await lock.unlockWithPassword(password), 'WRONG_PASSWORD', 'password'),
  });
  // Otherwise the back button would pop the screens under the lock.
  useBackButton(() => BackHandler.exitApp());

  function signOut(): void {
    void session.endSession('requested');
  }

  return {
    method,
    biometricName,
    remainingAttemptCount:
      failedAttemptCount > 0 ? MAX_FAILED_UNLOCK_COUNT - failedAttemptCount : null,
    passwordForm,
    signOutConfirmation: confirmationStep.isOpen ? confirmation : null,
    handleUseBiometrics: lock.unlockWithBiometrics,
    handleUsePassword: lock.selectPasswordMethod,
    handleRequestSignOut: confirmation ? confirmationStep.handleOpen : signOut,
    handleConfirmSignOut: signOut,
    handleCancelSignOut: confirmationStep.handleClose,
  };
}
