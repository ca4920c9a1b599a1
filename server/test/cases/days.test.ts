import {at, jan, moment, stallCases} from './stall';

const check = stallCases();

check("a ticket's day is by the stall's clock, not the device's", async s => {
  for (const occurredAt of [
    '2027-01-06T23:30:00Z',
    '2027-01-06T15:30:00-08:00',
  ]) {
    await s.shows({[s.sell(1, 1_00, {occurredAt})]: {day: jan(7)}});
  }
});

check('after the close a clerk sells for the next day', async s => {
  s.sell(1, 1_00, at('06:00'));
  s.settle(0, 0, at('10:00'));
  await s.waitUntil('15:00');
  s.answers('day_closed', s.clerk.sell(1, 2_00));
  const ticket = s.clerk.sellForCash(2_00, {nextDay: true});
  await s.shows({[ticket]: {day: jan(8), number: 1}, dailySales: 1_00}, jan(7));
});

check(
  'while the day is open, a record marked for the next stays in it',
  async s => {
    await s.shows({[s.clerk.sell(1, 2_00, {nextDay: true})]: {day: jan(7)}});
  },
);

check(
  'a record from before the count does not slip in as the next day’s',
  async s => {
    s.settle(0, 0, at('10:00'));
    s.answers(
      'day_closed',
      s.cashier.pay('daily', 5_00, {...at('08:00'), nextDay: true}),
    );
    await s.shows({expensesCents: 0});
  },
);

check('a day that starts at 20:00 runs through midnight', async s => {
  await s.change('', {dayStartsAt: '20:00'});
  await s.shows({
    [s.sell(1, 1_00, at('21:00', 6))]: {day: jan(7), number: 1},
    [s.sell(1, 1_00, at('03:00', 7))]: {day: jan(7), number: 2},
  });
});

check('a change of settings moves no record to another day', async s => {
  const ticket = s.sell(1, 1_00, at('21:00', 6));
  await s.change('', {dayStartsAt: '20:00', timeZone: 'Asia/Tokyo'});
  await s.shows({[ticket]: {day: jan(6)}, dailySales: 1_00}, jan(6));
});

check(
  'a moment in the future becomes the present, and one before 2000 is invalid',
  async s => {
    s.answers('invalid', s.sell(1, 1_00, {occurredAt: '1999-12-31T00:00:00Z'}));
    const ticket = await s.read(s.sell(1, 1_00, at('05:00', 20)));
    expect(ticket).toMatchObject({day: jan(7), occurredAt: ticket.createdAt});
  },
);

check('ticket numbers have no gap, whatever is refused or voided', async s => {
  const voided = s.sell(1, 1_00);
  s.void(voided);
  s.answers('invalid', s.sell(1, 1_00, {customerId: s.a}));
  s.answers(
    'invalid',
    s.sell(1, 1_00, {payments: [{accountId: s.a, cents: 1}]}),
  );
  await s.shows({
    [voided]: {number: 1},
    [s.sell(1, 1_00, at('05:00', 6))]: {number: 1},
    [s.sell(1, 1_00)]: {number: 2},
  });
});

check('a slip printed offline is found by its code', async s => {
  s.sell(1, 1_00);
  const {id, slipCode} = await s.read(s.sell(1, 1_00));
  expect(await s.list(`/tickets?q=${slipCode}`)).toMatchObject([{id}]);
});

check('closing a day closes all earlier days, to all but an Owner', async s => {
  s.settle(0, 0, {day: jan(6)});
  s.answers('day_closed', s.clerk.sell(1, 1_00, at('05:00', 4)));
  s.answers('day_closed', s.keeper.buy(1, 1_00, at('05:00', 6)));
  s.sell(1, 2_00, at('05:00', 4));
  s.clerk.sell(1, 4_00);
  await s.shows({b: 6_00, a: 0});
});

check('a record dated more than 7 days back needs an Owner', async s => {
  await s.waitUntil('12:00', 10);
  s.clerk.sell(1, 1_00, at('12:30', 3));
  s.answers('day_closed', s.clerk.sell(1, 2_00, at('23:30', 2)));
  s.sell(1, 4_00, at('23:30', 2));
  await s.shows({b: 5_00});
});

check(
  'closing a shift leaves the day open, but for money dated before its count',
  async s => {
    s.cashier.settle(0, 0, {closesDay: false, ...at('10:00')});
    s.clerk.sellForCash(1_00);
    s.clerk.sell(1, 2_00, at('09:00'));
    s.answers('day_closed', s.clerk.sellForCash(4_00, at('09:00')));
    s.cashier.onDebt(2_00, {toAccountId: s.bank, ...at('09:00')});
    await s.shows({cash: 1_00, bank: 2_00});
  },
);

check('an Owner reopens a day by voiding its settlement', async s => {
  s.settle(0, 0, {day: jan(6)});
  const settlement = s.cashier.settle(0, 0);
  s.answers('day_closed', s.clerk.sell(1, 1_00));
  s.void(settlement);
  s.clerk.sell(1, 2_00);
  s.answers('day_closed', s.clerk.sell(1, 4_00, at('05:00', 6)));
  await s.shows({b: 2_00});
});

check(
  'a close is refused, with the new figures, if what was expected has changed',
  async s => {
    s.clerk.sellForCash(5_00);
    const refusal = await s.reply(
      s.answers('expected_changed', s.cashier.settle(0, 5_00)),
    );
    expect(refusal.lines).toMatchObject([
      {accountId: s.cash, expectedCents: 5_00},
    ]);
    expect(await s.get('')).toMatchObject({closedThrough: null});
  },
);

check('an account may be left uncounted', async s => {
  s.onDebt(5_00, at('08:00'));
  const settlement = s.settle(5_00, null, {closesDay: false});
  s.cashier.onDebt(1_00, at('09:00'));
  await s.shows({
    [settlement]: {differenceCents: 0},
    cash: 6_00,
    cashShortCents: 0,
  });
});

check(
  'cashiers settle for themselves, an Owner for anyone, and nobody ahead',
  async s => {
    const cashierId = await s.userId('otherCashier');
    s.answers('forbidden', s.cashier.settle(0, 0, {cashierId}));
    s.answers('invalid', s.settle(0, 0, {day: jan(8)}));
    await s.shows({[s.settle(0, 0, {cashierId})]: {cashierId}});
  },
);

check(
  'a cashier who has not settled a closed day still may, with the next day’s money in',
  async s => {
    s.cashier.settle(0, 0);
    s.clerk.sellForCash(5_00, {nextDay: true});
    s.answers('day_closed', s.cashier.settle(5_00, 4_00));
    s.otherCashier.settle(5_00, 5_00);
    await s.shows({cash: 5_00, cashShortCents: 0});
  },
);

check('a range of days includes both its ends', async s => {
  [3, 4, 5, 6].forEach(date => s.sell(1, date, at('00:00', date)));
  const range = `?from=${jan(4)}&to=${jan(5)}`;
  expect(await s.list(`/tickets${range}`)).toMatchObject([
    {occurredAt: moment('00:00', 5)},
    {occurredAt: moment('00:00', 4)},
  ]);
  expect(await s.get(`/reports/daily-sales${range}`)).toMatchObject({
    totalCents: 9,
    days: [{day: jan(4)}, {day: jan(5)}],
  });
});
