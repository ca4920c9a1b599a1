import {randomUUID as id} from 'node:crypto';
import {newerFirst} from '@steelyard/ledger';
import {foreseen} from './support/foreseen';
import {testMarket} from './support/market';
import {seededDice, someTrade} from './support/trade';

const market = testMarket();
const seeds = Array.from(
  {length: Number(process.env.SEEDS ?? 4)},
  (_, index) => index + 1,
);

test.each(seeds)(
  'what a phone shows offline is what the server makes of it (seed %i)',
  async seed => {
    const dice = seededDice(seed);
    const stall = await market.newStall();
    await stall.patch('', {commissionBps: 500});
    const phone = await stall.phoneOf(['owner']);
    let compared = 0;

    for (let round = 0; round < 25; round++) {
      phone.goOffline();
      for (let count = 1 + dice.below(4); count > 0; count--) {
        market.server.clock.advance(60_000);
        phone.device.skewMs += 60_000;
        await phone.do.saveTogether(someTrade(phone, dice));
      }
      const offline = foreseen(phone.rows);
      expect(phone.tickets).toEqual(
        [...phone.rows.records.values()]
          .filter(row => row.recordKind === 'ticket')
          .sort(newerFirst),
      );
      phone.goOnline();
      await phone.do.sendNow();

      if (phone.queue.length === 0) {
        expect(offline).toEqual(foreseen(phone.rows));
        compared += 1;
      }
      while (phone.queue.length > 0) {
        await phone.do.discard(phone.queue[0].id);
      }
    }
    expect(compared).toBeGreaterThan(10);
  },
);

test('a stocktake offline keeps what was sold since its moment, and its void undoes it', async () => {
  const stall = await market.newStall();
  const phone = await stall.phoneOf(['owner']);
  const stock = () => phone.rows.lots.get(`${stall.cabbageId}/own`).qty;
  const lines = [{productId: stall.cabbageId, countedQty: '98'}];
  const count = {id: id(), occurredAt: phone.engine.clock.now(), lines};
  phone.goOffline();
  phone.device.skewMs += 300_000;
  await phone.do.save('ticket', stall.ticket('10'));
  await phone.do.save('stocktake', count);
  expect(stock()).toBe('88');

  await phone.do.voidRecord(phone.rows.records.get(count.id), {
    id: id(),
    reason: 'Miscounted',
  });
  expect(stock()).toBe('90');
});

test('a Save, or a change from elsewhere, leaves every other row the same object', async () => {
  const stall = await market.newStall();
  const phone = await stall.phoneOf(['owner']);
  phone.goOffline();
  await phone.do.save('ticket', stall.ticket());
  const before = phone.rows;
  const [first] = phone.tickets;
  await phone.do.save('ticket', stall.ticket());
  expect(phone.tickets[1]).toBe(first);

  phone.goOnline();
  await phone.sent();
  expect(phone.rows.products).toBe(before.products);
  expect(phone.rows.accounts).toBe(before.accounts);
  expect(phone.rows.contacts.get(stall.supplierId)).toBe(
    before.contacts.get(stall.supplierId),
  );
});
