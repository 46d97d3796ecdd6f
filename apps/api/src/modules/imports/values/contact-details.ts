import { emailSchema } from '@openside/domain';

import { type Cell, toSingleLine } from '../files/sheet';
import { type ParseResult, rejectValue } from './parse-result';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
const PLAIN_INTEGER = /^[1-9]\d*$/;
const FRENCH_NUMBER_WITHOUT_ZERO = /^[1-9]\d{8}$/;

export function parseEmail(text: string): ParseResult<string> {
  const { data: email } = emailSchema.safeParse(text.replace(/^mailto:/i, ''));
  return email ? { value: email } : rejectValue('Not an e-mail address');
}

export function parsePhone(cell: Cell, { isCsv }: { isCsv: boolean }): ParseResult<string> {
  const text = toSingleLine(String(cell));
  if (SCIENTIFIC_NOTATION.test(text)) return rejectValue('The spreadsheet rounded this number');
  // CSV has no cell types, so only the text shows that a value came from a number cell.
  const isNumberCell = isCsv ? PLAIN_INTEGER.test(text) : typeof cell === 'number';
  if (!isNumberCell) return { value: text };
  const phone = FRENCH_NUMBER_WITHOUT_ZERO.test(text) ? `0${text}` : text;
  return {
    value: phone,
    message: `Stored as a number, which drops a leading 0 or +. Saved as ${phone}.`,
  };
}
