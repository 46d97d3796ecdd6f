import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { PickerProps } from '@/components/primitives/picker-sheet';
import { toggleValue } from '@/utils/choices';

import type { FieldProps } from './field-frame';
import { SelectField } from './select-field';

export interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Lets the user clear the value to null. */
  isOptional?: boolean;
  /** Runs after the user has chosen `value`. */
  onSelect?(value: string): void;
}

interface PickerFieldProps<Values extends FieldValues, Output> extends ChoiceFieldProps<
  Values,
  Output
> {
  getValueLabel(value: string): string;
  renderPicker(props: PickerProps): ReactNode;
}

/** Binds a picker sheet to a form value. An array value makes it a multiple choice. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  onSelect,
  getValueLabel,
  renderPicker,
}: PickerFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const isMultiple = Array.isArray(value);
  const selectedValues: string[] = [value || []].flat();

  function handleSelect(selectedValue: string): void {
    onChange(isMultiple ? toggleValue(selectedValues, selectedValue) : selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <SelectField
      label={label}
      hint={hint}
      error={error && (error.message ?? 'One of these values is too long')}
      valueText={selectedValues.map(getValueLabel).join(', ')}
      onClear={isOptional ? () => void onChange(null) : undefined}
      renderPicker={(onClose) =>
        renderPicker({ selectedValues, isMultiple, onSelect: handleSelect, onClose })
      }
    />
  );
}
