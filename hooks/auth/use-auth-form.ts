import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';

import type { ApiResult } from '@/services/api-result';
import { getErrorMessage } from '@/services/error-messages';

import { usePressHandler } from '../use-press-handler';

export interface AuthFormState {
  /** The failure of the last submission, when it belongs to no field. */
  errorMessage: string | undefined;
  isSubmitting: boolean;
  /** For the button and the return key. It is ignored while a submission is in flight. */
  handleSubmit(): void;
}

interface AuthForm<Values extends FieldValues, Output> extends AuthFormState {
  control: Control<Values, unknown, Output>;
  getValues(): Values;
}

export type AuthFormOf<Schema extends z.ZodType<unknown, FieldValues>> = AuthForm<
  z.input<Schema>,
  z.output<Schema>
>;

interface AuthFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  submitValues(values: NoInfer<Output>): Promise<ApiResult<unknown>> | void;
}

/** A validated form outside the navigator. Failures show inline, because the lock hides toasts. */
export function useAuthForm<Values extends FieldValues, Output>({
  schema,
  initialValues,
  submitValues,
}: AuthFormOptions<Values, Output>): AuthForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });

  async function submitForm(values: Output): Promise<void> {
    const result = await submitValues(values);
    if (!result || result.ok) return;
    const path = result.error.fieldErrors?.[0]?.path ?? '';
    const message = getErrorMessage(result.error);
    form.setError(path in initialValues ? (path as Path<Values>) : 'root', { message });
  }

  const { isBusy, handlePress } = usePressHandler({
    onPress: () => form.handleSubmit(submitForm)(),
  });

  return {
    control: form.control,
    getValues: form.getValues,
    errorMessage: form.formState.errors.root?.message,
    isSubmitting: isBusy,
    handleSubmit: handlePress,
  };
}
