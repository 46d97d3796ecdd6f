import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';

interface RecordSectionProps {
  title: string;
  addLabel: string;
  emptyMessage: string;
  onAdd(): void;
  children: ReactElement[];
}

/** A titled group of a client's sub-records, with a button that adds one. */
export function RecordSection({
  title,
  addLabel,
  emptyMessage,
  onAdd,
  children,
}: RecordSectionProps): ReactElement {
  return (
    <Section
      title={title}
      action={
        <Button
          label={addLabel}
          icon="add"
          variant="secondary"
          compact
          requiresConnection
          onPress={onAdd}
        />
      }
    >
      {children.length > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <Text color="textSecondary">{emptyMessage}</Text>
        </Card>
      )}
    </Section>
  );
}
