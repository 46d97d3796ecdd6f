import { IMPORT_FIELDS, type ImportField, type ImportResult, toCompactKey } from '@openside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { PickerSheet } from '@/components/primitives/picker-sheet';
import { Text } from '@/components/primitives/text';
import { IMPORT_FIELD_LABELS } from '@/constants/labels/imports';
import { useDisclosure } from '@/hooks/use-disclosure';
import { toChoices } from '@/utils/choices';
import { joinDetails } from '@/utils/format';

const TARGET_LABELS = { ignored: 'Not imported', ...IMPORT_FIELD_LABELS };
const TARGET_ITEMS = toChoices(TARGET_LABELS).map((choice) => ({
  ...choice,
  searchKey: toCompactKey(choice.label),
}));

interface ColumnRowProps {
  column: ImportResult['columns'][number];
  field: ImportField | null;
  onAssign(field: ImportField | null): void;
}

export function ColumnRow({ column, field, onAssign }: ColumnRowProps): ReactElement {
  const picker = useDisclosure();
  const target = field ?? 'ignored';

  return (
    <>
      <ListRow
        aria-label={`${column.header}: ${TARGET_LABELS[target]}`}
        title={column.header}
        leading={
          <Icon
            name={field ? 'checkmark-circle' : 'remove-circle-outline'}
            color={field ? 'statusSuccess' : 'textSecondary'}
          />
        }
        trailing={
          <Text
            variant="chip"
            color={field ? 'textPrimary' : 'textSecondary'}
            align="right"
            style={styles.target}
          >
            {TARGET_LABELS[target]}
          </Text>
        }
        onPress={picker.handleOpen}
      >
        <Text variant="subtitle" color="textSecondary" numberOfLines={1}>
          {joinDetails(...column.sampleValues)}
        </Text>
      </ListRow>
      {picker.isOpen && (
        <PickerSheet
          title="Import this column as"
          items={TARGET_ITEMS}
          selectedValues={[target]}
          onSelect={(value) => onAssign(IMPORT_FIELDS.find((name) => name === value) ?? null)}
          onClose={picker.handleClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '35%' },
});
