import {setTimeout as sleep} from 'node:timers/promises';
import {ok} from '@steelyard/dev';
import {derivedId} from '@steelyard/ledger';
import {verify} from '../../../server/src/verify/verify';
import {Auditor} from './support/Auditor';
import {happenings} from './support/happenings';
import {faults} from './support/link';
import {testMarket} from './support/market';
import {seededDice} from './support/trade';

const market = testMarket();
const {server} = market;

const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from(
  {length: Number(process.env.SEEDS ?? 20)},
  (_, index) => firstSeed + index,
);
const steps = 90;

/** What a user meets on a bad day, and answers by trying again. */
const everyday = [
  'offline',
  'storage_failed',
  'unauthenticated',
  'too_many_requests',
  'unavailable',
  'queue_waiting',
  'already_decided',
  'day_closed',
  'expected_changed',
];

async function getToWork(phone, stall) {
  if (phone.engine.mode !== 'running') {
    await phone.kill();
    await phone.start();
  } else if (phone.phase === 'signedOut') {
    // The code that the last try left unused may be asked for again after a minute.
    server.clock.advance(61_000);
    await market.signIn(phone, phone.email);
  } else if (phone.phase === 'pickStall') {
    await phone.do.refreshStalls();
    await phone.do.openStall(stall.id);
  } else {
    phone.device.hintConnection();
  }
}

/** The air clears, everyone signs in, and the Owner lets in all that waits. */
async function calmDown(phones, stall) {
  for (const phone of phones) {
    phone.device.beforeStorage = () => {};
    phone.goOnline();
    await phone.link.drained();
  }
  for (let seq = -1; seq !== phones[0].mirror?.head.seq;) {
    seq = phones[0].mirror?.head.seq ?? -1;
    for (const phone of [...phones, phones[0]]) {
      for (let tries = 0, done = false; !done; tries++) {
        try {
          await getToWork(phone, stall);
          await phone.do.sendNow();
          done = true;
        } catch (error) {
          expect([tries, error.code]).not.toEqual([10, expect.anything()]);
        }
      }
    }
    for (const approval of phones[0].waitingApprovals) {
      await phones[0].do.call('approve', {params: {id: approval.id}});
    }
  }
}

async function expectEqualToServer(phone, stall) {
  const {token} = await phone.device.vault.read();
  const truth = await ok(
    server.client(token).post(`/stalls/${stall.id}/changes`, {pendingIds: []}),
  );
  const {head, ...tables} = phone.mirror;
  expect(head).toMatchObject({
    seq: truth.seq,
    stall: truth.stall,
    fundAccounts: truth.fundAccounts,
  });
  for (const name of [
    'contacts',
    'products',
    'truckloads',
    'lots',
    'salesDays',
  ]) {
    const sorted = rows =>
      [...rows].map(row => JSON.stringify(row, Object.keys(row).sort())).sort();
    expect(sorted(tables[name].values())).toEqual(sorted(truth[name]));
  }
  expect(truth.records.map(record => tables.records.get(record.id))).toEqual(
    truth.records,
  );
}

const seen = {saved: 0, posted: 0, refused: 0, approved: 0, looks: 0};

test.each(seeds)(
  'three phones on a bad morning lose nothing and count nothing twice (seed %i)',
  async seed => {
    const dice = seededDice(seed);
    const air = seededDice(-seed);
    const stall = await market.newStall();
    const auditor = new Auditor(stall);
    await stall.patch('', {
      staffAddContacts: dice.chance(70),
      commissionBps: 500,
    });
    await auditor.reserveCustomers(steps / 2);
    const phones = [
      await stall.phoneOf(['owner']),
      await stall.phoneOf(['sales', 'stock']),
      await stall.phoneOf(['sales', 'cashier']),
    ];

    function weather(phone) {
      const [faulty, full] = [dice.pick([0, 20, 50]), dice.pick([0, 0, 15])];
      phone.goOnline();
      phone.link.fate = () => (air.chance(faulty) ? air.pick(faults) : 'pass');
      phone.link.delayMs = () => air.below(80);
      phone.device.beforeStorage = () =>
        air.chance(full)
          ? Promise.reject(new Error('Full'))
          : air.chance(full) && sleep(air.below(10));
    }
    for (const phone of phones) {
      phone.onChange = () => auditor.look(phone);
      weather(phone);
    }

    for (let step = 0; step < steps; step++) {
      const phone = dice.pick(phones);
      const atWork = phone.engine.mode === 'running' && phone.phase === 'ready';
      try {
        await (atWork
          ? dice.pick(
              happenings({server, phone, stall, dice, auditor, weather}),
            )()
          : getToWork(phone, stall));
      } catch (error) {
        if (!everyday.includes(error.code)) {
          throw error.cause ?? error;
        }
      }
      await sleep(dice.below(6));
    }
    await calmDown(phones, stall);

    const {rows} = await server.db.query(
      'SELECT id, approved_by FROM records WHERE stall_id = $1',
      [stall.id],
    );
    const postedIds = new Set(rows.map(row => row.id));
    const queued = phones.flatMap(phone => phone.queue);
    for (const savedId of auditor.savedIds) {
      const ends = [
        postedIds.has(savedId),
        queued.some(entry => entry.id === savedId),
        auditor.discardedIds.has(savedId),
      ];
      expect({savedId, ends: ends.filter(Boolean).length}).toEqual({
        savedId,
        ends: 1,
      });
    }
    // What is left is refused, or names something before it that is left too.
    for (const [index, entry] of queued.entries()) {
      const named = JSON.stringify([entry.command, entry.after]);
      const waits = queued
        .slice(0, index)
        .some(
          ({id: earlierId, command}) =>
            named.includes(earlierId) ||
            named.includes(derivedId(earlierId, 0)) ||
            command.request.payments?.some((_, n) =>
              named.includes(derivedId(earlierId, n)),
            ) ||
            named.includes(command.request.truckload?.id),
        );
      expect({named, sync: entry.sync}).toEqual({
        named,
        sync: waits && !entry.rejection ? 'pending' : 'refused',
      });
    }
    for (const phone of phones) {
      await expectEqualToServer(phone, stall);
      const {queue} = phone;
      phone.goOffline();
      await phone.restart();
      await expectEqualToServer(phone, stall);
      expect(phone.queue).toEqual(queue);
    }
    expect(auditor.faults).toEqual([]);

    seen.saved += auditor.savedIds.size;
    seen.posted += [...auditor.savedIds].filter(each =>
      postedIds.has(each),
    ).length;
    seen.refused += queued.length + auditor.discardedIds.size;
    seen.approved += rows.filter(row => row.approved_by).length;
    seen.looks += auditor.looks;
  },
);

test('those mornings met refusals and approvals, and left books that verify', async () => {
  if (process.env.SEEDS) {
    process.stdout.write(`${JSON.stringify(seen)}\n`);
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
  expect(await verify(server.db)).toEqual([]);
}, 600_000);
