import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {dayMs} from '@steelyard/ledger';
import {appliedMigration, latestMigration, migrate} from '../db/migrate';
import type {Database} from '../db/pool';
import {Failure, reasonOf} from '../failure';
import {backUp, backupName} from './backup';
import {hasData} from './tables';

// Counted apart, so that an upgrade that fails again and again can't push out the daily ones.
const backupsKept = {daily: 14, upgrade: 3};
type Kind = keyof typeof backupsKept;

/** Newest first. */
async function namesIn(folder: string, kind: Kind): Promise<string[]> {
  await mkdir(folder, {recursive: true, mode: 0o700});
  const names = (await readdir(folder)).filter(name =>
    name.startsWith(`${kind}-`),
  );
  for (const draft of names.filter(name => name.endsWith('.partial'))) {
    await rm(join(folder, draft));
  }
  return names
    .filter(name => name.endsWith('Z.jsonl.gz'))
    .sort()
    .reverse();
}

async function add(
  database: Database,
  folder: string,
  kind: Kind,
  takenAt: Date,
  signal?: AbortSignal,
) {
  const older = await namesIn(folder, kind);
  await backUp(database, join(folder, backupName(kind, takenAt)), {
    takenAt,
    signal,
  });
  for (const name of older.slice(backupsKept[kind] - 1)) {
    await rm(join(folder, name));
  }
}

export async function backUpIfDue(
  database: Database,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  const {pool, backupsDir} = database;
  if (!backupsDir) {
    return;
  }
  const dayOld = backupName('daily', new Date(now.getTime() - dayMs));
  // One dated in the future, by a clock that was wrong, doesn't count.
  const isFresh = (name: string) =>
    name > dayOld && name <= backupName('daily', now);
  if (
    !(await namesIn(backupsDir, 'daily')).some(isFresh) &&
    (await hasData(pool))
  ) {
    await add(database, backupsDir, 'daily', now, signal);
  }
}

/** Migrates a database; an embedded one only after backing it up. */
export async function upgrade(
  database: Database,
  now: Date,
  dir?: string,
): Promise<void> {
  const {pool, backupsDir} = database;
  const applied = await appliedMigration(pool);
  if (backupsDir && applied > 0 && applied < latestMigration(dir)) {
    await add(database, backupsDir, 'upgrade', now).catch(error => {
      throw new Failure(
        `Can't write the backup that comes before an upgrade (${reasonOf(error)}). The database is as it was.`,
      );
    });
  }
  await migrate(pool, {dir});
}
