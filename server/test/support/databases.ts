import {scratchDatabase} from '@steelyard/dev';
import {pino} from 'pino';
import {openDatabase, type Database} from '../../src';
import {postgresUrl} from '.';

export const quiet = pino({enabled: false});

/** Gives new databases with no tables, each of which lasts as long as its test. */
export function emptyDatabases(): () => Promise<Database> {
  const cleanUps = [];
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0)) {
      await cleanUp?.();
    }
  });
  return async () => {
    const scratch = postgresUrl ? await scratchDatabase(postgresUrl) : null;
    const database = await openDatabase(
      scratch ? {kind: 'postgres', url: scratch.url} : {kind: 'memory'},
      quiet,
    );
    cleanUps.push(database.close, scratch?.drop);
    return database;
  };
}
