import { toCalendarDate, toLocalNoon } from '@openside/domain';
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, InlinePickerProps, PickerMode } from '../date-time-picker';

function toLocalDate(mode: PickerMode, value: string): Date {
  return mode === 'date' ? toLocalNoon(value) : dayjs(`2001-01-15T${value}`).toDate();
}

function formatLocalDate(mode: PickerMode, date: Date): string {
  return mode === 'date' ? toCalendarDate(date) : dayjs(date).format('HH:mm');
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
