import { type ChildProcess, fork, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

import { MailDev } from 'maildev';

import { exitWithError } from '../../apps/api/src/cli/exit-with-error';
import { DEVICE_HOST, LOOPBACK_HOST, PORTS } from './addresses';
import { DEMO_AGENTS, DEMO_PASSWORD } from './demo/logins';
import { startDevApi } from './dev-api';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function startMetro(
  projectDirectory: string,
  port: number,
  variables: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  return fork(EXPO_CLI_PATH, ['start', projectDirectory, '--port', String(port)], {
    // EXPO_OFFLINE stops Expo CLI from contacting Expo's hosted services.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...variables },
    execArgv: [],
    stdio,
  });
}

function printAddresses(): void {
  const logins = DEMO_AGENTS.map(({ email, isAdmin }) => `  ${email}${isAdmin ? ' (admin)' : ''}`);
  console.log(`
Openside is running. Ctrl-C stops everything.

  Phone or tablet   exp://${DEVICE_HOST}:${PORTS.metro}
  Browser preview   http://localhost:${PORTS.preview}
  API               http://${DEVICE_HOST}:${PORTS.api}
  Mail inbox        http://${LOOPBACK_HOST}:${PORTS.inbox}

Test logins, with the password ${DEMO_PASSWORD}
${logins.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  const stopApi = await startDevApi();
  await new MailDev({
    smtp: PORTS.smtp,
    ip: LOOPBACK_HOST,
    web: PORTS.inbox,
    webIp: LOOPBACK_HOST,
    silent: true,
  }).start();
  const bundlers = [
    // It inherits the terminal, to show its QR code and take its key commands.
    startMetro(
      '.',
      PORTS.metro,
      {
        API_BASE_URL: `http://${DEVICE_HOST}:${PORTS.api}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: DEVICE_HOST,
      },
      'inherit',
    ),
    startMetro(
      'dev',
      PORTS.preview,
      { EXPO_PUBLIC_API_BASE_URL: `http://${LOOPBACK_HOST}:${PORTS.api}` },
      ['ignore', 'ignore', 'inherit', 'ipc'],
    ),
  ];
  printAddresses();

  const exitCode = await new Promise<number | null>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    for (const bundler of bundlers) bundler.once('exit', resolve);
  });
  for (const bundler of bundlers) bundler.kill();
  await stopApi();
  process.exit(exitCode);
}

await startDevelopment().catch(exitWithError);
