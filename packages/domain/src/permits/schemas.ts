import { z } from 'zod';

import {
  calendarDateSchema,
  createNameSchema,
  idSchema,
  nationalityCodeSchema,
  recordFields,
  reminderLeadDaysSchema,
} from '../common';

export const PERMIT_KINDS = ['visa', 'work_permit'] as const;
export type PermitKind = (typeof PERMIT_KINDS)[number];

export const DEFAULT_PERMIT_LEAD_DAYS = 60;

export const permitInputSchema = z
  .object({
    clientId: idSchema,
    kind: z.enum(PERMIT_KINDS, 'Choose visa or work permit'),
    country: nationalityCodeSchema,
    number: createNameSchema('Enter the number'),
    issueDate: calendarDateSchema,
    expiryDate: calendarDateSchema,
    reminderLeadDays: reminderLeadDaysSchema.default(DEFAULT_PERMIT_LEAD_DAYS),
  })
  .refine(({ issueDate, expiryDate }) => expiryDate > issueDate, {
    path: ['expiryDate'],
    error: 'The expiry date must be after the issue date',
  });

export const permitSchema = permitInputSchema.safeExtend(recordFields);
export type Permit = z.output<typeof permitSchema>;
