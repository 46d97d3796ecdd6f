import { z } from 'zod';

import {
  createIntegerSchema,
  createNameSchema,
  createOptionalTextSchema,
  MAX_NAME_LENGTH,
  optionalEmailSchema,
  optionalIdSchema,
  recordFields,
  sportingCountryCodeSchema,
} from '../common';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 5;

/** Level 1 is the highest level of competition. */
export const levelSchema = createIntegerSchema(MIN_LEVEL, MAX_LEVEL);

export const competitionInputSchema = z.object({
  name: createNameSchema('Enter the competition’s name'),
  country: sportingCountryCodeSchema,
  level: levelSchema,
});

export const competitionSchema = competitionInputSchema.extend(recordFields);
export type Competition = z.output<typeof competitionSchema>;

export const clubInputSchema = z.object({
  name: createNameSchema('Enter the club’s name'),
  country: sportingCountryCodeSchema,
  competitionId: optionalIdSchema,
  contactName: createOptionalTextSchema(MAX_NAME_LENGTH),
  contactEmail: optionalEmailSchema,
  contactPhone: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export const clubSchema = clubInputSchema.extend(recordFields);
export type Club = z.output<typeof clubSchema>;
