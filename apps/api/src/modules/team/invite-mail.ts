import { INVITE_VALIDITY_DAYS } from '@openside/domain';

import type { Config } from '../../config';
import type { Mail } from '../../lib/mailer';
import { renderTemplate } from '../../lib/templates';

export function buildInviteMail(config: Config, email: string, inviteUrl: string): Mail {
  const agencyName = config.AGENCY_NAME;
  const instructions = `Open this link on your tablet or phone to set your password. It is valid for ${INVITE_VALIDITY_DAYS} days.`;
  const subject = `Join ${agencyName} on Openside`;
  return {
    to: email,
    subject,
    text: `${subject}.\n\n${instructions}\n\n${inviteUrl}\n`,
    html: renderTemplate('mail/invite', { agencyName, subject, instructions, inviteUrl }),
  };
}
