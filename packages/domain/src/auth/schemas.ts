import { z } from 'zod';

import { createTextSchema, emailSchema, MAX_NAME_LENGTH } from '../common';
import { agentSchema, profileSchema } from '../team';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 200;
export const RESET_CODE_VALIDITY_MINUTES = 15;
/** This many failed attempts in a row end the session, on the device and on the server. */
export const MAX_FAILED_UNLOCK_COUNT = 5;

const boundedPasswordSchema = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const currentPasswordSchema = boundedPasswordSchema.min(1, 'Enter your password');
const newPasswordSchema = boundedPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.output<typeof credentialsSchema>;

export const passwordCheckSchema = z.object({ password: currentPasswordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = resetRequestSchema.extend({
  code: createTextSchema(MAX_NAME_LENGTH)
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .min(1, 'Enter the code from the e-mail'),
  password: newPasswordSchema,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const inviteTokenSchema = z.object({ token: z.string().min(1).max(200) });

export const inviteDetailsSchema = z.object({ agencyName: z.string(), email: z.string() });
export type InviteDetails = z.output<typeof inviteDetailsSchema>;

export const inviteAcceptanceSchema = inviteTokenSchema.extend({
  ...profileSchema.shape,
  password: newPasswordSchema,
});
export type InviteAcceptance = z.output<typeof inviteAcceptanceSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), agent: agentSchema });
export type Session = z.output<typeof sessionSchema>;
