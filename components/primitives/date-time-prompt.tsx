import {
  type ComponentType,
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { useAdapters } from '@/hooks/use-services';
import { ColorSchemeContext } from '@/hooks/use-theme';
import type { InlinePickerProps, PickerMode } from '@/platform/date-time-picker';

import { Button } from './button';
import { Sheet } from './sheet';
import { Column, Row } from './stack';

interface DateTimePromptProps {
  title: string;
  mode: PickerMode;
  initialValue: string;
  onConfirm(value: string): void;
  onClose(): void;
}

function InlinePanel({
  InlinePicker,
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimePromptProps & { InlinePicker: ComponentType<InlinePickerProps> }): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const [value, setValue] = useState(initialValue);

  function handleDone(): void {
    onClose();
    onConfirm(value);
  }

  return (
    <>
      <Column align="center">
        <InlinePicker mode={mode} value={value} colorScheme={colorScheme} onChange={setValue} />
      </Column>
      <Row>
        <Button label="Cancel" variant="outline" fill onPress={onClose} />
        <Button label="Done" fill onPress={handleDone} />
      </Row>
    </>
  );
}

/** Asks for a date or a time while it is mounted: a bottom panel on iOS, a dialog on Android. */
export function DateTimePrompt(props: DateTimePromptProps): ReactElement | null {
  const { dateTimePicker, appState } = useAdapters();
  const { title, mode, onConfirm, onClose } = props;
  const [initialValue] = useState(props.initialValue);

  const handleDialogClose = useEffectEvent((value: string | null) => {
    onClose();
    if (value !== null) onConfirm(value);
  });

  useEffect(() => {
    if (dateTimePicker.kind !== 'dialog') return;
    dateTimePicker.openDialog(mode, initialValue, (value) => handleDialogClose(value));
    // The dialog is a window of its own, and would otherwise stay above the lock screen.
    return appState.subscribe((state) => {
      if (state === 'background') dateTimePicker.dismissDialog(mode);
    });
  }, [dateTimePicker, appState, mode, initialValue]);

  if (dateTimePicker.kind === 'dialog') return null;
  return (
    <Sheet title={title} isContentDraggable={false} onClose={onClose}>
      <InlinePanel {...props} InlinePicker={dateTimePicker.InlinePicker} />
    </Sheet>
  );
}
