import { z } from 'zod';

import { createNameSchema, emailSchema } from '../common';
import { agentSchema } from '../team';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 200;

const boundedPasswordSchema = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const currentPasswordSchema = boundedPasswordSchema.min(1, 'Enter your password');
export const newPasswordSchema = boundedPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.output<typeof credentialsSchema>;

export const inviteTokenSchema = z.object({ token: z.string().min(1).max(200) });

export const inviteDetailsSchema = z.object({ agencyName: z.string(), email: z.string() });
export type InviteDetails = z.output<typeof inviteDetailsSchema>;

export const inviteAcceptanceSchema = inviteTokenSchema.extend({
  name: createNameSchema('Enter your name'),
  password: newPasswordSchema,
});
export type InviteAcceptance = z.output<typeof inviteAcceptanceSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), agent: agentSchema });
export type Session = z.output<typeof sessionSchema>;
