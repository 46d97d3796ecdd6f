import { credentialsSchema } from '@openside/domain';
import { useStore } from 'zustand';

import type { SignOutReason } from '@/stores/session-store';

import { useServices } from '../use-services';
import { type AuthFormOf, useAuthForm } from './use-auth-form';

interface SignInForm extends AuthFormOf<typeof credentialsSchema> {
  signOutReason: SignOutReason | null;
}

export function useSignInForm(initialEmail: string): SignInForm {
  const { auth, stores } = useServices();
  const form = useAuthForm({
    schema: credentialsSchema,
    initialValues: { email: initialEmail, password: '' },
    submitValues: auth.signIn,
  });
  return { ...form, signOutReason: useStore(stores.session, (state) => state.signOutReason) };
}
