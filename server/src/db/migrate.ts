import {readdirSync} from 'node:fs';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';
import {Failure} from '../failure';
import {migrationsDir} from '../paths';
import type {Db} from './sql';

export const migrationsTable = 'pgmigrations';

/** The number of the last migration that this release has. */
export const latestMigration = (dir = migrationsDir): number =>
  Math.max(...readdirSync(dir).map(name => parseInt(name, 10) || 0));

/** The number of the last migration that the database has had; 0 for a new one. */
export async function appliedMigration(db: Db): Promise<number> {
  const {rowCount} = await db.query(
    'SELECT WHERE to_regclass($1) IS NOT NULL',
    [migrationsTable],
  );
  if (!rowCount) {
    return 0;
  }
  const {rows} = await db.query<{name: string}>(
    `SELECT name FROM ${migrationsTable}`,
  );
  return Math.max(0, ...rows.map(({name}) => parseInt(name, 10)));
}

export function refuseNewer(what: string, migration: number, dir?: string) {
  const latest = latestMigration(dir);
  if (migration > latest) {
    throw new Failure(
      `This ${what} comes from a newer release of Steelyard: it is at migration ${migration}, and this release stops at ${latest}. Install the newer release.`,
    );
  }
}

/** Of servers that start together, one migrates and the others wait for it. */
export async function migrate(
  pool: Pool,
  {dir = migrationsDir, to = Infinity} = {},
): Promise<void> {
  refuseNewer('database', await appliedMigration(pool), dir);
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir,
      migrationsTable,
      direction: 'up',
      // With `timestamp`, `count` is the number of the last file to run.
      timestamp: true,
      count: to,
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}
