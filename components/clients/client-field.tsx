import { type ClientSummary, getClientName, getPositionLabel } from '@openside/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type ChoiceFieldProps, PickerField } from '@/components/forms/picker-field';
import {
  type PickerItem,
  type PickerProps,
  PickerSheet,
} from '@/components/primitives/picker-sheet';
import { useClientSummaries } from '@/hooks/clients/use-client-summaries';
import { useReplica } from '@/hooks/use-replica';
import { joinDetails } from '@/utils/format';

export function toClientPickerItem({ client, name, club, searchKey }: ClientSummary): PickerItem {
  const positions = client.positions.map(getPositionLabel).join(', ');
  return { value: client.id, label: name, detail: joinDetails(positions, club?.name), searchKey };
}

function ClientPicker(props: PickerProps): ReactElement {
  const items = useClientSummaries()
    .filter(({ client }) => !client.archived)
    .map(toClientPickerItem);
  return <PickerSheet title="Choose a client" items={items} {...props} />;
}

export function ClientField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  const clients = useReplica((replica) => replica.clients);

  function getValueLabel(clientId: string): string {
    const client = clients.get(clientId);
    return client ? getClientName(client) : '';
  }

  return (
    <PickerField
      {...props}
      getValueLabel={getValueLabel}
      renderPicker={(pickerProps) => <ClientPicker {...pickerProps} />}
    />
  );
}
