import {closeSync, fsyncSync, openSync, statSync} from 'node:fs';

/** Returns once a file, or a folder's list of names, is on the disk itself. */
export function syncToDisk(path: string): void {
  const isFolder = statSync(path).isDirectory();
  if (isFolder && process.platform === 'win32') {
    // Windows can't sync a folder, and NTFS journals its names anyway.
    return;
  }
  const fd = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(fd);
  } finally {
    closeSync(fd);
  }
}
