import { z } from 'zod';

import { levelSchema } from '../clubs';
import {
  createIdSchema,
  createNameSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_TEXT_LENGTH,
  optionalCalendarDateSchema,
  recordFields,
  timestampSchema,
} from '../common';

export const OPPORTUNITY_STATUSES = ['open', 'closed'] as const;
export type OpportunityStatus = (typeof OPPORTUNITY_STATUSES)[number];

export const SUBMISSION_STATUSES = ['put_forward', 'interested', 'rejected', 'no_answer'] as const;
export type SubmissionStatus = (typeof SUBMISSION_STATUSES)[number];

export const ANSWER_STATUSES = ['interested', 'rejected'] as const;
export type AnswerStatus = (typeof ANSWER_STATUSES)[number];

const opportunityTermsSchema = z.object({
  clubId: createIdSchema('Choose a club'),
  position: createNameSchema('Choose a position'),
  minLevel: levelSchema,
  maxLevel: levelSchema,
  deadline: optionalCalendarDateSchema,
  requirements: createTextSchema(MAX_TEXT_LENGTH).default(''),
  status: z.enum(OPPORTUNITY_STATUSES, 'Choose open or closed').default('open'),
});

/** An omitted level defaults to the level of the club's competition. */
export const opportunityInputSchema = opportunityTermsSchema
  .partial({ minLevel: true, maxLevel: true })
  .refine(({ minLevel, maxLevel }) => !minLevel || !maxLevel || minLevel <= maxLevel, {
    path: ['maxLevel'],
    error: 'The lowest level cannot be above the highest level',
  });
export type OpportunityInput = z.output<typeof opportunityInputSchema>;

export const opportunitySchema = opportunityTermsSchema.extend(recordFields);
export type Opportunity = z.output<typeof opportunitySchema>;

export const submissionInputSchema = z.object({
  opportunityId: idSchema,
  clientId: idSchema,
  status: z.enum(SUBMISSION_STATUSES, 'Choose a status').default('put_forward'),
  clubComment: createOptionalTextSchema(MAX_TEXT_LENGTH),
});
export type SubmissionInput = z.output<typeof submissionInputSchema>;

export const submissionSchema = submissionInputSchema.extend({
  ...recordFields,
  answeredAt: timestampSchema.nullable(),
});
export type Submission = z.output<typeof submissionSchema>;

/** What a club submits for one player on its page. A null `comment` keeps the stored one. */
export const clubAnswerSchema = z.object({
  clientId: idSchema,
  status: z.enum(ANSWER_STATUSES, 'Choose “Interested” or “Not for us”'),
  comment: createOptionalTextSchema(MAX_TEXT_LENGTH),
});
export type ClubAnswer = z.output<typeof clubAnswerSchema>;
