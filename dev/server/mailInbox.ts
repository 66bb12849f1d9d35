import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ReceivedMail } from '../demo/inboxClient';

export type MailListener = (recipient: string, mail: ReceivedMail) => void;

export type MailInbox = {
  smtpUrl: string;
  /** Newest first. */
  listMail: (recipient: string) => ReceivedMail[];
  close: () => Promise<void>;
};

/** Starts a loopback SMTP server that keeps every message in memory. */
export async function startMailInbox(onMail?: MailListener): Promise<MailInbox> {
  const mailByRecipient = new Map<string, ReceivedMail[]>();

  function listMail(recipient: string): ReceivedMail[] {
    return mailByRecipient.get(recipient.trim().toLowerCase()) ?? [];
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledgeMail) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          mailByRecipient.set(address.toLowerCase(), [{ subject, text }, ...listMail(address)]);
          onMail?.(address, { subject, text });
        }
        acknowledgeMail();
      }, acknowledgeMail);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
