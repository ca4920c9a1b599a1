// Kills the server with SIGKILL under load, and restarts PostgreSQL under it.
// Usage: npm run trial:kill -- [--rounds 50] [--only embedded|postgres]
import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {
  mustRun,
  openStall,
  serveCommand,
  serveWithOwner,
  spawnCommand,
  startPostgres,
} from '@steelyard/dev';
import * as z from 'zod';
import {startClerks} from './clerks';
import {scratchFolder} from './scratchFolder';

const {rounds, only} = z
  .object({
    rounds: z.coerce.number().int().positive().default(50),
    only: z.enum(['embedded', 'postgres']).optional(),
  })
  .parse(
    parseArgs({options: {rounds: {type: 'string'}, only: {type: 'string'}}})
      .values,
  );

async function trial(
  name: string,
  postgres?: Awaited<ReturnType<typeof startPostgres>>,
) {
  const env: Record<string, string> = postgres
    ? {DATABASE_URL: postgres.url}
    : {DATA_DIR: scratchFolder()};
  const {owner, ...first} = await serveWithOwner({env});
  env.PORT = new URL(first.url).port;
  const clerks = startClerks(owner, await openStall(owner));

  let server = first;
  let startMs = 1_000;
  for (let round = 1; round <= rounds; round++) {
    console.log(`${name}: round ${round} of ${rounds}`);
    await clerks.nextSale();
    if (postgres && round % 10 < 3) {
      await postgres.restart(round % 2 ? 'immediate' : 'fast');
      await clerks.nextSale();
    }
    await sleep(randomInt(100, 1_200));
    const {status, stderr} = await server.stop('SIGKILL');
    assert.equal(status, null, `The server ended by itself:\n${stderr}`);

    if (round % 5 === 2) {
      // Once more, late in the start, while it recovers from that.
      const {child, ended} = spawnCommand([], {env});
      await sleep((startMs * randomInt(60, 100)) / 100);
      child.kill('SIGKILL');
      await ended;
    }
    const begunAtMs = performance.now();
    server = await serveCommand({env});
    startMs = performance.now() - begunAtMs;
  }

  const findings = await clerks.audit();
  await server.stop();
  const verdict = await mustRun(['verify'], {env});
  console.log(`${name}: ${findings}. ${verdict}`);
}

async function main() {
  if (only !== 'postgres') {
    await trial('Embedded');
  }
  if (only !== 'embedded') {
    await trial('PostgreSQL', await startPostgres());
  }
}

void main();
