import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { exitWithError } from './cli/exit-with-error';
import { parseConfig } from './config';
import { openDependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = await openDependencies(config);
  const app = await createApp(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'Closing after an uncaught error');
    else app.log.info({ signal }, 'Closing');
    // `close` waits for keep-alive connections whose requests end after it was called.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await app.close();
    await dependencies.database.close();
  });

  await app.listen({ host: config.HOST, port: config.PORT });
}

await startServer().catch(exitWithError);
