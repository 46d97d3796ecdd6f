import { MIN_PASSWORD_LENGTH } from '@openside/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { FieldProps } from '@/components/forms/field-frame';
import { TextField } from '@/components/forms/text-field';
import { IconButton } from '@/components/primitives/button';
import { useDisclosure } from '@/hooks/use-disclosure';

interface PasswordFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextInputProps {
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { isOpen: isRevealed, handleToggle } = useDisclosure();
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          label={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          variant="plain"
          onPress={handleToggle}
        />
      }
      {...props}
    />
  );
}
