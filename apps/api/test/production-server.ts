import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { TEST_PASSWORD } from './constants';
import { createApiClient } from './test-server';

const API_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function getProcessOptions(variables) {
  return { cwd: API_DIRECTORY, env: { ...process.env, ...variables } };
}

/**
 * Runs `src/server.ts` as a child process and resolves once it listens. `variables` usually come
 * from `createTestEnvironment`. The port is a free one unless they set PORT.
 */
export async function startProductionServer(variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    // The address is read from the log, which needs level `info`.
    ...getProcessOptions({ HOST: '127.0.0.1', PORT: '0', ...variables, LOG_LEVEL: 'info' }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close').then(([exitCode, signal]) => ({ exitCode, signal }));
  const logLines = [];

  const baseUrl = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exit.then(({ exitCode }) => reject(new Error(`server.ts exited with ${exitCode}`)), reject);
  });

  return {
    baseUrl,
    logLines,
    /** Sends `signal` unless the process has exited, and resolves to `{ exitCode, signal }`. */
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

/** Invites an admin with the CLI, accepts at `baseUrl`, and returns a client signed in as her. */
export async function createProductionAdmin(variables, baseUrl, email = 'claire@atlas.example') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/invite-admin.ts', email],
    getProcessOptions(variables),
  );
  const { body: session } = await createApiClient(baseUrl).post('/invites/accept', {
    token: stdout.trim().split('/').at(-1),
    name: 'Claire Vidal',
    password: TEST_PASSWORD,
  });
  return { ...session, ...createApiClient(baseUrl, session.sessionToken) };
}
