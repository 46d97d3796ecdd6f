import { compareStrings, toCompactKey } from '@openside/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type ChoiceFieldProps, PickerField } from '@/components/forms/picker-field';
import { type PickerProps, PickerSheet } from '@/components/primitives/picker-sheet';
import { useReplica } from '@/hooks/use-replica';

interface AgentPickerProps extends PickerProps {
  title: string;
  excludedAgentId?: string;
}

/** Offers the active agents. */
export function AgentPicker({ excludedAgentId, ...props }: AgentPickerProps): ReactElement {
  const agents = useReplica((replica) => replica.agents);
  const items = [...agents.values()]
    .filter(({ id, status }) => status === 'active' && id !== excludedAgentId)
    .map(({ id, name, email }) => ({
      value: id,
      label: name,
      detail: email,
      searchKey: toCompactKey(name),
    }))
    .sort((left, right) => compareStrings(left.searchKey, right.searchKey));
  return <PickerSheet items={items} {...props} />;
}

export function OwnerField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  const agents = useReplica((replica) => replica.agents);
  return (
    <PickerField
      {...props}
      getValueLabel={(agentId) => agents.get(agentId)?.name ?? ''}
      renderPicker={(pickerProps) => <AgentPicker title="Choose the owner" {...pickerProps} />}
    />
  );
}
