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
    openDialog(_mode, initialValue, onClose) {
      closeDialog = (value = initialValue) => onClose(value);
    },
    dismissDialog: () => closeDialog(null),
  };
}

/** Confirms `value`, or the initial value when omitted, in the date or time picker that is open. */
export async function confirmPickerValue(value) {
  if (Platform.OS === 'android') return act(async () => closeDialog(value));
  const picker = await screen.findByLabelText('Picker value');
  if (value) fireEvent.changeText(picker, value);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
