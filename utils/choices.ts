export interface Choice<Value = string> {
  value: Value;
  label: string;
}

/** Converts a label table to choices, in key order. */
export function toChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Returns `values` without `value` when it is present, otherwise with it appended. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
