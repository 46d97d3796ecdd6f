import {
  agentSchema,
  inviteAcceptanceSchema,
  inviteDetailsSchema,
  inviteInputSchema,
  inviteTokenSchema,
  sessionSchema,
} from '@openside/domain';

import type { ApiPlugin } from '../../dependencies';
import { ProblemError } from '../../lib/problem-error';
import { sendPage } from '../../lib/templates';
import { ADMIN_ACCESS, PUBLIC_ACCESS } from '../../plugins/access-control';
import { buildInviteMail } from './invite-mail';
import {
  acceptInvite,
  createInvalidInviteError,
  createInvite,
  findAgentByInviteToken,
} from './invite-service';

export const inviteRoutes: ApiPlugin = async (app, dependencies) => {
  const { config, mailer } = dependencies;

  app.post(
    '/invites',
    { config: ADMIN_ACCESS, schema: { body: inviteInputSchema, response: { 201: agentSchema } } },
    async ({ body: { email }, session, log }, reply) => {
      const { agent, inviteUrl } = await createInvite(dependencies, {
        email,
        invitedBy: session.agent.id,
        isAdmin: false,
      });
      await mailer.sendMail(buildInviteMail(config, email, inviteUrl)).catch((error: unknown) => {
        log.error({ err: error }, 'Sending the invite mail failed');
        throw new ProblemError(
          'MAIL_DELIVERY_FAILED',
          'The server at SMTP_URL did not accept the mail',
        );
      });
      return reply.code(201).send(agent);
    },
  );

  app.post(
    '/invites/lookup',
    {
      config: PUBLIC_ACCESS,
      schema: { body: inviteTokenSchema, response: { 200: inviteDetailsSchema } },
    },
    async ({ body }) => {
      const agent = await findAgentByInviteToken(dependencies, body.token);
      if (!agent) throw createInvalidInviteError();
      return { agencyName: config.AGENCY_NAME, email: agent.email };
    },
  );

  app.post(
    '/invites/accept',
    {
      config: PUBLIC_ACCESS,
      schema: { body: inviteAcceptanceSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => acceptInvite(dependencies, body),
  );

  app.get(
    '/invite/:token',
    { config: PUBLIC_ACCESS, schema: { params: inviteTokenSchema } },
    async ({ params: { token } }, reply) => {
      const agencyName = config.AGENCY_NAME;
      const agent = await findAgentByInviteToken(dependencies, token);
      if (!agent) {
        return sendPage(reply.code(410), 'notice', {
          agencyName,
          title: 'Invitation no longer valid',
          message: 'It has expired or has already been used. Ask your admin for a new one.',
        });
      }
      return sendPage(reply, 'invite', {
        agencyName,
        email: agent.email,
        appUrl: `openside://invite/${token}`,
        inviteUrl: `${config.PUBLIC_URL}/invite/${token}`,
      });
    },
  );
};
