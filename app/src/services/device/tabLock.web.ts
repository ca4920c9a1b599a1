import type {Device} from './Device';

const lockName = 'steelyard';

/** One tab holds a Web Lock. The others wait in line for it, or take it. */
export const holdLock: Device['holdLock'] = onChange => {
  // Over plain HTTP there are no locks, and no sign-in either: the app only says so.
  if (!window.isSecureContext) {
    onChange(true);
    return {takeOver() {}, release() {}};
  }

  let latest = new AbortController();

  function request(how: 'ifAvailable' | 'steal' | 'inLine') {
    latest.abort();
    latest = new AbortController();
    const {signal} = latest;
    const options = how === 'inLine' ? {signal} : {[how]: true};

    const hold = async (lock: Lock | null) => {
      if (lock && !signal.aborted) {
        onChange(true);
        await new Promise(end => signal.addEventListener('abort', end));
      }
    };
    const waitInLine = () => {
      if (!signal.aborted) {
        onChange(false);
        request('inLine');
      }
    };
    navigator.locks
      .request(lockName, options, hold)
      .then(waitInLine, waitInLine);
  }

  request('ifAvailable');
  return {takeOver: () => request('steal'), release: () => latest.abort()};
};
