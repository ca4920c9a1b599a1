import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openSession, type SignedIn} from './client';

export interface CommandOptions {
  /** Settings, such as DATA_DIR. None is taken from this process or the checkout's `.env`. */
  env: Record<string, string>;
  input?: string;
  /** An installed `steelyard`, in place of this checkout's build. */
  bin?: string;
}

export interface Outcome {
  /** Null when a signal ended it. */
  status: number | null;
  stdout: string;
  stderr: string;
}

const built = join(__dirname, '../../dist/steelyard.mjs');

export function spawnCommand(
  args: string[],
  {env, input, bin = built}: CommandOptions,
) {
  const child = spawn(process.execPath, [bin, ...args], {
    cwd: tmpdir(),
    env: {PORT: '0', ...env},
  });
  const output = {stdout: '', stderr: ''};
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  child.stdin.end(input);
  const abandon = () => child.kill('SIGKILL');
  process.on('exit', abandon);
  const ended = once(child, 'close').then(([status]): Outcome => {
    process.off('exit', abandon);
    return {status, ...output};
  });
  return {child, output, ended};
}

/** Runs `steelyard` to its end. */
export const runCommand = (args: string[], options: CommandOptions) =>
  spawnCommand(args, options).ended;

/** Runs `steelyard`, and throws unless it succeeds. */
export async function mustRun(args: string[], options: CommandOptions) {
  const {status, stdout, stderr} = await runCommand(args, options);
  if (status !== 0) {
    throw new Error(`steelyard ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

export interface ServingCommand {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

/** Starts `steelyard` as a process of its own, and resolves once it serves. */
export function serveCommand(options: CommandOptions): Promise<ServingCommand> {
  const {child, output, ended} = spawnCommand([], options);
  const stop = (signal?: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  return new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const url = /ready at (\S+)\s/.exec(output.stdout)?.[1];
      if (url) {
        resolve({url, child, stop});
      }
    });
    ended.then(
      ({stderr}) => reject(new Error(`steelyard ended: ${stderr}`)),
      reject,
    );
  });
}

const ownerLogin = {
  email: 'owner@example.com',
  password: 'cabbage before dawn',
};

/** As an owner's first start: sets a password, serves, and signs in. */
export async function serveWithOwner(
  options: CommandOptions,
): Promise<ServingCommand & {owner: SignedIn}> {
  await mustRun(['set-password', ownerLogin.email], {
    ...options,
    input: ownerLogin.password,
  });
  const server = await serveCommand(options);
  return {...server, owner: await openSession(server.url, ownerLogin)};
}
