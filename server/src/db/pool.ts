import pg from 'pg';
import type {Logger} from 'pino';
import {plannerSettings} from './planner';
import {types} from './types';

export interface Database {
  pool: pg.Pool;
  /** Whether it runs inside this process, where the pool has one connection. */
  embedded: boolean;
  /** Set where the server takes its own backups: for an embedded database on disk. */
  backupsDir?: string;
  close(): Promise<void>;
}

// Set in the session, since an `options` in DATABASE_URL would replace ours at start-up.
const setUpSession = [
  'search_path=public',
  "TimeZone='UTC'",
  'DateStyle=ISO',
  ...plannerSettings,
]
  .map(setting => `SET ${setting}`)
  .join(';');

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    types,
    pipeline: true,
    onConnect(client) {
      // An 'error' that nobody hears ends the process, and the pool hears only its idle clients.
      client.on('error', ({message}) =>
        log.warn(`A connection to the database was lost: ${message}`),
      );
      return client.query(setUpSession);
    },
  });
  pool.on('error', () => {});
  return pool;
}
