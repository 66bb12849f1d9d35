import { ServiceError } from '@nowlane/core';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8_000;

export type MailMessage = { to: string; subject: string; text: string };

/** `sendMail` rejects with `MAIL_UNAVAILABLE` unless the mail server accepted the message. */
export type Mailer = { sendMail: (message: MailMessage) => Promise<void> };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from });
      } catch (cause) {
        throw new ServiceError('MAIL_UNAVAILABLE', 'The SMTP server did not accept the message', {
          cause,
        });
      }
    },
  };
}
