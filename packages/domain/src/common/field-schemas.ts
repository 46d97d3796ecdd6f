import { z } from 'zod';

import { NATIONALITY_COUNTRIES, SPORTING_COUNTRIES } from './countries';

// The messages in the schemas are shown to users under the form field.

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
const MIN_CALENDAR_DATE = '1900-01-01';
const MAX_CALENDAR_DATE = '2100-12-31';

export function createIdSchema(message: string): z.ZodUUID {
  return z.uuid(message).toLowerCase();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-GB')} characters`)
    .refine((text) => !text.includes('\0'), 'Remove the invisible NUL character');
}

export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Parses an omitted, null or blank value as null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null)
    .default(null);
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  const message = `Enter a whole number from ${minimum} to ${maximum}`;
  return z.number(message).int(message).min(minimum, message).max(maximum, message);
}

export const idSchema = createIdSchema('Choose an item from the list');
export const optionalIdSchema = idSchema.nullable().default(null);
export const timestampSchema = z.iso.datetime({ offset: true });

export const calendarDateSchema = z.iso
  .date({ error: 'Choose a valid date', abort: true })
  .refine(
    (date) => date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE,
    'Choose a date from 1900 to 2100',
  );
export const optionalCalendarDateSchema = calendarDateSchema.nullable().default(null);

const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address';

export const emailSchema = createTextSchema(MAX_NAME_LENGTH)
  .toLowerCase()
  .regex(z.regexes.email, INVALID_EMAIL_MESSAGE);

export const optionalEmailSchema = createOptionalTextSchema(MAX_NAME_LENGTH)
  .overwrite((email) => email?.toLowerCase() ?? null)
  .refine((email) => email === null || z.regexes.email.test(email), INVALID_EMAIL_MESSAGE);

export const nationalityCodeSchema = z.enum(
  NATIONALITY_COUNTRIES.map(({ code }) => code),
  'Choose a country',
);
export const sportingCountryCodeSchema = z.enum(
  SPORTING_COUNTRIES.map(({ code }) => code),
  'Choose a country',
);

export const reminderLeadDaysSchema = createIntegerSchema(1, 365);

/** The fields of every replicated record. `updatedAt` is its optimistic concurrency version. */
export const recordFields = { id: idSchema, updatedAt: timestampSchema };

export interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
