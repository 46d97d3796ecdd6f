import { createTransport } from 'nodemailer';

import type { Config } from '../config';

/** Shorter than the app's 15 s request timeout, so that the admin sees the SMTP failure. */
const SMTP_TIMEOUT_MS = 6_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  const hasDisplayName = config.MAIL_FROM.includes('<');
  const from = hasDisplayName
    ? config.MAIL_FROM
    : { name: config.AGENCY_NAME, address: config.MAIL_FROM };

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
