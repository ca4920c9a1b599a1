// Installs and builds whatever is missing or out of date. It runs before anything is
// installed, so it starts from Node's built-ins alone. It speaks on stderr, since
// other programs read the stdout of `npm pack`.
import {execSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';

const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

function npm(command) {
  // The npm that runs this script hands down its own flags, such as --global.
  execSync(`npm --global=false --dry-run=false --json=false ${command}`, {
    stdio: ['ignore', process.stderr, process.stderr],
    // What is built here ships, so it never takes the stand-in printer.
    env: {...process.env, NODE_ENV: 'production', PRINTER_DRIVER: undefined},
  });
}

function refuseOldNode() {
  const needed = readJson('package.json').engines.node.replace('>=', '');
  const {node} = process.versions;
  if (node.localeCompare(needed, 'en', {numeric: true}) < 0) {
    throw new Error(
      `Steelyard needs Node ${needed} or later, and this is ${node}.`,
    );
  }
}

function isInstalled() {
  // npm writes this list last, however it was asked to install.
  const list = 'node_modules/.package-lock.json';
  const installed = fs.existsSync(list) ? readJson(list).packages : {};
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, {version, optional}]) =>
      path in installed ? installed[path].version === version : optional,
    );
}

const notSource =
  /^(\..*|node_modules|build|android|ios|vendor|test|.*\.tsbuildinfo)$/;

function hashOf(paths, hash = createHash('sha256')) {
  for (const path of paths.filter(fs.existsSync)) {
    if (fs.statSync(path).isDirectory()) {
      const names = fs.readdirSync(path).filter(name => !notSource.test(name));
      hashOf(
        names.sort().map(name => join(path, name)),
        hash,
      );
    } else {
      hash.update(`\0${path}\0`).update(fs.readFileSync(path));
    }
  }
  return hash;
}

function copyFolder(from, to) {
  fs.rmSync(to, {recursive: true, force: true});
  fs.cpSync(from, to, {recursive: true});
}

const parts = {
  server: {
    title: 'the server',
    sources: ['server', 'ledger'],
    output: 'dist/steelyard.mjs',
    async build() {
      const esbuild = await import('esbuild');
      copyFolder('server/migrations', 'dist/migrations');
      fs.readdirSync('dist')
        .filter(name => name.endsWith('.mjs'))
        .forEach(name => fs.rmSync(join('dist', name)));
      await esbuild.build({
        entryPoints: {
          steelyard: 'server/src/command/main.ts',
          serverThread: 'server/src/command/serverThread.ts',
          engineThread: 'server/src/db/embedded/engineThread.ts',
        },
        outdir: 'dist',
        outExtension: {'.js': '.mjs'},
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20.19',
        external: Object.keys(readJson('package.json').dependencies),
        define: {BUNDLE_DIR: 'import.meta.dirname'},
      });
    },
  },
  web: {
    title: 'the computer version',
    sources: ['app', 'ledger', 'printer'],
    output: 'dist/web/index.html',
    build() {
      npm('run build:web --workspace app --silent -- --logLevel error');
      copyFolder('app/build/web', 'dist/web');
    },
  },
};

async function setUp(names) {
  refuseOldNode();
  if (!isInstalled()) {
    console.error('Installing packages. The first time takes a few minutes…');
    npm(
      'ci --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error',
    );
  }
  for (const name of names) {
    const part = parts[name];
    const stamp = `node_modules/.cache/steelyard/${name}`;
    const shared = ['package.json', 'package-lock.json', 'scripts/setup.mjs'];
    const hash = hashOf([...shared, ...part.sources]).digest('hex');
    const isBuilt =
      [part.output, stamp].every(fs.existsSync) &&
      fs.readFileSync(stamp, 'utf8') === hash;
    if (!isBuilt) {
      console.error(`Building ${part.title}…`);
      fs.rmSync(stamp, {force: true});
      await part.build();
      fs.mkdirSync(dirname(stamp), {recursive: true});
      fs.writeFileSync(stamp, hash);
    }
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const asked = process.argv.slice(2);
setUp(asked.length ? asked : Object.keys(parts)).catch(error => {
  console.error(`Set-up stopped: ${error.message}`);
  process.exitCode = 1;
});
