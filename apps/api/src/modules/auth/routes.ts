import {
  credentialsSchema,
  passwordChangeSchema,
  passwordCheckSchema,
  sessionSchema,
} from '@openside/domain';

import type { ApiPlugin } from '../../dependencies';
import { noContentResponse } from '../../lib/record-schemas';
import { PUBLIC_ACCESS } from '../../plugins/access-control';
import { passwordResetRoutes } from './password-reset-routes';
import { changePassword, checkSessionPassword } from './password-service';
import { deleteSession } from './repository';
import { signIn } from './sign-in-service';

export const authRoutes: ApiPlugin = async (app, dependencies) => {
  const { database } = dependencies;
  await app.register(passwordResetRoutes, dependencies);

  app.post(
    '/auth/login',
    {
      config: PUBLIC_ACCESS,
      schema: { body: credentialsSchema, response: { 200: sessionSchema } },
    },
    ({ body, ip }) => signIn(dependencies, body, ip),
  );

  app.post(
    '/auth/logout',
    { schema: { response: noContentResponse } },
    async ({ session }, reply) => {
      await database.runWriteTransaction((transaction) => deleteSession(transaction, session.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify-password',
    { schema: { body: passwordCheckSchema, response: noContentResponse } },
    async ({ body, session }, reply) => {
      await checkSessionPassword(dependencies, session, body.password);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/change-password',
    { schema: { body: passwordChangeSchema, response: noContentResponse } },
    async ({ body, session }, reply) => {
      await changePassword(dependencies, session, body);
      return reply.code(204).send();
    },
  );
};
