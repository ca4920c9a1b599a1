import type {Resources} from '../services';
import type {Mail} from './sender';

/** Whether the mail server took the mail. */
export async function deliver(
  {mail: sender, log}: Resources,
  mail: Mail,
): Promise<boolean> {
  try {
    await sender?.send(mail);
    return sender !== null;
  } catch (error) {
    // Not the message: a mail server may quote the mail in it, code and all.
    const {code, command, responseCode} = error as Record<string, unknown>;
    log.error(
      {smtp: {code, command, responseCode}},
      'A mail was not sent. Check SMTP_URL and MAIL_FROM.',
    );
    return false;
  }
}
