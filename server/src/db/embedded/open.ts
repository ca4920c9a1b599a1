import type {Logger} from 'pino';
import {createPool, type Database} from '../pool';
import {Engine} from './engine';
import {databaseFolder, lockDataDir} from './folder';
import {Wire} from './wire';

/** With no `dataDir`, the database lives in memory. */
export async function openEmbedded(
  dataDir: string | undefined,
  log: Logger,
): Promise<Database> {
  const unlock = dataDir ? lockDataDir(dataDir) : undefined;
  try {
    const engine = await Engine.start(
      dataDir && (await databaseFolder(dataDir)),
    );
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
    return {
      pool,
      embedded: true,
      async close() {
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
