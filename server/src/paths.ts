import {join} from 'node:path';

/** The folder of the bundle, which the build defines. */
declare const BUNDLE_DIR: string | undefined;

const home =
  typeof BUNDLE_DIR === 'string' ? BUNDLE_DIR : join(__dirname, '..');

export const migrationsDir = join(home, 'migrations');
export const serverThreadFile = join(home, 'serverThread.mjs');
export const engineThreadFile = join(home, 'engineThread.mjs');
export const bundledWebDir = join(home, 'web');
