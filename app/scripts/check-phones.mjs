// What can be checked of the phone builds without an SDK. Run `npm run bundle -w app` first.
import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {devTraces} from './phones/devTraces.mjs';
import {modulesThatThrow} from './phones/evaluate.mjs';

const app = path.resolve(import.meta.dirname, '..');
const root = path.dirname(app);
const {resolve} = createRequire(import.meta.url);
const inPackage = (name, ...parts) =>
  path.join(path.dirname(resolve(`${name}/package.json`)), ...parts);

const bundles = {
  android: 'build/android/index.android.bundle',
  ios: 'build/ios/main.jsbundle',
};
const system = {linux: 'linux64', darwin: 'osx', win32: 'win64'};
const hermesc = inPackage(
  'hermes-compiler',
  `hermesc/${system[process.platform]}-bin/hermesc`,
);
const codegen = inPackage(
  'react-native',
  'scripts/generate-codegen-artifacts.js',
);

function report(title, faults) {
  console.log(`${faults.length > 0 ? 'FAILED' : 'ok'}  ${title}`);
  for (const fault of faults) {
    console.error(`    ${fault}`);
    process.exitCode = 1;
  }
}

function faultsOf(program, ...args) {
  const run = spawnSync(program, args, {cwd: app, encoding: 'utf8'});
  return run.status === 0 ? [] : [run.error ?? run.stdout + run.stderr];
}

const scratch = mkdtempSync(path.join(tmpdir(), 'steelyard-phones-'));
process.on('exit', () => rmSync(scratch, {recursive: true}));

for (const [platform, name] of Object.entries(bundles)) {
  const bundle = path.join(app, name);
  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const out = path.join(scratch, platform);
  report(
    `${platform}: codegen`,
    faultsOf(process.execPath, codegen, '-p', app, '-t', platform, '-o', out),
  );
  report(
    `${platform}: hermesc compiles the bundle`,
    faultsOf(hermesc, '-w', '-O', '-emit-binary', '-out', `${out}.hbc`, bundle),
  );
  report(
    `${platform}: its modules load`,
    modulesThatThrow(readFileSync(bundle, 'utf8'), sources),
  );
  report(
    `${platform}: none of them is from dev/`,
    sources.filter(source => source.startsWith(path.join(root, 'dev/'))),
  );
}

report(
  'dist/ and its web build hold nothing from dev/',
  devTraces(root, ['dist']),
);
