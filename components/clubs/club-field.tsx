import { getCountryName } from '@openside/domain';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type ChoiceFieldProps, PickerField } from '@/components/forms/picker-field';
import { Button } from '@/components/primitives/button';
import { type PickerProps, PickerSheet } from '@/components/primitives/picker-sheet';
import { Text } from '@/components/primitives/text';
import { useClubChoices } from '@/hooks/clubs/use-club-choices';
import { joinDetails } from '@/utils/format';

export function ClubField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  const {
    field: { onChange },
  } = useController({ control: props.control, name: props.name });
  const { clubSummaries, getClubName, handleAddClub } = useClubChoices((clubId) => {
    onChange(clubId);
    props.onSelect?.(clubId);
  });

  function renderPicker(pickerProps: PickerProps): ReactElement {
    const items = clubSummaries.map(({ club, competition, searchKey }) => ({
      value: club.id,
      label: club.name,
      detail: joinDetails(competition?.name, getCountryName(club.country)),
      searchKey,
    }));
    function renderFooter(query: string): ReactElement {
      return handleAddClub ? (
        <Button
          label="Add a club"
          icon="add"
          variant="outline"
          requiresConnection
          onPress={() => {
            pickerProps.onClose();
            handleAddClub(query);
          }}
        />
      ) : (
        <Text variant="subtitle" color="textSecondary" align="center">
          Club missing? Ask an admin to add it.
        </Text>
      );
    }
    return (
      <PickerSheet
        title="Choose a club"
        items={items}
        renderFooter={renderFooter}
        {...pickerProps}
      />
    );
  }

  return <PickerField {...props} getValueLabel={getClubName} renderPicker={renderPicker} />;
}
