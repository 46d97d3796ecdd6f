export const IMPORT_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'type',
  'birthDate',
  'positions',
  'nationality',
  'club',
  'jiffStatus',
  'phone',
  'email',
  'heightCm',
  'weightKg',
  'mandateEndDate',
  'contractStartDate',
  'contractEndDate',
  'sport',
  'clubCountry',
  'archived',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column of a sheet, by column index. Null ignores the column. */
export type ColumnMapping = (ImportField | null)[];

/** Tests whether several columns may map to `field`, such as "Position 1" and "Position 2". */
export function isListField(field: ImportField): boolean {
  return field === 'positions' || field === 'nationality';
}

export function hasNameColumn(columnMapping: ColumnMapping): boolean {
  return columnMapping.includes('fullName') || columnMapping.includes('lastName');
}

export function hasRepeatedField(columnMapping: ColumnMapping): boolean {
  const scalarFields = columnMapping.filter((field) => field !== null && !isListField(field));
  return new Set(scalarFields).size < scalarFields.length;
}

/** Maps `columnIndex` to `field`, and unmaps the previous column of a field that takes only one. */
export function assignColumn(
  columnMapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return columnMapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field !== null && currentField === field && !isListField(field) ? null : currentField;
  });
}
