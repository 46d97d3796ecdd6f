import {
  clientInputSchema,
  type ColumnMapping,
  getClientName,
  type ImportOptions,
  type ImportPreviewRow,
  type ImportRowError,
  MAX_NAME_LENGTH,
  toSearchKey,
} from '@openside/domain';

import type { Table } from '../columns/table';
import { countValues, type SheetRow, toSingleLine } from '../files/sheet';
import { parseEmail, parsePhone } from '../values/contact-details';
import { parseClubCountry, parseNationalities } from '../values/countries';
import { type DateFormat, parseContractEndDate, parseDate } from '../values/dates';
import {
  isNoClub,
  parseBoolean,
  parseClientType,
  parseJiffStatus,
  parseSports,
} from '../values/keywords';
import { parseHeight, parseWeight } from '../values/measurements';
import { type NameOrder, type PersonName, splitFullName } from '../values/names';
import { parsePositions } from '../values/positions';
import { createRowReader, FORMULA_ERROR, type RowReader } from './row-reader';

export type DateField = 'birthDate' | 'mandateEndDate' | 'contractStartDate' | 'contractEndDate';

/** What is decided once for all rows of a table. */
export interface RowContext {
  table: Table;
  columnMapping: ColumnMapping;
  options: ImportOptions;
  nameOrder: NameOrder;
  dateFormats: Record<DateField, DateFormat>;
}

export interface ClientRow extends ImportPreviewRow {
  clubCountry: string | null;
}

export interface RowResult {
  /** Absent when the row is skipped. */
  clientRow?: ClientRow;
  needsContractStart?: boolean;
  rowErrors: ImportRowError[];
}

const TOTAL_ROW_KEY = /^((sub|sous|grand) ?)?total( general)?( \d.*)?$/;

function readName(reader: RowReader, nameOrder: NameOrder): PersonName {
  const fullName = reader.getText('fullName');
  const name =
    fullName && !reader.getText('lastName')
      ? splitFullName(fullName, nameOrder)
      : { firstName: '', lastName: reader.getText('lastName') };
  const firstName = reader.getText('firstName') || name.firstName;
  return name.lastName ? { ...name, firstName } : { firstName: '', lastName: firstName };
}

function findSkipReason(row: SheetRow, name: PersonName, { headerRow }: Table): string | undefined {
  const nameKey = toSearchKey(getClientName(name));
  if (nameKey === '' || FORMULA_ERROR.test(name.lastName)) return 'No name';
  if (Math.max(name.firstName.length, name.lastName.length) > MAX_NAME_LENGTH) {
    return `The name is longer than ${MAX_NAME_LENGTH} characters`;
  }
  if (TOTAL_ROW_KEY.test(nameKey)) return 'A total, not a client';
  if (!headerRow) return undefined;
  if (headerRow.cells.every((cell, index) => cell === row.cells[index])) {
    return 'Repeats the headings';
  }
  // An unquoted delimiter inside a CSV value shifts the later values into the wrong columns.
  const hasExtraValues = countValues(row.cells.slice(headerRow.cells.length)) > 0;
  return hasExtraValues ? 'More values than headings, so the columns do not line up' : undefined;
}

function readContract(
  reader: RowReader,
  hasClub: boolean,
  { dateFormats, options }: RowContext,
): Pick<ClientRow, 'contract'> & Pick<RowResult, 'needsContractStart'> {
  const ownStartDate = reader.readValue('contractStartDate', (text) =>
    parseDate(text, dateFormats.contractStartDate),
  );
  const guaranteedEndDate = reader.readValue('contractEndDate', (text) =>
    parseContractEndDate(text, dateFormats.contractEndDate),
  );
  if (!guaranteedEndDate) {
    if (ownStartDate) reader.addError('contractStartDate', 'No contract end. Contract left out.');
    return { contract: null };
  }
  if (!hasClub) {
    reader.addError('contractEndDate', 'No club for this contract. Contract left out.');
    return { contract: null };
  }
  const needsContractStart = ownStartDate === null;
  const startDate = ownStartDate ?? options.defaultContractStartDate;
  if (startDate && startDate < guaranteedEndDate) {
    return { contract: { startDate, guaranteedEndDate }, needsContractStart };
  }
  if (startDate) reader.addError('contractEndDate', 'Not after the start date. Contract left out.');
  return { contract: null, needsContractStart };
}

export function parseRow(row: SheetRow, context: RowContext): RowResult {
  const { table, columnMapping, options, nameOrder, dateFormats } = context;
  const reader = createRowReader(row, table, columnMapping);
  const { readValue, readList, rowErrors } = reader;

  const name = readName(reader, nameOrder);
  const skipReason = findSkipReason(row, name, table);
  if (skipReason) {
    const nameField = columnMapping.includes('lastName') ? 'lastName' : 'fullName';
    reader.addError(nameField, `${skipReason}. Row skipped.`);
    return { rowErrors };
  }

  const { positions: positionsSchema, nationality: nationalitySchema } = clientInputSchema.shape;
  const sports = readValue('sport', parseSports) ?? [options.sport];
  const clubName = readValue('club', (text) => ({
    value: isNoClub(text) ? null : toSingleLine(text),
  }));
  const { contract, needsContractStart } = readContract(reader, clubName !== null, context);
  const clientRow: ClientRow = {
    rowNumber: row.rowNumber,
    ...name,
    type: readValue('type', parseClientType) ?? 'player',
    birthDate: readValue('birthDate', (text) => parseDate(text, dateFormats.birthDate)),
    positions: readList(
      'positions',
      (text) => ({ value: parsePositions(text, sports) }),
      positionsSchema,
    ),
    nationality: readList('nationality', parseNationalities, nationalitySchema),
    clubName,
    clubCountry: readValue('clubCountry', parseClubCountry),
    jiffStatus: readValue('jiffStatus', parseJiffStatus) ?? 'unknown',
    phone: readValue('phone', (_text, { cell }) => parsePhone(cell)),
    email: readValue('email', parseEmail),
    heightCm: readValue('heightCm', parseHeight),
    weightKg: readValue('weightKg', (text, { header }) => parseWeight(text, header)),
    mandateEndDate: readValue('mandateEndDate', (text) =>
      parseDate(text, dateFormats.mandateEndDate),
    ),
    archived: readValue('archived', parseBoolean) ?? false,
    contract,
  };
  return { clientRow, needsContractStart, rowErrors };
}
