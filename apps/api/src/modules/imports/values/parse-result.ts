export interface ParseResult<Value> {
  /** Null leaves the field empty. */
  value: Value | null;
  /** Listed to the user with the cell's row, column and text. */
  message?: string;
}

export function rejectValue(reason: string): ParseResult<never> {
  return { value: null, message: `${reason}. Left empty.` };
}
