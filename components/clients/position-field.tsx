import { getPositionLabel, POSITIONS, toCompactKey } from '@openside/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type ChoiceFieldProps, PickerField } from '@/components/forms/picker-field';
import {
  type PickerItem,
  type PickerProps,
  PickerSheet,
} from '@/components/primitives/picker-sheet';
import { useReplica } from '@/hooks/use-replica';

const CATALOGUE_ITEMS: PickerItem[] = POSITIONS.map(({ code, sport, label, aliases }) => ({
  value: code,
  label,
  detail: sport === 'rugby' ? 'Rugby' : `Football · ${code}`,
  searchKey: [code, label, sport, ...aliases].map(toCompactKey).join(' '),
}));

/** Offers the catalogue, then the free-text positions that clients already have. */
export function PositionPicker(props: PickerProps): ReactElement {
  const clients = useReplica((replica) => replica.clients);
  const freeTextPositions = new Set([
    ...props.selectedValues,
    ...[...clients.values()].flatMap((client) => client.positions),
  ]);
  for (const { code } of POSITIONS) freeTextPositions.delete(code);
  const freeTextItems = [...freeTextPositions].map((text) => ({
    value: text,
    label: text,
    searchKey: toCompactKey(text),
  }));

  return (
    <PickerSheet
      title={props.isMultiple ? 'Choose positions' : 'Choose a position'}
      items={[...CATALOGUE_ITEMS, ...freeTextItems]}
      allowsFreeText
      {...props}
    />
  );
}

export function PositionField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={getPositionLabel}
      renderPicker={(pickerProps) => <PositionPicker {...pickerProps} />}
    />
  );
}
