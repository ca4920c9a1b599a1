/// <reference path="./fs-native-extensions.d.ts" />
import {chmodSync, closeSync, existsSync, mkdirSync, openSync} from 'node:fs';
import {readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {tryLock} from 'fs-native-extensions';
import {syncToDisk} from '../../disk';
import {Failure, reasonOf} from '../../failure';
import {Engine} from './engine';

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, {recursive: true});
    const fd = openSync(join(dataDir, 'lock'), 'a', 0o600);
    chmodSync(dataDir, 0o700);
    return fd;
  } catch (error) {
    throw new Failure(
      `Can't write to ${dataDir} (${reasonOf(error)}). Set DATA_DIR to a folder that this user owns.`,
    );
  }
}

/** Returns what lets go of the folder. The system does that too, however the process ends. */
export function lockDataDir(dataDir: string): () => void {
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
export async function databaseFolder(dataDir: string): Promise<string> {
  const folder = join(dataDir, 'database');
  if (!existsSync(folder)) {
    const draft = `${folder}.partial`;
    await rm(draft, {recursive: true, force: true});
    await (await Engine.start(draft)).stop();
    for (const name of ['.', ...(await readdir(draft, {recursive: true}))]) {
      syncToDisk(join(draft, name));
    }
    await rename(draft, folder);
    syncToDisk(dataDir);
  }
  return folder;
}
