import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { constants } from 'node:zlib';

import fastifyStatic from '@fastify/static';
import { z } from 'zod';

import type { ApiPlugin } from '../../dependencies';
import { UNLIMITED_PUBLIC_ACCESS } from '../../plugins/access-control';
import { VIEWER_POLICY } from './security-policies';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const SERVED_PATH_PATTERN =
  /^(legacy\/[\w/.-]+\.(mjs|css|svg|gif)|(cmaps|iccs|standard_fonts|wasm)\/[\w.-]+)$/;

/** Serves pdf.js to the viewer page: the legacy build, which supports older Android WebViews. */
export const pdfjsAssetRoutes: ApiPlugin = async (app) => {
  await app.register(fastifyStatic, {
    root: PDFJS_DIRECTORY,
    serve: false,
    allowedPath: (path) => SERVED_PATH_PATTERN.test(path),
  });

  app.get(
    '/pdfjs/*',
    {
      config: UNLIMITED_PUBLIC_ACCESS,
      // An incognito WebView has no cache, so it downloads these 2.5 MB for every PDF.
      compress: { zlibOptions: { level: constants.Z_BEST_SPEED } },
      schema: { hide: true, params: z.object({ '*': z.string() }) },
    },
    // A worker runs under the policy of its script's response, not under that of the page.
    ({ params }, reply) =>
      reply.header('Content-Security-Policy', VIEWER_POLICY).sendFile(params['*']),
  );
};
