import {createTransport} from 'nodemailer';
import type {MailSender} from './sender';

// Someone is waiting at Sign-in, and nodemailer's own timeouts run to minutes.
const timeoutMs = 8_000;

export function smtpSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      await transport.sendMail({...mail, from});
    },
  };
}
