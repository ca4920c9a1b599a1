// Each package is checked alone, so that none leans on another's globals.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const tsc = require.resolve('typescript/bin/tsc');

for (const folder of [...require('../package.json').workspaces, 'scripts']) {
  for (const name of readdirSync(folder)) {
    if (/^tsconfig.*\.json$/.test(name)) {
      console.log(`tsc -p ${folder}/${name}`);
      const {status} = spawnSync(
        process.execPath,
        [tsc, '-p', `${folder}/${name}`],
        {stdio: 'inherit'},
      );
      process.exitCode ||= status ?? 1;
    }
  }
}
