import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';

import type { ApiPlugin } from '../dependencies';
import { UNLIMITED_PUBLIC_ACCESS } from './access-control';

/** Serves the stylesheets and scripts of the API's pages under `/assets/`. */
export const staticAssetRoutes: ApiPlugin = async (app) => {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, ...UNLIMITED_PUBLIC_ACCESS };
  });
  await app.register(fastifyStatic, {
    root: fileURLToPath(new URL('../../assets', import.meta.url)),
    prefix: '/assets/',
    index: false,
  });
};
