import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { ErrorText } from '@/components/feedback/error-text';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

/** The props of every field that is bound to a react-hook-form value. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
