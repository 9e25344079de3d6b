import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../emulators';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
}

/** Mail to this domain is refused, to try the failed-send state. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

export async function startSmtpServer(
  port: number,
  handleEmail: (email: ReceivedEmail) => void,
): Promise<void> {
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.endsWith(`@${UNDELIVERABLE_DOMAIN}`);
      callback(isRefused ? new Error(`The recipient (${address}) is refused`) : undefined);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) handleEmail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(port, LOOPBACK_HOST, resolve));
}
