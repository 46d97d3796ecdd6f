import {
  clientInputSchema,
  type ColumnMapping,
  type ImportOptions,
  type ImportPreviewRow,
  type ImportResult,
  type ImportRowError,
  type NameOrder,
} from '@openside/domain';

import type { Table } from '../columns/table';
import { type SheetRow, toSingleLine } from '../files/sheet';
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
import { parsePositions } from '../values/positions';
import { findAmbiguousName, readName } from './read-name';
import { findSkipReason, isUncertainClientRow } from './row-checks';
import { createRowReader, type RowReader } from './row-reader';

export type DateField = 'birthDate' | 'mandateEndDate' | 'contractStartDate' | 'contractEndDate';

/** What is decided once for all rows of a table. */
export interface RowContext {
  table: Table;
  columnMapping: ColumnMapping;
  options: ImportOptions;
  isCsv: boolean;
  nameOrder: NameOrder;
  dateFormats: Record<DateField, DateFormat>;
}

export interface ClientRow extends ImportPreviewRow {
  clubCountry: string | null;
}

interface RowResult {
  /** Absent when the row is skipped. */
  clientRow?: ClientRow;
  needsContractStart?: boolean;
  ambiguousName?: ImportResult['ambiguousName'];
  rowErrors: ImportRowError[];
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
  const { table, columnMapping, options, isCsv, nameOrder, dateFormats } = context;
  const reader = createRowReader(row, table, columnMapping);
  const { readValue, readList, rowErrors } = reader;

  const name = readName(reader, nameOrder);
  const nameField = columnMapping.includes('lastName') ? 'lastName' : 'fullName';
  const skipReason = findSkipReason(row, name, context);
  if (skipReason) {
    reader.addError(nameField, `${skipReason}. Row skipped.`);
    return { rowErrors };
  }
  if (isUncertainClientRow(row, name, context)) {
    reader.addError(
      nameField,
      'Only a name, so this may be a heading, a footer or a cut-off row. Saved as a client.',
    );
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
    phone: readValue('phone', (_text, { cell }) => parsePhone(cell, { isCsv })),
    email: readValue('email', parseEmail),
    heightCm: readValue('heightCm', parseHeight),
    weightKg: readValue('weightKg', (text, { header }) => parseWeight(text, header)),
    mandateEndDate: readValue('mandateEndDate', (text) =>
      parseDate(text, dateFormats.mandateEndDate),
    ),
    archived: readValue('archived', parseBoolean) ?? false,
    contract,
  };
  return {
    clientRow,
    needsContractStart,
    ambiguousName: findAmbiguousName(reader, name),
    rowErrors,
  };
}
