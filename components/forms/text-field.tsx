import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextInput, type TextInputProps } from '@/components/primitives/text-input';
import { parseTypedNumber } from '@/utils/parse-number';

import { FieldFrame, type FieldProps } from './field-frame';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  TextInputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <TextInput
        label={label}
        isInvalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Stores a number: null when blank, and NaN, which every schema refuses, when unreadable. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const {
    field: { value = null, onChange },
  } = useController({ control: props.control, name: props.name });
  const [typedText, setTypedText] = useState('');
  // The typed text is shown while it denotes the form's value; a form reset replaces it.
  const text = Object.is(parseTypedNumber(typedText), value) ? typedText : String(value ?? '');

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseTypedNumber(nextText));
  }

  return <TextField inputMode="numeric" {...props} value={text} onChangeText={handleChangeText} />;
}
