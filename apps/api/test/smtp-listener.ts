import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a loopback port. `mails` holds the parsed messages in arrival order. */
export async function startSmtpListener() {
  const listener = { url: '', mails: [], isRejecting: false, close: undefined };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const mail = await simpleParser(stream);
      if (listener.isRejecting) return callback(new Error('Mailbox unavailable'));
      listener.mails.push(mail);
      callback();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  listener.url = `smtp://127.0.0.1:${server.server.address().port}`;
  listener.close = () => new Promise((resolve) => server.close(resolve));
  return listener;
}
