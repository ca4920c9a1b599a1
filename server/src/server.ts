import {setMaxListeners} from 'node:events';
import {pino, type Logger} from 'pino';
import {backUpIfDue, upgrade} from './backup/automatic';
import {openDatabase, type Location} from './db/open';
import {reasonOf} from './failure';
import type {MailSender} from './mail/sender';
import {repeat} from './repeat';
import {createServices, type Services} from './services';
import {createApp, type AppOptions} from './web/app';
import {listen} from './web/listen';

export interface ServerOptions extends AppOptions {
  database: Location;
  host?: string;
  /** Any free port unless given. */
  port?: number;
  mail?: MailSender | null;
  now?: () => Date;
  log?: Logger;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Answers the requests that it has, then closes the database. */
  stop(): Promise<void>;
}

/** Opens and migrates the database, then serves the API and the computer version. */
export async function startServer({
  database: location,
  host = '127.0.0.1',
  port = 0,
  mail = null,
  now = () => new Date(),
  log = pino(),
  ...appOptions
}: ServerOptions): Promise<RunningServer> {
  const database = await openDatabase(location, log);
  const stopper = new AbortController();
  const stopping = stopper.signal;
  // Every request that waits for changes listens to it.
  setMaxListeners(0, stopping);
  try {
    const db = database.pool;
    await upgrade(database, now());
    const services = createServices({db, mail, log, now, stopping});
    const listener = await listen(createApp(services, appOptions), host, port);
    const stopBackups = repeat(
      600_000,
      signal => backUpIfDue(database, now(), signal),
      error => log.error(`The daily backup failed: ${reasonOf(error)}`),
    );
    let stopped: Promise<void> | undefined;
    const stop = async () => {
      stopper.abort();
      await Promise.all([listener.close(), stopBackups()]);
      await services.underway.finished();
      await database.close();
    };
    return {url: listener.url, services, stop: () => (stopped ??= stop())};
  } catch (error) {
    stopper.abort();
    await database.close();
    throw error;
  }
}
