import {lstatSync} from 'node:fs';
import {resetPassword} from '../auth/passwords';
import {upgrade} from '../backup/automatic';
import {backUp, backupName} from '../backup/backup';
import {restore} from '../backup/restore';
import {hasDatabase} from '../db/embedded/folder';
import {appliedMigration, latestMigration, refuseNewer} from '../db/migrate';
import {openDatabase, type Location} from '../db/open';
import type {Database} from '../db/pool';
import {Failure} from '../failure';
import {readSettings} from '../settings';
import {verify} from '../verify/verify';
import {counted, log, readNewPassword, withProgress} from './terminal';

export const placeOf = (location: Location): string =>
  location.kind === 'embedded'
    ? location.dataDir
    : 'the database that DATABASE_URL names';

async function withDatabase(
  work: (database: Database) => Promise<void>,
  location = readSettings().database,
) {
  const database = await openDatabase(location, log);
  await work(database).finally(() => database.close());
}

/** For a command that only reads, where a wrong setting must not pass for empty books. */
async function withBooks(
  work: (database: Database, migration: number) => Promise<void>,
) {
  const location = readSettings().database;
  const noBooks = new Failure(
    `There are no books in ${placeOf(location)}. Run this with the server's DATA_DIR or DATABASE_URL.`,
  );
  if (location.kind === 'embedded' && !hasDatabase(location.dataDir)) {
    throw noBooks;
  }
  await withDatabase(async database => {
    const migration = await appliedMigration(database.pool);
    if (migration === 0) {
      throw noBooks;
    }
    refuseNewer('database', migration);
    await work(database, migration);
  }, location);
}

async function check({pool}: Database) {
  const faults = await withProgress(show =>
    verify(pool, (done, total) =>
      show(`Verifying: ${counted(done)} of ${counted(total)}`),
    ),
  );
  faults.forEach(fault => console.log(fault));
  if (faults.length > 0) {
    throw new Failure(
      `The books don't add up. Faults found: ${counted(faults.length)}.`,
    );
  }
  console.log('The books add up.');
}

export const verifyBooks = () =>
  withBooks(async (database, migration) => {
    if (migration < latestMigration()) {
      throw new Failure(
        'These books are from an older release. Start the server once, to upgrade them.',
      );
    }
    await check(database);
  });

export const backUpBooks = (file = backupName('steelyard', new Date())) =>
  withBooks(async database => {
    const there = lstatSync(file, {throwIfNoEntry: false});
    if (there && !(there.isFile() && there.size === 0)) {
      throw new Failure(`${file} already exists. Give the name of a new file.`);
    }
    await withProgress(show =>
      backUp(database, file, {
        takenAt: new Date(),
        onProgress: rows => show(`Backing up: ${counted(rows)} rows`),
      }),
    );
    console.log(`The backup is in ${file}`);
  });

export const restoreBooks = (file: string) =>
  withDatabase(async database => {
    const {takenAt} = await withProgress(show =>
      restore(database, file, {
        onProgress: (done, total) =>
          show(`Restoring: ${counted(done)} of ${counted(total)} rows`),
      }),
    );
    console.log(`Restored the books as they stood at ${takenAt}.`);
    await check(database);
  });

export const setPassword = (email: string) =>
  withDatabase(async database => {
    const now = () => new Date();
    await upgrade(database, now());
    await resetPassword(
      {db: database.pool, now},
      email,
      await readNewPassword(),
    );
    console.log(`${email} can now sign in with that password.`);
  });
