import { z } from 'zod';

import {
  type CalendarDate,
  calendarDateSchema,
  createIdSchema,
  createTextSchema,
  type FieldError,
  idSchema,
  MAX_TEXT_LENGTH,
  optionalCalendarDateSchema,
  recordFields,
  reminderLeadDaysSchema,
} from '../common';

export const CONTRACT_STATUSES = ['active', 'ended', 'terminated'] as const;
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];

export const OPTION_KINDS = ['extension', 'buyout', 'other'] as const;
export type OptionKind = (typeof OPTION_KINDS)[number];

export const OPTION_PARTIES = ['club', 'player', 'mutual'] as const;
export type OptionParty = (typeof OPTION_PARTIES)[number];

export const OPTION_DECISIONS = ['pending', 'exercised', 'declined'] as const;
export type OptionDecision = (typeof OPTION_DECISIONS)[number];

export const EXIT_DECISIONS = ['pending', 'used', 'lapsed'] as const;
export type ExitDecision = (typeof EXIT_DECISIONS)[number];

export const DEFAULT_CONTRACT_LEAD_DAYS = 30;
export const DEFAULT_CURRENCY = 'EUR';
const MAX_CLAUSE_COUNT = 50;

const optionTermsSchema = z.object({
  kind: z.enum(OPTION_KINDS, 'Choose a type'),
  party: z.enum(OPTION_PARTIES, 'Choose who decides'),
  decisionDeadline: calendarDateSchema,
  extendsTo: optionalCalendarDateSchema,
  decision: z.enum(OPTION_DECISIONS, 'Choose a decision').default('pending'),
});
type OptionTerms = z.output<typeof optionTermsSchema>;

export const optionInputSchema = optionTermsSchema.extend({ contractId: idSchema });
export type OptionInput = z.output<typeof optionInputSchema>;

export const optionSchema = optionInputSchema.extend(recordFields);
export type ContractOption = z.output<typeof optionSchema>;

const exitTermsSchema = z.object({
  deadline: calendarDateSchema,
  condition: createTextSchema(MAX_TEXT_LENGTH).min(1, 'Describe the condition'),
  decision: z.enum(EXIT_DECISIONS, 'Choose a decision').default('pending'),
});

export const exitInputSchema = exitTermsSchema.extend({ contractId: idSchema });

export const exitSchema = exitInputSchema.extend(recordFields);
export type EarlyExit = z.output<typeof exitSchema>;

/** Validates the dates of `option` against the guaranteed end of its contract. */
export function validateOptionDates(
  option: OptionTerms,
  guaranteedEndDate: CalendarDate,
): FieldError[] {
  const fieldErrors: FieldError[] = [];
  if (option.decisionDeadline > guaranteedEndDate) {
    fieldErrors.push({
      path: 'decisionDeadline',
      message: 'The decision deadline must be on or before the guaranteed end',
    });
  }
  const isPendingExtension = option.kind === 'extension' && option.decision === 'pending';
  if (isPendingExtension && option.extendsTo !== null && option.extendsTo <= guaranteedEndDate) {
    fieldErrors.push({
      path: 'extendsTo',
      message: 'The extension must end after the guaranteed end',
    });
  }
  return fieldErrors;
}

const contractTermsSchema = z.object({
  clientId: idSchema,
  clubId: createIdSchema('Choose a club'),
  startDate: calendarDateSchema,
  guaranteedEndDate: calendarDateSchema,
  /** Gross per year. */
  salary: z
    .number('Enter an amount, such as 120000')
    .min(0, 'The salary cannot be negative')
    .max(999_999_999_999, 'The salary is too large')
    .refine((salary) => Number(salary.toFixed(2)) === salary, 'Use at most two decimals')
    .nullable()
    .default(null),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Choose a currency')
    .nullable()
    .default(null),
  reminderLeadDays: reminderLeadDaysSchema.default(DEFAULT_CONTRACT_LEAD_DAYS),
  status: z.enum(CONTRACT_STATUSES, 'Choose a status').default('active'),
});

export const contractSchema = contractTermsSchema.extend(recordFields);
export type Contract = z.output<typeof contractSchema>;

/** The response of a contract write. "Clause" is the common term for an option or early exit. */
export const contractWithClausesSchema = contractSchema.extend({
  options: z.array(optionSchema),
  exits: z.array(exitSchema),
});
export type ContractWithClauses = z.output<typeof contractWithClausesSchema>;

/** An omitted `options` or `exits` array leaves the stored records unchanged. */
export const contractInputSchema = contractTermsSchema
  .extend({
    options: z
      .array(optionTermsSchema.extend({ id: idSchema.optional() }))
      .max(MAX_CLAUSE_COUNT, `Add at most ${MAX_CLAUSE_COUNT} options`)
      .optional(),
    exits: z
      .array(exitTermsSchema.extend({ id: idSchema.optional() }))
      .max(MAX_CLAUSE_COUNT, `Add at most ${MAX_CLAUSE_COUNT} early exits`)
      .optional(),
  })
  .superRefine(({ startDate, guaranteedEndDate, options = [] }, context) => {
    if (guaranteedEndDate <= startDate) {
      context.addIssue({
        code: 'custom',
        path: ['guaranteedEndDate'],
        message: 'The guaranteed end must be after the start date',
      });
    }
    options.forEach((option, index) => {
      for (const { path, message } of validateOptionDates(option, guaranteedEndDate)) {
        context.addIssue({ code: 'custom', path: ['options', index, path], message });
      }
    });
  })
  .overwrite((contract) =>
    contract.salary !== null && contract.currency === null
      ? { ...contract, currency: DEFAULT_CURRENCY }
      : contract,
  );
export type ContractInput = z.output<typeof contractInputSchema>;
