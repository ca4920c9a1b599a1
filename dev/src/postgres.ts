import {execFile, execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const ask = (command: string, ...args: string[]) =>
  execFileSync(command, args, {encoding: 'utf8'}).trim();

/** A throwaway server of the machine's PostgreSQL, on loopback. It goes when this process does. */
export async function startPostgres() {
  const bin = ask('pg_config', '--bindir');
  const folder = join(
    tmpdir(),
    `steelyard-pg-${randomBytes(4).toString('hex')}`,
  );
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 && {
    uid: Number(ask('id', '-u', 'postgres')),
    gid: Number(ask('id', '-g', 'postgres')),
  };
  const options = {
    ...user,
    cwd: tmpdir(),
    env: {...process.env, PGDATA: folder},
  };
  const pgCtl = join(bin, 'pg_ctl');
  const control = (...args: string[]) =>
    promisify(execFile)(
      pgCtl,
      [...args, '--log', join(folder, 'log')],
      options,
    );

  const port = await freePort();
  await control(
    'init',
    '-o',
    '--auth=trust --username=postgres --encoding=UTF8 --locale=C.UTF-8 --no-sync',
  );
  await control('start', '-o', `-h 127.0.0.1 -p ${port} -k ""`);
  process.on('exit', () => {
    execFileSync(pgCtl, ['stop', '--mode=immediate'], options);
    rmSync(folder, {recursive: true});
  });
  process
    .on('SIGINT', () => process.exit(1))
    .on('SIGTERM', () => process.exit(1));
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `immediate` is as a crash: the server recovers from its log. */
    restart: (mode: 'fast' | 'immediate') =>
      control('restart', `--mode=${mode}`),
  };
}
