import {
  type ColumnMapping,
  type ImportField,
  type ImportResult,
  toCompactKey,
} from '@openside/domain';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/forms/select-field';
import { ScrollBody } from '@/components/layout/scroll-body';
import { RowGroup } from '@/components/primitives/list-row';
import { PickerSheet } from '@/components/primitives/picker-sheet';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';

import { ColumnRow } from './column-row';

interface ColumnsStepProps {
  result: ImportResult;
  columnMapping: ColumnMapping;
  onSelectSheet(sheetName: string): void;
  onAssignColumn(columnIndex: number, field: ImportField | null): void;
}

export function ColumnsStep({
  result: { sheetNames, sheetName, columns },
  columnMapping,
  onSelectSheet,
  onAssignColumn,
}: ColumnsStepProps): ReactElement {
  return (
    <ScrollBody maxWidth="form" isRefreshable={false}>
      {sheetName !== null && sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`This workbook has ${sheetNames.length} sheets. They are imported one at a time.`}
          valueText={sheetName}
          renderPicker={(onClose) => (
            <PickerSheet
              title="Choose a sheet"
              items={sheetNames.map((name) => ({
                value: name,
                label: name,
                searchKey: toCompactKey(name),
              }))}
              selectedValues={[sheetName]}
              onSelect={onSelectSheet}
              onClose={onClose}
            />
          )}
        />
      )}
      <Section title="Check the columns">
        <Text variant="subtitle" color="textSecondary">
          Tap a column to change what it is imported as.
        </Text>
        <RowGroup>
          {columns.map(
            (column, index) =>
              column.sampleValues.length > 0 && (
                <ColumnRow
                  key={index}
                  column={column}
                  field={columnMapping[index] ?? null}
                  onAssign={(field) => onAssignColumn(index, field)}
                />
              ),
          )}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
