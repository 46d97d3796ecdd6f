import type { FieldValues } from 'react-hook-form';

/** What the user made of a form. */
export interface FormEdit<Values = FieldValues> {
  initialValues: Values;
  editedValues: Values;
}

function isJsonEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Tests for a field array, such as a contract's options. A row has an `id` once it is stored. */
function isRowArray(value: unknown): value is FieldValues[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'object');
}

function findRow(rows: FieldValues[], { id }: FieldValues): FieldValues | undefined {
  return id ? rows.find((row) => row.id === id) : undefined;
}

function applyRowEdit(
  currentRows: FieldValues[],
  { initialValues: initialRows, editedValues: editedRows }: FormEdit<FieldValues[]>,
): FieldValues[] {
  const keptRows = currentRows.flatMap((row) => {
    const initialValues = findRow(initialRows, row);
    const editedValues = findRow(editedRows, row);
    if (!initialValues) return [row];
    return editedValues ? [applyFormEdit(row, { initialValues, editedValues })] : [];
  });
  // An edited row that was deleted elsewhere becomes a new row: the server never reuses an id.
  const addedRows = editedRows
    .filter((row) => !findRow(currentRows, row) && !isJsonEqual(row, findRow(initialRows, row)))
    .map(({ id, ...values }) => values);
  return [...keptRows, ...addedRows];
}

export function getChangedFieldNames({ initialValues, editedValues }: FormEdit): string[] {
  return Object.keys(editedValues).filter(
    (name) => !isJsonEqual(editedValues[name], initialValues[name]),
  );
}

/** A three-way merge: only the fields and rows that `edit` changed replace `currentValues`. */
export function applyFormEdit<Values extends FieldValues>(
  currentValues: Values,
  edit: FormEdit,
): Values {
  const changes = getChangedFieldNames(edit).map((name) => {
    const current: unknown = currentValues[name];
    const initial: unknown = edit.initialValues[name];
    const edited: unknown = edit.editedValues[name];
    return isRowArray(current) && isRowArray(initial) && isRowArray(edited)
      ? [name, applyRowEdit(current, { initialValues: initial, editedValues: edited })]
      : [name, edited];
  });
  return { ...currentValues, ...Object.fromEntries(changes) };
}

function serializeContent(values: unknown): string {
  return JSON.stringify(values, (key, value: unknown) => {
    if (key === 'id') return undefined;
    return isRowArray(value) ? value.map(serializeContent).sort() : value;
  });
}

/** Compares two outputs of one schema. Ignores the ids and the order of rows. */
export function hasEqualContent(left: unknown, right: unknown): boolean {
  return serializeContent(left) === serializeContent(right);
}
