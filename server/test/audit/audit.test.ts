import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {verify} from '../../src/verify/verify';
import {testServer} from '../support';
import {hasHledger, journal} from './journal';
import * as review from './review';
import {play, yetToHappen} from './stall/play';

const records = Number(process.env.AUDIT_RECORDS ?? 1_500);
const seed = Number(process.env.AUDIT_SEED ?? 1);

// hledger holds a whole journal in memory, at some kilobytes a record.
const withHledger =
  (hasHledger || process.env.CI) && records <= 200_000 ? test : test.skip;

jest.setTimeout(300_000 + 10 * records);

const server = testServer();
let world;

beforeAll(async () => {
  world = await play(server, {records, seed});
});

async function findingsOf(check) {
  const {auditor} = world;
  const before = auditor.figuresChecked;
  await check(world);
  expect(auditor.figuresChecked).toBeGreaterThan(before);
  return auditor.findings.splice(0);
}

describe(`after ${records} records from seed ${seed}`, () => {
  test('each reply had the right day, number, total and expected count', () => {
    expect(world.auditor.findings.splice(0)).toEqual([]);
  });

  test('every kind of record, void and mishap has happened, and all is sent', () => {
    expect(yetToHappen(world)).toEqual([]);
    expect(world.auditor.corrections).toBeGreaterThan(0);
    expect([world.unsent.length, world.mistakes.length]).toEqual([0, 0]);
  });

  test.each([
    ['every contact, account and truckload has its balance', review.balances],
    [
      'every ticket has its own number, and is paid as it should be',
      review.tickets,
    ],
    ['every receipt and write-off pays the right tickets', review.allocations],
    ['every lot holds the goods on the floor, at the right cost', review.stock],
    ['the stocktakes have lost just what rotted', review.spoilage],
    ["every day's sales and profit are right", review.reports],
    ['statements add up for any range and page size', review.statements],
  ])('%s', async (_, check) => {
    expect(await findingsOf(check)).toEqual([]);
  });

  test('the honest stall has the cash in its drawers, and none short on any day', async () => {
    const {items} = await world.read('/fund-accounts');
    const {days} = await world.read('/reports/profit-and-loss?from=2000-01-01');
    expect(items.map(({balanceCents}) => balanceCents)).toEqual(
      items.map(({id}) => world.cash.at(id)),
    );
    expect(new Set(days.map(day => day.cashShortCents))).toEqual(new Set([0]));
  });

  withHledger('hledger finds the same balances and profit', async () => {
    expect(await findingsOf(journal)).toEqual([]);
  });

  test('verify passes, and then names a balance that was tampered with', async () => {
    expect(await verify(server.db)).toEqual([]);
    await server.db.query(
      'UPDATE contacts SET balance_cents = balance_cents + 1 WHERE id = $1',
      [world.ids.customer[1]],
    );
    expect(await verify(server.db)).toContainEqual(
      expect.stringContaining('Li; the elder'),
    );
  });
});

test('the auditor imports nothing from outside its folder', () => {
  const folder = join(__dirname, 'auditor');
  for (const file of readdirSync(folder)) {
    expect(readFileSync(join(folder, file), 'utf8')).not.toMatch(
      /from '(?!\.\/)|require\(/,
    );
  }
});
