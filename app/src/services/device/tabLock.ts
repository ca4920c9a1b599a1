import type {Device} from './Device';

/** A phone runs one copy of the app, so the lock is always its own. */
export const holdLock: Device['holdLock'] = onChange => {
  onChange(true);
  return {takeOver() {}, release() {}};
};
