import { formatDate, getClientName, type Note, type Todo } from '@openside/domain';
import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/forms/field-frame';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { RejectedMutation, RejectedMutationActions } from '@/hooks/sync/use-not-synced-screen';
import { useRecord } from '@/hooks/use-replica';
import { joinDetails } from '@/utils/format';

const OPERATION_LABELS: Record<RejectedMutation['operation'], string> = {
  create: 'New',
  update: 'Edited',
  delete: 'Deleted',
};

const EXPLANATIONS: Record<RejectedMutation['reason'], string> = {
  conflict: 'It was changed on another device. Retry replaces that version with yours.',
  deleted: 'It was deleted on another device. Retry saves your text as a new one.',
  forbidden: 'You are no longer allowed to make this change.',
  invalid: 'The server refused it. What it was written on may have been deleted.',
};

interface RecordVersionProps {
  label: string;
  record: Note | Todo;
}

function RecordVersion({ label, record }: RecordVersionProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <Text selectable>{'body' in record ? record.body : record.text}</Text>
      {'done' in record && (
        <Text variant="subtitle" color="textSecondary">
          {joinDetails(
            record.dueDate ? `Due ${formatDate(record.dueDate)}` : 'No due date',
            record.done && 'Done',
          )}
        </Text>
      )}
    </FieldFrame>
  );
}

interface RejectedMutationCardProps extends RejectedMutationActions {
  mutation: RejectedMutation;
}

export function RejectedMutationCard({
  mutation,
  onRetry,
  onEdit,
  onDiscard,
}: RejectedMutationCardProps): ReactElement {
  const { collection, operation, record, reason } = mutation;
  const client = useRecord('clients', record.clientId);
  const currentRecord = useRecord(collection, record.id);
  const title = `${OPERATION_LABELS[operation]} ${collection === 'notes' ? 'note' : 'to-do'}`;

  return (
    <Card>
      <Column>
        <Text variant="rowTitle">{joinDetails(title, client && getClientName(client))}</Text>
        <Text variant="subtitle" color="statusWarning">
          {EXPLANATIONS[reason]}
        </Text>
      </Column>
      <RecordVersion label="Your version" record={record} />
      {reason === 'conflict' && currentRecord && (
        <RecordVersion label="Current version" record={currentRecord} />
      )}
      <Row wrap>
        <Button label="Retry" variant="secondary" compact fill onPress={() => onRetry(mutation)} />
        {operation !== 'delete' && (
          <Button label="Edit" variant="secondary" compact fill onPress={() => onEdit(mutation)} />
        )}
        <Button
          label="Discard"
          variant="destructive"
          compact
          fill
          onPress={() => onDiscard(mutation)}
        />
      </Row>
    </Card>
  );
}
