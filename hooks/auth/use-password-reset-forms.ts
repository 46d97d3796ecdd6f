import { passwordResetSchema, resetRequestSchema } from '@openside/domain';

import { assignErrorToField } from '@/services/auth/field-errors';

import { useServices } from '../use-services';
import { type AuthFormOf, useAuthForm } from './use-auth-form';

export function useResetRequestForm(
  initialEmail: string,
  onRequested: (email: string) => void,
): AuthFormOf<typeof resetRequestSchema> {
  const { auth } = useServices();
  return useAuthForm({
    schema: resetRequestSchema,
    initialValues: { email: initialEmail },
    async submitValues({ email }) {
      const result = await auth.requestResetCode(email);
      if (result.ok) onRequested(email);
      return result;
    },
  });
}

export function useResetCodeForm(email: string): AuthFormOf<typeof passwordResetSchema> {
  const { auth } = useServices();
  return useAuthForm({
    schema: passwordResetSchema,
    initialValues: { email, code: '', password: '' },
    submitValues: async (reset) =>
      assignErrorToField(await auth.resetPassword(reset), 'INVALID_RESET_CODE', 'code'),
  });
}
