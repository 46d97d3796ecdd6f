import { z } from 'zod';

import { emailSchema, recordFields, timestampSchema } from '../common';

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
export type InviteInput = z.output<typeof inviteInputSchema>;
