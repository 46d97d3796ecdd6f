import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

export interface InlinePickerProps {
  mode: PickerMode;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  colorScheme: 'dark' | 'light';
  onChange(value: string): void;
}

/** Android shows a system dialog; iOS provides a view that the app places in its own panel. */
export type DateTimePicker =
  | {
      kind: 'dialog';
      /** `onClose` receives null when the dialog is cancelled or dismissed. */
      openDialog(mode: PickerMode, value: string, onClose: (value: string | null) => void): void;
      dismissDialog(mode: PickerMode): void;
    }
  | { kind: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
