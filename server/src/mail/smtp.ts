import {createTransport} from 'nodemailer';
import type {MailSender} from './sender';

export function smtpSender(url: string, from: string): MailSender {
  const transport = createTransport(url);
  return {
    async send(mail) {
      await transport.sendMail({...mail, from});
    },
  };
}
