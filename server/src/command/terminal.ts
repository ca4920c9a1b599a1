import {createInterface} from 'node:readline';
import {pino} from 'pino';
import {Failure} from '../failure';

export const log = pino(
  {base: null, timestamp: pino.stdTimeFunctions.isoTime},
  process.stderr,
);

export const counted = (count: number): string => count.toLocaleString('en');

/** Shows how far long work has come: in place on a terminal, and as a line now and then in a log. */
export async function withProgress<Result>(
  work: (show: (text: string) => void) => Promise<Result>,
): Promise<Result> {
  const {stderr} = process;
  const wipe = () => stderr.isTTY && stderr.cursorTo(0) && stderr.clearLine(1);
  let shownAtMs = -Infinity;
  return work(text => {
    if (performance.now() - shownAtMs > (stderr.isTTY ? 100 : 2_000)) {
      shownAtMs = performance.now();
      wipe();
      stderr.write(stderr.isTTY ? text : `${text}\n`);
    }
  }).finally(wipe);
}

/** Asked twice and unseen on a terminal; otherwise the first line of the input. */
export async function readNewPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  // With no output, readline echoes nothing.
  const reader = createInterface({input: process.stdin, terminal});
  const lines = reader[Symbol.asyncIterator]();
  async function ask(question: string): Promise<string> {
    process.stderr.write(terminal ? question : '');
    const {value, done} = await lines.next();
    process.stderr.write(terminal ? '\n' : '');
    if (done) {
      throw new Failure('No password was given, so nothing was changed.');
    }
    return value;
  }
  try {
    const password = await ask('New password: ');
    if (terminal && password !== (await ask('The same again: '))) {
      throw new Failure('The two passwords differ, so nothing was changed.');
    }
    return password;
  } finally {
    reader.close();
  }
}
