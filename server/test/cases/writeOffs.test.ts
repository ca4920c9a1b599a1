import {stallCases} from './stall';

const check = stallCases();

check('an Owner writes off any part of a debt, and no more', async s => {
  const ticket = s.sell(1, 600_00);
  s.answers('more_than_owed', s.writeOff(600_01));
  s.writeOff(500_00);
  await s.shows({b: 100_00, writeOffCents: 500_00, cash: 0});
  s.writeOff(100_00);
  s.onDebt(5_00);
  s.answers('more_than_owed', s.writeOff(5_00));
  await s.shows({[ticket]: {status: 'paid'}, b: -5_00});
});

check(
  'a cashier rounds off only all that is left, within the limit',
  async s => {
    s.sell(1, 1_01);
    s.answers('forbidden', s.cashier.writeOff(1_01));
    s.answers('forbidden', s.cashier.writeOff(1));
    s.cashier.onDebt(1);
    s.answers('forbidden', s.clerk.writeOff(1_00));
    s.cashier.writeOff(1_00);
    await s.change('', {roundOffCents: 5_00});
    s.sell(1, 5_00);
    s.cashier.writeOff(5_00);
    await s.shows({b: 0, writeOffCents: 6_00});
  },
);

check(
  'voiding a rounded-off walk-in ticket pays back only what was paid',
  async s => {
    const ticket = s.sell(1, 60_40, {customerId: null});
    s.cashier.against([ticket], 60_00);
    s.cashier.writeOff(40, {ticketIds: [ticket]});
    await s.shows({[ticket]: {status: 'paid'}, writeOffCents: 40});
    s.void(ticket);
    await s.shows({cash: 0, writeOffCents: 0});
  },
);

check(
  'voiding one of two tickets undoes its share of their write-off',
  async s => {
    const [first, second] = [s.sell(1, 60_00), s.sell(1, 40_00)];
    const writeOff = s.writeOff(70_00);
    s.void(first);
    await s.shows({
      [second]: {paidCents: 10_00},
      b: 30_00,
      writeOffCents: 10_00,
    });
    s.void(writeOff);
    await s.shows({b: 40_00, writeOffCents: 0});
  },
);

check('what is left with a supplier is written off either way', async s => {
  s.buy(1, 10_00);
  s.answers('more_than_owed', s.writeOff(10_01, {contactId: s.a}));
  s.writeOff(10_00, {contactId: s.a});
  await s.shows({a: 0, profitCents: 10_00});
  s.pay('purchase', 30_00, {contactId: s.a});
  s.writeOff(30_00, {contactId: s.a});
  await s.shows({a: 0, profitCents: -20_00});
});

check('writing off what is left on a truckload settles it', async s => {
  s.consign(10);
  s.pay('truckload', 30_00, {truckloadId: s.t});
  s.writeOff(30_00, {truckloadId: s.t});
  await s.shows({truckload: {status: 'settled'}, c: 0, writeOffCents: 30_00});
});
