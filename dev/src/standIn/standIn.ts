import {randomUUID} from 'node:crypto';
import {
  smtpSender,
  startServer,
  type Mail,
  type RunningServer,
  type ServerOptions,
  type Services,
} from '@steelyard/server';
import {pino} from 'pino';
import {Client, signInByCode, type SignedIn} from '../client';
import {startMailCatcher, type MailCatcher} from '../mailCatcher';
import {Clock} from './clock';
import {controls} from './controls';
import {Switches} from './switches';

export interface StandInOptions extends Partial<
  Omit<ServerOptions, 'now' | 'middleware'>
> {
  onMail?: (mail: Mail) => void;
}

export interface StandIn extends RunningServer {
  db: Services['db'];
  clock: Clock;
  switches: Switches;
  mail: MailCatcher;
  /** A new device, signed out unless it is given a token. */
  client(token?: string): Client;
  /** Signs in with the code that was mailed; as a new user unless given an address. */
  signIn(email?: string): Promise<SignedIn>;
}

/** The real server on a database in memory, with its mail caught and its clock and failures in hand. */
export async function startStandIn({
  onMail,
  ...options
}: StandInOptions = {}): Promise<StandIn> {
  const clock = new Clock();
  const switches = new Switches();
  const mail = await startMailCatcher(onMail);
  const server = await startServer({
    database: {kind: 'memory'},
    mail: smtpSender(mail.url, 'Steelyard <steelyard@example.com>'),
    log: pino({level: 'error'}, process.stderr),
    trustProxy: 1,
    ...options,
    now: clock.now,
    middleware: controls(switches, clock, mail),
  }).catch(async error => {
    await mail.stop();
    throw error;
  });
  return {
    ...server,
    db: server.services.db,
    clock,
    switches,
    mail,
    client: token => new Client(server.url, token),
    signIn: (email = `${randomUUID()}@example.com`) =>
      signInByCode(server.url, mail, email),
    async stop() {
      switches.clear();
      await server.stop();
      await mail.stop();
    },
  };
}
