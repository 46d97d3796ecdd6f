import { type CalendarDate, formatDate } from '@openside/domain';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateTimePrompt } from '@/components/primitives/date-time-prompt';
import { useToday } from '@/hooks/use-today';

import type { FieldProps } from './field-frame';
import { SelectField } from './select-field';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  isOptional?: boolean;
  /** The date that the picker opens on while the field is empty; today when omitted. */
  suggestedDate?: CalendarDate;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  suggestedDate,
}: DateFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const today = useToday();

  return (
    <SelectField
      label={label}
      hint={hint}
      error={error?.message}
      icon="calendar-outline"
      valueText={value ? formatDate(value) : ''}
      onClear={isOptional ? () => void onChange(null) : undefined}
      renderPicker={(onClose) => (
        <DateTimePrompt
          title={label}
          mode="date"
          initialValue={value || suggestedDate || today}
          onConfirm={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}
