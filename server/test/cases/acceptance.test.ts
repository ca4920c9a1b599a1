import {randomUUID} from 'node:crypto';
import {ok} from '../support';
import {at, stallCases} from './stall';

const check = stallCases();

check(
  'a new user has no stall, and owns the one they create',
  async (_, server) => {
    const user = await server.signIn();
    expect((await ok(user.get('/stalls'))).items).toEqual([]);
    const stall = {name: 'North Stall', city: 'Jinan', timeZone: 'UTC'};
    await ok(user.post('/stalls', {id: randomUUID(), ...stall}));
    expect((await ok(user.get('/stalls'))).items).toMatchObject([
      {...stall, roles: ['owner']},
    ]);
  },
);

check('cabbage is bought from A and sold to B on credit', async s => {
  s.buy(100, 1_20);
  await s.shows({stock: '100', a: 120_00});
  const ticket = s.sell(30, 2_00);
  await s.shows({[ticket]: {status: 'unpaid', totalCents: 60_00}});
  await s.shows({b: 60_00, stock: '70'});
  await s.shows({salesCents: 60_00, costCents: 36_00, profitCents: 24_00});
});

check('money on total debt pays the older ticket first', async s => {
  const [older, newer] = [s.sell(1, 60_00), s.sell(1, 40_00)];
  const receipt = s.onDebt(80_00);
  await s.shows({
    [older]: {status: 'paid'},
    [newer]: {status: 'partial', paidCents: 20_00},
    [receipt]: {
      kind: 'receipt',
      allocations: [
        {ticketId: older, cents: 60_00},
        {ticketId: newer, cents: 20_00},
      ],
    },
    b: 20_00,
  });
});

check(
  'a transfer moves money to another account, never to its own',
  async s => {
    s.opening(500_00);
    s.toBank(300_00);
    s.answers('invalid', s.toBank(1_00, {toAccountId: s.cash}));
    await s.shows({cash: 200_00, bank: 300_00});
  },
);

check(
  'voiding a paid ticket restores stock and pays the receipt back',
  async s => {
    s.buy(100, 1_20);
    const ticket = s.sellForCash(60_00);
    s.void(ticket, {reason: 'Rotten'});
    await s.shows({[ticket]: {status: 'void', voidReason: 'Rotten'}});
    await s.shows({stock: '100', cash: 0, b: 0, profitCents: 0});
  },
);

check('a settlement keeps the difference that was counted', async s => {
  s.opening(1000_00);
  const settlement = s.cashier.settle(1000_00, 990_00);
  await s.shows({[settlement]: {differenceCents: -10_00}});
  await s.shows({cash: 990_00, cashShortCents: 10_00});
});

check('paying what is due settles a truckload', async s => {
  s.consign(50);
  s.sellConsigned(50, 10_00);
  s.pay('truckload', 50_00, {truckloadId: s.t});
  await s.shows({truckload: {dueCents: 450_00, status: 'open'}, c: 450_00});
  s.payConsignor(450_00);
  await s.shows({truckload: {status: 'settled'}, c: 0});
});

check('a clerk can read neither the cash book nor the reports', async s => {
  for (const path of [
    '/cash-entries',
    '/settlements/preview',
    '/reports/daily-sales',
    '/reports/profit-and-loss',
  ]) {
    expect((await s.call('GET', path, undefined, 'clerk')).status).toBe(403);
  }
});

check('a ticket written offline gets its number when it arrives', async s => {
  s.sell(1, 2_00);
  const offline = s.clerk.sell(1, 2_00, at('05:00'));
  await s.shows({[offline]: {number: 2, ...at('05:00')}});
});

check('a stocktake logs its difference as an adjustment', async s => {
  s.buy(70, 1_20);
  const refId = s.stocktake(68);
  expect(await s.list(`/stock-moves?productId=${s.cabbage}`)).toMatchObject([
    {reason: 'stocktake', qty: '-2', refId},
    {reason: 'purchase', qty: '70'},
  ]);
  await s.shows({stock: '68', stockLossCents: 2_40});
});
