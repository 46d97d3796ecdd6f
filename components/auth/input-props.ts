import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { AuthFormState } from '@/hooks/auth/use-auth-form';

/** Makes the return key move to the next field. */
export const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Makes the return key submit `form`. */
export function getSubmitFieldProps(form: AuthFormState): TextInputProps {
  return { returnKeyType: 'go', onSubmitEditing: form.handleSubmit };
}
