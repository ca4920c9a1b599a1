import {defaultHost, readSettings} from '@steelyard/server/src/settings';
import {printMail, startMailCatcher, type MailCatcher} from './mailCatcher';

function isLocalWithoutMail(): boolean {
  try {
    const {smtp, host, trustProxy} = readSettings();
    return !smtp && host === defaultHost && !trustProxy;
  } catch {
    // The server is about to read the same settings, and says what is wrong.
    return false;
  }
}

/** Points SMTP_URL at this terminal, but only for a server that no other machine can reach. */
export async function catchMailIfLocal(): Promise<MailCatcher | undefined> {
  if (!isLocalWithoutMail()) {
    return undefined;
  }
  const catcher = await startMailCatcher(printMail);
  process.env.SMTP_URL = catcher.url;
  console.log(
    'SMTP_URL is not set, so a mail catcher shows each mail here, sign-in codes included.',
  );
  return catcher;
}
