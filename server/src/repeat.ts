import {setTimeout as sleep} from 'node:timers/promises';

/** Runs a chore now and after every pause. Returns what stops it and waits for it. */
export function repeat(
  pauseMs: number,
  chore: (stopping: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const stopper = new AbortController();
  const {signal} = stopper;
  const running = (async () => {
    while (!signal.aborted) {
      await chore(signal).catch(error => signal.aborted || onError(error));
      await sleep(pauseMs, undefined, {signal, ref: false}).catch(() => {});
    }
  })();
  return () => {
    stopper.abort();
    return running;
  };
}
