import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import type {Mail} from '@steelyard/server';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

export interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  /** Oldest first. A mail is here before its sender hears that it was taken. */
  mails: Mail[];
  to(email: string): Mail[];
  /** The code in the newest mail to this address that has one. */
  codeFor(email: string): string | undefined;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps every mail and passes none on. */
export async function startMailCatcher(
  onMail?: (mail: Mail) => void,
): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({subject = '', text = ''}) => {
          for (const {address} of envelope.rcptTo) {
            const mail = {to: address, subject, text};
            mails.push(mail);
            onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  // A sender that hangs up midway is its own concern.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const to = (email: string) =>
    mails.filter(mail => mail.to.toLowerCase() === email.trim().toLowerCase());
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    to,
    codeFor: email =>
      to(email)
        .flatMap(({text}) => text.match(/(?<!\d)\d{6}(?!\d)/g) ?? [])
        .at(-1),
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}

export function printMail({to, subject, text}: Mail): void {
  // Mails carry names that users typed, which must not steer the terminal.
  const lines = [
    `To: ${to}`,
    `Subject: ${subject}`,
    '',
    ...text.trim().split('\n'),
  ].map(line => `│ ${line.replace(/\p{Cc}/gu, ' ')}`);
  console.log(['┌ Mail', ...lines, '└'].join('\n'));
}
