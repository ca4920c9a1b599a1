// Runs a command with TEST_DATABASE_URL set to a PostgreSQL server of its own.
import {spawnSync} from 'node:child_process';
import {startPostgres} from '@steelyard/dev';

const [command, ...args] = process.argv.slice(2);

void startPostgres().then(({url}) => {
  const {status} = spawnSync(command!, args, {
    stdio: 'inherit',
    env: {...process.env, TEST_DATABASE_URL: url},
  });
  process.exitCode = status ?? 1;
});
