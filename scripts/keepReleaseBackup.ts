// Keeps a small backup made by this release, and what its books show, for every later release to open.
import {existsSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {ok, seedSample, startStandIn} from '@steelyard/dev';
import {backUp} from '@steelyard/server';
import {version} from '../package.json';

const name = join(__dirname, '../dev/releases', version);

async function main() {
  if (existsSync(`${name}.json`)) {
    throw new Error(
      `Release ${version} already has its backup, which must stay as it is.`,
    );
  }
  const standIn = await startStandIn();
  standIn.clock.set('2027-01-07T09:00:00+08:00');
  const {stall, staff, logins} = await seedSample(standIn, {
    days: 3,
    customers: 6,
    ticketsPerDay: 6,
  });
  const range = 'from=2027-01-01&to=2027-01-07';
  const replies: Record<string, unknown> = {};
  for (const call of [
    'contacts',
    'fund-accounts',
    'stock',
    'truckloads',
    'tickets',
    'settlements',
    `reports/daily-sales?${range}`,
    `reports/profit-and-loss?${range}`,
  ]) {
    const path = `/stalls/${stall.id}/${call}`;
    replies[path] = await ok(staff.owner.get(path));
  }
  await backUp({pool: standIn.db, embedded: true}, `${name}.jsonl.gz`, {
    takenAt: standIn.clock.now(),
  });
  const login = logins.find(({role}) => role === 'owner');
  writeFileSync(`${name}.json`, `${JSON.stringify({login, replies})}\n`);
  await standIn.stop();
}

void main();
