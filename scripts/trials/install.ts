// Installs Steelyard outside the checkout, from the packed file and from git's HEAD, and sells with each.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {mustRun, ok, openStall, serveWithOwner} from '@steelyard/dev';
import type {Ticket} from '@steelyard/ledger';
import {scratchFolder} from './scratchFolder';

const checkout = join(__dirname, '../..');
const scratch = scratchFolder();

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
  }).trim();

function checkContents(folder: string) {
  const names = readdirSync(folder).filter(
    name => !/^(README|LICEN[SC]E)/.test(name),
  );
  assert.deepEqual(names.sort(), ['dist', 'node_modules', 'package.json']);
  const packages = readdirSync(join(folder, 'node_modules'));
  assert.deepEqual(
    packages.filter(name => /react|smtp-server|@steelyard/.test(name)),
    [],
  );
  // esbuild heads each module of the bundle with its path.
  const bundle = readdirSync(join(folder, 'dist'))
    .filter(name => name.endsWith('.mjs'))
    .map(name => readFileSync(join(folder, 'dist', name), 'utf8'))
    .join('\n');
  assert.deepEqual(
    new Set(bundle.match(/(?<=^\/\/ )\w+(?=\/)/gm)),
    new Set(['ledger', 'server']),
  );
}

async function checkApp(url: string) {
  const page = await (await fetch(`${url}/a/link/to/a/screen`)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The page names no script.');
  const {headers} = await fetch(new URL(script, url), {method: 'HEAD'});
  assert.match(headers.get('content-type')!, /javascript/);
}

async function trial(name: string, ...source: string[]) {
  console.log(`Installing from ${name}…`);
  const prefix = join(scratch, name.replaceAll(' ', '-'));
  npm(scratch, 'install', '--global', `--prefix=${prefix}`, ...source);
  checkContents(join(prefix, 'lib/node_modules/steelyard'));

  const options = {
    bin: join(prefix, 'bin/steelyard'),
    env: {DATA_DIR: join(prefix, 'books')},
  };
  const {url, owner, stop} = await serveWithOwner(options);
  await checkApp(url);
  const stall = await openStall(owner);
  const ticket = await ok(
    owner.post<Ticket>(`${stall.path}/tickets`, stall.ticket()),
  );
  assert.deepEqual([ticket.number, ticket.totalCents], [1, 6000]);
  assert.equal((await stop()).status, 0);
  console.log(
    `It serves the app and sells. ${await mustRun(['verify'], options)}`,
  );
}

async function main() {
  const packed = npm(checkout, 'pack', `--pack-destination=${scratch}`)
    .split('\n')
    .at(-1)!;
  await trial('the packed file', join(scratch, packed));
  await trial('git', '--install-links', `git+${pathToFileURL(checkout)}`);
}

void main();
