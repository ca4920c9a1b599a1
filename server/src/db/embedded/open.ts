import {join} from 'node:path';
import type {Logger} from 'pino';
import {Failure, reasonOf} from '../../failure';
import {repeat} from '../../repeat';
import {createPool, type Database} from '../pool';
import {Engine} from './engine';
import {databaseFolder, lockDataDir} from './folder';
import {keepUp} from './upkeep';
import {Wire} from './wire';

async function startEngine(dataDir?: string): Promise<Engine> {
  try {
    const engine = new Engine(dataDir && (await databaseFolder(dataDir)));
    await engine.start();
    return engine;
  } catch (error) {
    throw new Failure(
      `Can't start the database in ${dataDir ?? 'memory'} (${reasonOf(error)}). Check that the disk has room, and that this user owns the files.`,
      {cause: error},
    );
  }
}

/** With no `dataDir`, the database lives in memory. */
export async function openEmbedded(
  dataDir: string | undefined,
  log: Logger,
): Promise<Database> {
  const unlock = dataDir ? lockDataDir(dataDir) : undefined;
  try {
    const engine = await startEngine(dataDir);
    const pool = createPool(
      {
        stream: () => new Wire(engine),
        user: 'postgres',
        database: 'postgres',
        ssl: false,
        max: 1,
        idleTimeoutMillis: 0,
      },
      log,
    );
    const stopUpkeep = repeat(
      10_000,
      () => keepUp(pool),
      error => log.error(`The database's upkeep failed: ${reasonOf(error)}`),
    );
    return {
      pool,
      embedded: true,
      backupsDir: dataDir && join(dataDir, 'backups'),
      async close() {
        await stopUpkeep();
        await pool.end();
        await engine.stop();
        unlock?.();
      },
    };
  } catch (error) {
    unlock?.();
    throw error;
  }
}
