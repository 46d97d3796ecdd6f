import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { Button } from '@/components/primitives/button';
import type { AuthFormState } from '@/hooks/auth/use-auth-form';

interface SubmitButtonProps {
  form: AuthFormState;
  label: string;
}

/** An authentication form's button, under the failure of its last submission. */
export function SubmitButton({ form, label }: SubmitButtonProps): ReactElement {
  const { errorMessage, isSubmitting, handleSubmit } = form;
  return (
    <>
      {errorMessage ? (
        <Banner tone="error" icon="alert-circle-outline" title={errorMessage} />
      ) : null}
      <Button label={label} isBusy={isSubmitting} onPress={handleSubmit} />
    </>
  );
}
