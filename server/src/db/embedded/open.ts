import {join} from 'node:path';
import type {Logger} from 'pino';
import {Failure, reasonOf} from '../../failure';
import {createPool, type Database} from '../pool';
import {DirectEngine, type Engine} from './engine';
import {databaseFolder, lockDataDir} from './folder';
import {ThreadedEngine} from './threadedEngine';
import {keepUp} from './upkeep';
import {Wire} from './wire';

export interface EmbeddedOptions {
  /** With none, the database lives in memory. */
  dataDir?: string;
  /** So that it works while requests are read and answered. Only the built server can. */
  inOwnThread?: boolean;
}

async function startEngine({
  dataDir,
  inOwnThread,
}: EmbeddedOptions): Promise<Engine> {
  const engineOn = (folder?: string) =>
    new (inOwnThread ? ThreadedEngine : DirectEngine)(folder);
  try {
    const engine = engineOn(
      dataDir && (await databaseFolder(dataDir, engineOn)),
    );
    await engine.start();
    return engine;
  } catch (error) {
    throw new Failure(
      `Can't start the database in ${dataDir ?? 'memory'} (${reasonOf(error)}). Check that the disk has room, and that this user owns the files.`,
      {cause: error},
    );
  }
}

export async function openEmbedded(
  options: EmbeddedOptions,
  log: Logger,
): Promise<Database> {
  const {dataDir} = options;
  const unlock = dataDir ? lockDataDir(dataDir) : undefined;
  try {
    const engine = await startEngine(options);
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
    const stopUpkeep = keepUp(pool, log);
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
