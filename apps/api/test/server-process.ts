// Runs a test server as a child process, for jest, which cannot load the API's modules.
// Each IPC message `{ id, command, argument }` is answered with `{ id, result }`.
import { createTestServer } from './test-server';

const server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'silent' });

const COMMANDS = {
  resetState: () => server.resetState(),
  advanceTime: (durationMs) => server.clock.advanceTime(durationMs),
  getMails: () =>
    server.smtpListener.mails.map(({ to, subject, text }) => ({ to: to.text, subject, text })),
  rejectMails: () => void (server.smtpListener.isRejecting = true),
  async createAgent(options) {
    const { sessionToken, agent } = await server.createAgent(options);
    return { sessionToken, agent };
  },
};

process.on('message', async ({ id, command, argument }) => {
  process.send({ id, result: await COMMANDS[command](argument) });
});
process.on('disconnect', () => server.close());
process.send({ baseUrl: server.baseUrl });
