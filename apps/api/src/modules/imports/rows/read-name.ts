import type { ImportResult, NameOrder } from '@openside/domain';

import { isPlaceholder } from '../values/keywords';
import { type PersonName, splitFullName } from '../values/names';
import { FORMULA_ERROR, FORMULA_ERROR_REASON, type RowReader } from './row-reader';

/** "Null" and "None" are placeholders in other columns, but also real surnames. */
const SINGLE_WORD = /^\p{L}+$/u;

function readNameCells(reader: RowReader, nameOrder: NameOrder): PersonName {
  const fullName = reader.getText('fullName');
  const name =
    fullName && !reader.getText('lastName')
      ? splitFullName(fullName, nameOrder)
      : { firstName: '', lastName: reader.getText('lastName') };
  return { ...name, firstName: reader.getText('firstName') || name.firstName };
}

/** Drops placeholders and a failed formula in `firstName`. A single name becomes `lastName`. */
export function readName(reader: RowReader, nameOrder: NameOrder): PersonName {
  const { firstName: firstNameText, lastName } = readNameCells(reader, nameOrder);
  const hasFormulaError = FORMULA_ERROR.test(firstNameText);
  if (hasFormulaError) {
    const field = reader.getText('firstName') ? 'firstName' : 'fullName';
    reader.addError(field, `${FORMULA_ERROR_REASON}. First name left empty.`);
  }
  const firstName = hasFormulaError || isPlaceholder(firstNameText) ? '' : firstNameText;
  const hasLastName = !isPlaceholder(lastName) || SINGLE_WORD.test(lastName);
  return hasLastName ? { firstName, lastName } : { firstName: '', lastName: firstName };
}

/** Returns the row's full name when the two name orders split it differently. */
export function findAmbiguousName(
  reader: RowReader,
  { lastName }: PersonName,
): ImportResult['ambiguousName'] {
  const isAmbiguous =
    readNameCells(reader, 'first_last').lastName !== readNameCells(reader, 'last_first').lastName;
  return isAmbiguous ? { fullName: reader.getText('fullName'), lastName } : null;
}
