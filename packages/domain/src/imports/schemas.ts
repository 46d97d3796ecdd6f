import { z } from 'zod';

import { clientInputSchema, SPORTS } from '../clients';
import { calendarDateSchema, sportingCountryCodeSchema } from '../common';
import { hasRepeatedField, IMPORT_FIELDS } from './column-mapping';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
export const IMPORT_TOO_LARGE_MESSAGE =
  'This file is larger than 10 MB. Split it into smaller files.';

const dateOrderSchema = z.enum(['day_first', 'month_first'], 'Choose day first or month first');
export type DateOrder = z.output<typeof dateOrderSchema>;

const nameOrderSchema = z.enum(['first_last', 'last_first'], 'Choose which name comes first');
export type NameOrder = z.output<typeof nameOrderSchema>;

export const columnMappingSchema = z
  .array(z.enum(IMPORT_FIELDS, 'Choose a field').nullable(), 'Give one field for each column')
  .max(MAX_IMPORT_COLUMN_COUNT)
  .refine((columnMapping) => !hasRepeatedField(columnMapping), 'Choose each field only once');

export const importOptionsSchema = z.object({
  sport: z.enum(SPORTS, 'Choose rugby or football'),
  defaultClubCountry: sportingCountryCodeSchema.optional(),
  sheetName: z.string().optional(),
  columnMapping: columnMappingSchema.optional(),
  /** Applies only to the columns whose own values do not decide the order. */
  dateOrder: dateOrderSchema.optional(),
  /** Applies only to the full names that have neither a comma nor a surname in capitals. */
  nameOrder: nameOrderSchema.optional(),
  defaultContractStartDate: calendarDateSchema.optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const importChoiceSchema = importOptionsSchema.keyof().exclude(['sport', 'sheetName', 'nameOrder']);
/** An option that only some files need. */
export type ImportChoice = z.output<typeof importChoiceSchema>;

export const MISSING_CHOICE_MESSAGES: Record<ImportChoice, string> = {
  columnMapping: 'Choose the column that holds the names',
  dateOrder: 'Choose whether the day or the month comes first in dates',
  defaultClubCountry: 'Choose the country of the new clubs',
  defaultContractStartDate: 'Choose a start date for the contracts that have none',
};

const previewRowSchema = clientInputSchema
  .omit({ currentClubId: true, ownerAgentId: true })
  .extend({
    /** Counts from 1, as a spreadsheet does. */
    rowNumber: z.int(),
    clubName: z.string().nullable(),
    contract: z.object({ startDate: z.iso.date(), guaranteedEndDate: z.iso.date() }).nullable(),
  });
export type ImportPreviewRow = z.output<typeof previewRowSchema>;

const rowErrorSchema = z.object({
  rowNumber: z.int(),
  /** The column's header. */
  column: z.string(),
  value: z.string(),
  message: z.string(),
});
export type ImportRowError = z.output<typeof rowErrorSchema>;

const duplicateRowSchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  birthDate: z.iso.date().nullable(),
  /** Null when the row duplicates a stored client. */
  originalRowNumber: z.int().nullable(),
});
export type ImportDuplicateRow = z.output<typeof duplicateRowSchema>;

export const importResultSchema = z.object({
  /** The sheets that have values; empty for a CSV file. */
  sheetNames: z.array(z.string()),
  sheetName: z.string().nullable(),
  columns: z.array(z.object({ header: z.string(), sampleValues: z.array(z.string()) })),
  columnMapping: columnMappingSchema,
  /** The options that this file needs, and those of them that the request omitted. */
  requiredChoices: z.array(importChoiceSchema),
  missingChoices: z.array(importChoiceSchema),
  ambiguousDateColumns: z.array(z.object({ header: z.string(), sampleValue: z.string() })),
  /** The requested order, or else the inferred one. */
  nameOrder: nameOrderSchema,
  /** The first full name that only `nameOrder` could split; null when every name shows its order. */
  ambiguousName: z.object({ fullName: z.string(), lastName: z.string() }).nullable(),
  createdCount: z.int(),
  contractCount: z.int(),
  duplicateCount: z.int(),
  rowErrorCount: z.int(),
  newClubs: z.array(z.object({ name: z.string(), country: z.string().nullable() })),
  /** These three lists are truncated in a very large result; the counts above are not. */
  preview: z.array(previewRowSchema),
  duplicates: z.array(duplicateRowSchema),
  rowErrors: z.array(rowErrorSchema),
});
export type ImportResult = z.output<typeof importResultSchema>;
