import { fileURLToPath } from 'node:url';

import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createApp } from '../../apps/api/src/app';
import { parseConfig } from '../../apps/api/src/config';
import { openDependencies } from '../../apps/api/src/dependencies';
import { DEVICE_HOST, LOOPBACK_HOST, PORTS } from './addresses';
import { DEMO_AGENCY_NAME } from './demo/logins';
import { seedDemoAgency } from './demo/seed-agency';
import { ensureDatabase } from './postgres';

const DATABASE_NAME = process.env.DEV_DATABASE_NAME ?? 'openside_dev';
const PREVIEW_ORIGINS = ['localhost', LOOPBACK_HOST].map(
  (host) => `http://${host}:${PORTS.preview}`,
);

/** Lets the preview call the API, and show the document viewer in an iframe. */
async function allowPreviewAccess(app: FastifyInstance): Promise<void> {
  await app.register(cors, { origin: PREVIEW_ORIGINS, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (request.routeOptions.url === '/document-links/:token/viewer') {
      const policy = String(reply.getHeader('Content-Security-Policy')).replace(
        "frame-ancestors 'none'",
        `frame-ancestors ${PREVIEW_ORIGINS.join(' ')}`,
      );
      void reply.header('Content-Security-Policy', policy);
    }
    done();
  });
}

/** Starts the API with the demo agency and access for the preview. Returns its stop function. */
export async function startDevApi(): Promise<() => Promise<void>> {
  const config = parseConfig({
    DATABASE_URL: await ensureDatabase(DATABASE_NAME),
    PUBLIC_URL: `http://${LOOPBACK_HOST}`,
    AGENCY_NAME: DEMO_AGENCY_NAME,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}?ignoreTLS=true`,
    MAIL_FROM: 'office@meridian.example',
    DOCUMENT_DIRECTORY: fileURLToPath(new URL(`../.data/${DATABASE_NAME}`, import.meta.url)),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
  // parseConfig refuses plain HTTP outside loopback, which a device on the LAN needs.
  const dependencies = await openDependencies({
    ...config,
    PUBLIC_URL: `http://${DEVICE_HOST}:${PORTS.api}`,
  });
  await seedDemoAgency(dependencies);

  const app = await createApp(dependencies, allowPreviewAccess);
  await app.listen({
    host: DEVICE_HOST === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
    port: PORTS.api,
  });

  return async () => {
    await app.close();
    await dependencies.database.close();
  };
}
