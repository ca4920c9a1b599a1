import pg from 'pg';
import type {Logger} from 'pino';
import {types} from './types';

export interface Database {
  pool: pg.Pool;
  /** Whether it runs inside this process, where the pool has one connection. */
  embedded: boolean;
  /** Set where the server takes its own backups: for an embedded database on disk. */
  backupsDir?: string;
  close(): Promise<void>;
}

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({...config, types, pipeline: true});
  // An 'error' that nobody hears ends the process, and the pool hears only its idle clients.
  pool.on('connect', client =>
    client.on('error', ({message}) =>
      log.warn(`A connection to the database was lost: ${message}`),
    ),
  );
  pool.on('error', () => {});
  return pool;
}
