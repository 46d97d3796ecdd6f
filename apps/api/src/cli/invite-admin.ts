import { emailSchema } from '@openside/domain';

import { parseConfig } from '../config';
import { openDependencies } from '../dependencies';
import { buildInviteMail } from '../modules/team/invite-mail';
import { createInvite } from '../modules/team/invite-service';
import { exitWithError } from './exit-with-error';

async function inviteAdmin(): Promise<void> {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (!email) throw new Error('Usage: npm run invite-admin -w apps/api -- EMAIL');

  const dependencies = await openDependencies(parseConfig(process.env));
  const { inviteUrl } = await createInvite(dependencies, { email, invitedBy: null, isAdmin: true });
  await dependencies.database.close();

  try {
    await dependencies.mailer.sendMail(buildInviteMail(dependencies.config, email, inviteUrl));
    console.log(`Invite mailed to ${email}. Link:`);
  } catch (error) {
    console.error(`Sending through SMTP_URL failed (${String(error)}). The link is valid:`);
  }
  console.log(inviteUrl);
}

await inviteAdmin().catch(exitWithError);
