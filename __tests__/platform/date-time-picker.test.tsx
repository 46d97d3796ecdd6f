import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createDateTimePicker } from '@/platform/native/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Shows the platform's picker on `value`, selects `selectedDate`, and returns both conversions. */
function selectInPicker(mode, value, selectedDate) {
  const picker = createDateTimePicker();
  const onResult = jest.fn();
  let initialDate;
  if (picker.kind === 'dialog') {
    picker.openDialog(mode, value, onResult);
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    initialDate = options.value;
    options.onValueChange({}, selectedDate);
  } else {
    render(
      <picker.InlinePicker mode={mode} value={value} colorScheme="dark" onChange={onResult} />,
    );
    initialDate = screen.root.props.value;
    fireEvent(screen.root, 'valueChange', {}, selectedDate);
  }
  return { initialDate, result: onResult.mock.lastCall[0] };
}

test('a date is passed as local noon and read from its local parts', () => {
  expect(selectInPicker('date', '1996-11-15', new Date(1996, 10, 16, 0, 0))).toEqual({
    initialDate: new Date(1996, 10, 15, 12),
    result: '1996-11-16',
  });
});

test('a time is read in 24-hour local time', () => {
  expect(selectInPicker('time', '09:00', new Date(2001, 0, 15, 18, 5)).result).toBe('18:05');
});
