import { z } from 'zod';

import {
  calendarDateSchema,
  createIdSchema,
  createIntegerSchema,
  createNameSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  nationalityCodeSchema,
  optionalCalendarDateSchema,
  optionalEmailSchema,
  optionalIdSchema,
  recordFields,
  sportingCountryCodeSchema,
} from '../common';

export const CLIENT_TYPES = ['player', 'coach', 'staff'] as const;
export type ClientType = (typeof CLIENT_TYPES)[number];

export const JIFF_STATUSES = ['yes', 'no', 'unknown'] as const;
export type JiffStatus = (typeof JIFF_STATUSES)[number];

export const ELIGIBILITY_STATUSES = ['eligible', 'capped', 'pending', 'ineligible'] as const;
export type EligibilityStatus = (typeof ELIGIBILITY_STATUSES)[number];

function removeDuplicates(values: string[]): string[] {
  return [...new Set(values)];
}

export const clientInputSchema = z.object({
  type: z.enum(CLIENT_TYPES, 'Choose player, coach or staff').default('player'),
  firstName: createTextSchema(MAX_NAME_LENGTH).default(''),
  lastName: createNameSchema('Enter a last name'),
  birthDate: optionalCalendarDateSchema,
  nationality: z
    .array(nationalityCodeSchema)
    .max(10, 'Choose at most 10 countries')
    .overwrite(removeDuplicates)
    .default([]),
  positions: z
    .array(createNameSchema('Enter a position'))
    .max(20, 'Choose at most 20 positions')
    .overwrite(removeDuplicates)
    .default([]),
  currentClubId: optionalIdSchema,
  /** When omitted: the caller on creation, the stored owner on update. */
  ownerAgentId: idSchema.optional(),
  jiffStatus: z.enum(JIFF_STATUSES, 'Choose yes, no or unknown').default('unknown'),
  archived: z.boolean().default(false),
  phone: createOptionalTextSchema(MAX_NAME_LENGTH),
  email: optionalEmailSchema,
  heightCm: createIntegerSchema(100, 250).nullable().default(null),
  weightKg: createIntegerSchema(30, 250).nullable().default(null),
  mandateEndDate: optionalCalendarDateSchema,
});
export type ClientInput = z.output<typeof clientInputSchema>;

export const clientSchema = clientInputSchema.extend({ ...recordFields, ownerAgentId: idSchema });
export type Client = z.output<typeof clientSchema>;

export const eligibilityInputSchema = z.object({
  clientId: idSchema,
  country: sportingCountryCodeSchema,
  status: z.enum(ELIGIBILITY_STATUSES, 'Choose a status').default('eligible'),
  note: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

export const eligibilitySchema = eligibilityInputSchema.extend(recordFields);
export type Eligibility = z.output<typeof eligibilitySchema>;

export const careerEntryInputSchema = z
  .object({
    clientId: idSchema,
    clubId: createIdSchema('Choose a club'),
    from: calendarDateSchema,
    to: optionalCalendarDateSchema,
    appearances: createIntegerSchema(0, 9999).nullable().default(null),
  })
  .refine(({ from, to }) => to === null || to >= from, {
    path: ['to'],
    error: 'The end cannot be before the start',
  });

export const careerEntrySchema = careerEntryInputSchema.safeExtend(recordFields);
export type CareerEntry = z.output<typeof careerEntrySchema>;
