import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, InlinePickerProps, PickerMode } from '../date-time-picker';

/** Dates become local noon, which exists on every day in every time zone. */
function toLocalDate(mode: PickerMode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate();
}

function formatLocalDate(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function InlinePicker({ mode, value, colorScheme, onChange }: InlinePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      display="spinner"
      locale="en-GB"
      mode={mode}
      themeVariant={colorScheme}
      value={toLocalDate(mode, value)}
      onValueChange={(_event, date) => onChange(formatLocalDate(mode, date))}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  if (Platform.OS === 'ios') return { kind: 'inline', InlinePicker };
  return {
    kind: 'dialog',
    openDialog: (mode, value, onClose) =>
      DateTimePickerAndroid.open({
        mode,
        is24Hour: true,
        value: toLocalDate(mode, value),
        onValueChange: (_event, date) => onClose(formatLocalDate(mode, date)),
        onDismiss: () => onClose(null),
      }),
    dismissDialog: (mode) => void DateTimePickerAndroid.dismiss(mode),
  };
}
