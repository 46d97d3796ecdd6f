import { passwordResetSchema, resetRequestSchema, sessionSchema } from '@openside/domain';
import { z } from 'zod';

import type { ApiPlugin } from '../../dependencies';
import { PUBLIC_ACCESS } from '../../plugins/access-control';
import { resetPassword, sendResetCode } from './password-reset-service';

export const passwordResetRoutes: ApiPlugin = async (app, dependencies) => {
  const pendingDeliveries = new Set<Promise<void>>();
  app.addHook('onClose', async () => {
    await Promise.all(pendingDeliveries);
  });

  app.post(
    '/auth/password-reset',
    {
      config: PUBLIC_ACCESS,
      schema: { body: resetRequestSchema, response: { 202: z.undefined() } },
    },
    async ({ body, log }, reply) => {
      // Not awaited: the response time would reveal whether the address has an account.
      const delivery = sendResetCode(dependencies, body.email)
        .catch((error: unknown) => log.error({ err: error }, 'Sending the reset code failed'))
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
      return reply.code(202).send();
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config: PUBLIC_ACCESS,
      schema: { body: passwordResetSchema, response: { 200: sessionSchema } },
    },
    ({ body, ip }) => resetPassword(dependencies, body, ip),
  );
};
