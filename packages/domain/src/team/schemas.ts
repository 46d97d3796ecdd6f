import { z } from 'zod';

import {
  createNameSchema,
  createTextSchema,
  emailSchema,
  MAX_NAME_LENGTH,
  optionalIdSchema,
  recordFields,
  timestampSchema,
} from '../common';

export const INVITE_VALIDITY_DAYS = 7;

export const AGENT_STATUSES = ['invited', 'active', 'deactivated'] as const;
export type AgentStatus = (typeof AGENT_STATUSES)[number];

export const agentSchema = z.object({
  ...recordFields,
  authUserId: z.string(),
  email: z.string(),
  /** Empty until the invite is accepted. */
  name: z.string(),
  isAdmin: z.boolean(),
  status: z.enum(AGENT_STATUSES),
  createdAt: timestampSchema,
});
export type Agent = z.output<typeof agentSchema>;

export const inviteInputSchema = z.object({ email: emailSchema });

export const profileSchema = z.object({ name: createNameSchema('Enter your name') });

/** An omitted or empty `name` and an omitted `isAdmin` keep the stored value. */
export const agentUpdateSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).optional(),
  isAdmin: z.boolean().optional(),
  updatedAt: timestampSchema,
});
export type AgentUpdate = z.output<typeof agentUpdateSchema>;

/** A null `successorAgentId` stands for the acting admin. */
export const deactivationSchema = z.object({ successorAgentId: optionalIdSchema });
