import { getCountryName } from '@openside/domain';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type ChoiceFieldProps, PickerField } from '@/components/forms/picker-field';
import { Button } from '@/components/primitives/button';
import { type PickerProps, PickerSheet } from '@/components/primitives/picker-sheet';
import { useCompetitionChoices } from '@/hooks/clubs/use-competition-choices';
import { joinDetails } from '@/utils/format';

export function CompetitionField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  const {
    field: { onChange },
  } = useController({ control: props.control, name: props.name });
  const { summaries, getCompetitionName, handleAddCompetition } = useCompetitionChoices((id) => {
    onChange(id);
    props.onSelect?.(id);
  });

  function renderPicker(pickerProps: PickerProps): ReactElement {
    const items = summaries.map(({ competition, searchKey }) => ({
      value: competition.id,
      label: competition.name,
      detail: joinDetails(`Level ${competition.level}`, getCountryName(competition.country)),
      searchKey,
    }));
    function renderFooter(query: string): ReactElement {
      return (
        <Button
          label="Add a competition"
          icon="add"
          variant="outline"
          requiresConnection
          onPress={() => {
            pickerProps.onClose();
            handleAddCompetition(query);
          }}
        />
      );
    }
    return (
      <PickerSheet
        title="Choose a competition"
        items={items}
        renderFooter={renderFooter}
        {...pickerProps}
      />
    );
  }

  return <PickerField {...props} getValueLabel={getCompetitionName} renderPicker={renderPicker} />;
}
