/// <reference path="./fs-native-extensions.d.ts" />
import {
  chmodSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  statSync,
} from 'node:fs';
import {readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {tryLock} from 'fs-native-extensions';
import {syncToDisk} from '../../disk';
import {Failure, reasonOf} from '../../failure';
import type {Engine} from './engine';

const ownNames = /^(lock|database|backups)$/;

const folderIn = (dataDir: string) => join(dataDir, 'database');

export const hasDatabase = (dataDir: string): boolean =>
  existsSync(folderIn(dataDir));

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, {recursive: true});
    const fd = openSync(join(dataDir, 'lock'), 'a', 0o600);
    // A folder that holds other things too keeps its permissions. Ours inside it are private.
    if (readdirSync(dataDir).every(name => ownNames.test(name))) {
      chmodSync(dataDir, 0o700);
    }
    return fd;
  } catch (error) {
    throw new Failure(
      `Can't write to ${dataDir} (${reasonOf(error)}). Set DATA_DIR to a folder that this user owns.`,
    );
  }
}

/** Files that root added would keep the server's own user out of its database. */
function refuseRootAsGuest(dataDir: string) {
  if (
    process.getuid?.() === 0 &&
    hasDatabase(dataDir) &&
    statSync(folderIn(dataDir)).uid !== 0
  ) {
    throw new Failure(
      `The database in ${dataDir} belongs to another user. Run this as that user, not as root.`,
    );
  }
}

/** Returns what lets go of the folder. The system does that too, however the process ends. */
export function lockDataDir(dataDir: string): () => void {
  refuseRootAsGuest(dataDir);
  const fd = openLockFile(dataDir);
  if (!tryLock(fd)) {
    closeSync(fd);
    throw new Failure(
      `Another Steelyard process is using the database in ${dataDir}. Stop the server first.`,
    );
  }
  return () => closeSync(fd);
}

/** A new database gets its name only once it is whole, so a first start that is cut short does no harm. */
export async function databaseFolder(
  dataDir: string,
  engineOn: (folder: string) => Engine,
): Promise<string> {
  const folder = folderIn(dataDir);
  if (!hasDatabase(dataDir)) {
    const draft = `${folder}.partial`;
    await rm(draft, {recursive: true, force: true});
    mkdirSync(draft, {mode: 0o700});
    const engine = engineOn(draft);
    await engine.start();
    await engine.stop();
    for (const name of ['.', ...(await readdir(draft, {recursive: true}))]) {
      syncToDisk(join(draft, name));
    }
    await rename(draft, folder);
    syncToDisk(dataDir);
  }
  return folder;
}
