import { RESET_CODE_VALIDITY_MINUTES } from '@openside/domain';

import type { Config } from '../../config';
import type { Mail } from '../../lib/mailer';
import { renderTemplate } from '../../lib/templates';

export function buildPasswordResetMail(config: Config, email: string, code: string): Mail {
  const agencyName = config.AGENCY_NAME;
  const subject = `Reset your ${agencyName} password`;
  const instructions = `Enter this code in Openside to choose a new password. It is valid for ${RESET_CODE_VALIDITY_MINUTES} minutes.`;
  const footnote = 'If you did not ask for it, ignore this e-mail. Your password has not changed.';
  return {
    to: email,
    subject,
    text: `${subject}.\n\n${instructions}\n\n${code}\n\n${footnote}\n`,
    html: renderTemplate('mail/password-reset', {
      agencyName,
      subject,
      instructions,
      code,
      footnote,
    }),
  };
}
