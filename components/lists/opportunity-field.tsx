import { formatDate, getPositionLabel } from '@openside/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type ChoiceFieldProps, PickerField } from '@/components/forms/picker-field';
import { PickerSheet } from '@/components/primitives/picker-sheet';
import type { MarketRow } from '@/stores/selectors/market';
import { joinDetails } from '@/utils/format';
import { formatLevelRange } from '@/utils/market-labels';

interface OpportunityFieldProps<Values extends FieldValues, Output> extends ChoiceFieldProps<
  Values,
  Output
> {
  rows: MarketRow[];
}

export function OpportunityField<Values extends FieldValues, Output>({
  rows,
  ...props
}: OpportunityFieldProps<Values, Output>): ReactElement {
  const items = rows.map(({ opportunity, searchKey }) => ({
    value: opportunity.id,
    label: getPositionLabel(opportunity.position),
    detail: joinDetails(
      formatLevelRange(opportunity),
      opportunity.deadline && `By ${formatDate(opportunity.deadline)}`,
      opportunity.requirements,
    ),
    searchKey,
  }));

  return (
    <PickerField
      {...props}
      getValueLabel={(id) =>
        items.find(({ value }) => value === id)?.label ?? 'No longer available'
      }
      renderPicker={(pickerProps) => (
        <PickerSheet title="Choose an opportunity" items={items} {...pickerProps} />
      )}
    />
  );
}
