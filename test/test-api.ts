import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import axios from 'axios';

import { createRecordFactory } from '@/apps/api/test/record-factory';

/** Runs the real API on its own database for the current test file, and empties it before each test. */
export function setUpTestApi() {
  let child;

  async function sendCommand(command, argument?) {
    const id = randomUUID();
    child.send({ id, command, argument });
    for await (const [message] of on(child, 'message')) {
      if (message.id === id) return message.result;
    }
  }

  /** Creates an active agent. The result has his session and the record factory's methods. */
  async function createAgent(options = {}) {
    const session = await sendCommand('createAgent', options);
    const headers = { Authorization: `Bearer ${session.sessionToken}` };
    const factory = createRecordFactory(
      async (method, url, data = method === 'POST' ? {} : undefined) => {
        const response = await axios.request({
          baseURL: api.baseUrl,
          method,
          url,
          data,
          headers,
          proxy: false,
          validateStatus: null,
        });
        return { status: response.status, body: response.data };
      },
    );
    return { ...session, ...factory };
  }

  const api = {
    baseUrl: '',
    createAgent,
    createAdmin: (options = {}) => createAgent({ name: 'Claire Vidal', isAdmin: true, ...options }),
    advanceTime: (durationMs) => sendCommand('advanceTime', durationMs),
    getMails: () => sendCommand('getMails'),
    rejectMails: () => sendCommand('rejectMails'),
  };

  beforeAll(async () => {
    child = fork('apps/api/test/server-process.ts', { execArgv: ['--import', 'tsx'] });
    [{ baseUrl: api.baseUrl }] = await once(child, 'message');
  });
  beforeEach(() => sendCommand('resetState'));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return api;
}
