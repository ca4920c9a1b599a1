import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {reasonOf} from '../../failure';
import {repeat} from '../../repeat';
import {statement, type Db} from '../sql';

const longLog = statement(`
  SELECT FROM pg_control_checkpoint()
  WHERE pg_current_wal_insert_lsn() - redo_lsn > pg_size_bytes('16MB')`);

const wornTables = statement<{name: string}>(`
  SELECT relid::regclass::text AS name
  FROM pg_stat_user_tables JOIN pg_class ON oid = relid
  WHERE greatest(n_mod_since_analyze, n_ins_since_vacuum + n_dead_tup) > 500 + 0.2 * reltuples`);

export async function checkpointIfDue(db: Db): Promise<void> {
  if ((await longLog(db)).length > 0) {
    await db.query('CHECKPOINT');
  }
}

/** Requests get a turn between tables. */
export async function vacuumIfDue(pool: Pool): Promise<void> {
  for (const {name} of await wornTables(pool)) {
    await pool.query(`VACUUM (ANALYZE) ${name}`);
  }
}

/** What a PostgreSQL server's background processes do. Returns what stops it. */
export function keepUp(pool: Pool, log: Logger): () => Promise<unknown> {
  const report = (error: unknown) =>
    log.error(`The database's upkeep failed: ${reasonOf(error)}`);
  const stops = [
    repeat(60_000, () => vacuumIfDue(pool), report),
    repeat(10_000, () => checkpointIfDue(pool), report),
  ];
  return () => Promise.all(stops.map(stop => stop()));
}
