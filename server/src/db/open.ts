import type {Logger} from 'pino';
import {Failure, reasonOf} from '../failure';
import {openEmbedded} from './embedded/open';
import {createPool, type Database} from './pool';

export type Location =
  | {kind: 'postgres'; url: string}
  | {kind: 'embedded'; dataDir: string; inOwnThread?: boolean}
  | {kind: 'memory'};

async function openPostgres(url: string, log: Logger): Promise<Database> {
  const pool = createPool(
    {
      connectionString: url,
      application_name: 'steelyard',
      connectionTimeoutMillis: 15_000,
      idleTimeoutMillis: 300_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    },
    log,
  );
  try {
    await pool.query('SELECT');
  } catch (error) {
    await pool.end();
    throw new Failure(
      `Can't reach the database that DATABASE_URL names (${reasonOf(error)}). Check the address, and that PostgreSQL is running.`,
    );
  }
  return {pool, embedded: false, close: () => pool.end()};
}

export function openDatabase(at: Location, log: Logger): Promise<Database> {
  return at.kind === 'postgres'
    ? openPostgres(at.url, log)
    : openEmbedded(at.kind === 'embedded' ? at : {}, log);
}
