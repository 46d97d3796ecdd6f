import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

/** The callback of the open Android dialog. The system shows one dialog at a time. */
let closeDialog;

function InlinePicker({ value, onChange }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />;
}

export function createFakeDateTimePicker() {
  if (Platform.OS === 'ios') return { kind: 'inline', InlinePicker };
  return {
    kind: 'dialog',
    openDialog: (_mode, _value, onClose) => void (closeDialog = onClose),
    dismissDialog: () => closeDialog(null),
  };
}

/** Confirms `value` in the date or time picker that is open. */
export async function confirmPickerValue(value) {
  if (Platform.OS === 'android') return act(() => closeDialog(value));
  fireEvent.changeText(await screen.findByLabelText('Picker value'), value);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
