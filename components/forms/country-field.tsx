import {
  compareStrings,
  type Country,
  getCountryName,
  NATIONALITY_COUNTRIES,
  SPORTING_COUNTRIES,
  toCompactKey,
} from '@openside/domain';
import { type ReactElement, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import {
  type PickerItem,
  type PickerProps,
  PickerSheet,
} from '@/components/primitives/picker-sheet';

import { type ChoiceFieldProps, PickerField } from './picker-field';

interface CountryScope {
  /** Adds England, Scotland, Wales and Northern Ireland. */
  includesHomeNations?: boolean;
}

function toPickerItem({ code, name, aliases }: Country): PickerItem {
  return { value: code, label: name, searchKey: aliases.map(toCompactKey).join(' ') };
}

export function CountryPicker({
  includesHomeNations,
  ...props
}: PickerProps & CountryScope): ReactElement {
  const items = useMemo(
    () =>
      (includesHomeNations ? SPORTING_COUNTRIES : NATIONALITY_COUNTRIES)
        .map(toPickerItem)
        .sort((left, right) => compareStrings(left.searchKey, right.searchKey)),
    [includesHomeNations],
  );
  return (
    <PickerSheet
      title={props.isMultiple ? 'Choose countries' : 'Choose a country'}
      items={items}
      {...props}
    />
  );
}

export function CountryField<Values extends FieldValues, Output>({
  includesHomeNations,
  ...props
}: ChoiceFieldProps<Values, Output> & CountryScope): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={getCountryName}
      renderPicker={(pickerProps) => (
        <CountryPicker includesHomeNations={includesHomeNations} {...pickerProps} />
      )}
    />
  );
}
