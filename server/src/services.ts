import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {Underway} from './http/underway';
import type {MailSender} from './mail/sender';
import {Writer} from './writer/writer';

export interface Resources {
  db: Pool;
  /** Null when no SMTP server is set. */
  mail: MailSender | null;
  log: Logger;
  /** The one clock. SQL takes its time from here too, never from `now()`. */
  now: () => Date;
  /** Aborted when the server begins to stop, so that waiting requests answer. */
  stopping: AbortSignal;
}

/** What every route is handed. */
export interface Services extends Resources {
  writer: Writer;
  underway: Underway;
}

export const createServices = (resources: Resources): Services => ({
  ...resources,
  writer: new Writer(resources),
  underway: new Underway(),
});
