import type { ReactElement } from 'react';

import type { DateTimePicker, InlinePickerProps } from '@/platform/date-time-picker';

function InlinePicker({ mode, value, colorScheme, onChange }: InlinePickerProps): ReactElement {
  return (
    <input
      aria-label="Picker value"
      type={mode}
      defaultValue={value}
      style={{ colorScheme, fontSize: 18, padding: 12, margin: 24 }}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export const previewDateTimePicker: DateTimePicker = { kind: 'inline', InlinePicker };
