import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Button } from '@/components/primitives/button';
import { Row } from '@/components/primitives/stack';
import { getTintColor } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { Choice } from '@/utils/choices';

import { FieldFrame, type FieldProps } from './field-frame';

interface OptionFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  choices: readonly Choice<string | number | boolean>[];
}

/** A short enumeration as a row of option buttons. */
export function OptionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  choices,
}: OptionFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { actionPrimary } = useColors();
  const selectedStyle = {
    borderColor: actionPrimary,
    backgroundColor: getTintColor(actionPrimary),
  };

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Row role="radiogroup" aria-label={label} wrap>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Button
              key={choice.label}
              role="radio"
              aria-checked={isSelected}
              label={choice.label}
              icon={isSelected ? 'checkmark' : undefined}
              variant="outline"
              compact
              fill
              style={isSelected && selectedStyle}
              onPress={() => void onChange(choice.value)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}
