import {randomUUID} from 'node:crypto';
import {at, jan, moment, stallCases} from './stall';

const check = stallCases();

const everyKind = {
  purchase: s => s.buy(7, 3_33),
  consignment: s => s.consign(7),
  'ticket on credit': s => s.sellConsigned(3, 3_33),
  'ticket paid now': s => s.sellForCash(3_33),
  'receipt on total debt': s => s.onDebt(3_33),
  'other receipt': s => s.take('other_in', 3_33),
  'daily expense': s => s.pay('daily', 3_33),
  'truckload expense': s => s.pay('truckload', 3_33, {truckloadId: s.t}),
  'purchase payment': s => s.pay('purchase', 3_33, {contactId: s.a}),
  'consignor payment': s => s.payConsignor(3_33),
  refund: s => s.pay('other_out', 3_33, {contactId: s.b}),
  transfer: s => s.toBank(3_33),
  stocktake: s => s.stocktake(3),
  'write-off': s => s.writeOff(3_33),
  "supplier's write-off": s => s.writeOff(3_33, {contactId: s.a}),
  "truckload's write-off": s => s.writeOff(3_33, {truckloadId: s.t}),
  "account's opening": s => s.opening(3_33),
  "customer's opening credit": s => s.opening(-3_33, {contactId: s.b}),
  "consignor's opening": s => s.opening(3_33, {contactId: s.c}),
  'opening stock': s => s.opening(3_33, {productId: s.cabbage, qty: '2'}),
  settlement: s => s.settle(10_00, 3_33),
};

for (const [kind, write] of Object.entries(everyKind)) {
  check(
    `a voided ${kind} leaves the books as they were, and is voided once`,
    async s => {
      await s.change('', {commissionBps: 500});
      s.buy(10, 1_00);
      s.consign(10);
      s.sellForCash(10_00);
      const owing = s.sellConsigned(1, 20_00);
      const id = write(s);
      s.void(id);
      s.answers('already_void', s.void(id));
      await s.shows({[id]: {voidReason: 'Wrong'}, [owing]: {paidCents: 0}});
      await s.shows({a: 10_00, b: 20_00, c: 19_00, cash: 10_00, bank: 0});
      await s.shows({
        stock: '9',
        worth: 9_00,
        consigned: {qty: '9'},
        profitCents: 10_00,
      });
    },
  );
}

check('a void is dated now, so a closed day stays as printed', async s => {
  const ticket = s.sellForCash(5_00, at('05:00', 6));
  s.settle(5_00, 5_00, {day: jan(6)});
  s.void(ticket);
  await s.shows({dailySales: 5_00, cashShortCents: 0}, jan(6));
  await s.shows({dailySales: -5_00, cash: 0}, jan(7));
  await s.shows({
    [ticket]: {voided: {day: jan(7), createdBy: await s.userId('owner')}},
  });
});

check("a void is never dated before its record's moment or day", async s => {
  const ticket = s.sell(1, 5_00, at('05:00'));
  s.void(ticket, at('05:00', 3));
  s.settle(0, 0);
  const tomorrows = s.sell(1, 5_00, {nextDay: true});
  s.void(tomorrows);
  await s.shows({
    [ticket]: {voided: {day: jan(7), ...at('05:00')}},
    [tomorrows]: {voided: {day: jan(8)}},
  });
});

check("a count's void takes the count's moment and day", async s => {
  const stocktake = s.stocktake(5, at('09:00', 6));
  s.void(stocktake, at('11:00'));
  await s.shows({
    [stocktake]: {voided: {day: jan(6), occurredAt: moment('09:00', 6)}},
  });
});

check('a void needs a reason, and a record of its own kind', async s => {
  const ticket = s.sell(1, 5_00);
  s.answers('invalid', s.void(ticket, {reason: ' '}));
  s.answers('not_found', s.write(`/purchases/${ticket}/void`, {reason: 'No'}));
  s.answers(
    'not_found',
    s.write(`/tickets/${randomUUID()}/void`, {reason: 'No'}),
  );
  await s.shows({b: 5_00});
});

check(
  'clerks void their own tickets, until someone else receives against them',
  async s => {
    const [paidNow, received, onDebt] = [
      s.clerk.sellForCash(1_00),
      s.clerk.sell(1, 2_00),
      s.clerk.sell(1, 4_00),
    ];
    s.cashier.against([received], 2_00);
    s.cashier.onDebt(4_00);
    s.answers('forbidden', s.cashier.void(paidNow));
    s.answers('forbidden', s.otherClerk.void(paidNow));
    s.answers('forbidden', s.clerk.void(received));
    s.clerk.void(paidNow);
    s.clerk.void(onDebt);
    await s.shows({cash: 6_00, b: -4_00});
  },
);

check(
  'cashiers void their own entries, but not under a round-off that stands',
  async s => {
    s.sell(1, 60_40);
    const receipt = s.cashier.onDebt(60_00);
    const roundOff = s.cashier.writeOff(40);
    s.answers('forbidden', s.otherCashier.void(roundOff));
    s.answers('forbidden', s.cashier.void(receipt));
    s.cashier.void(roundOff);
    s.answers('forbidden', s.otherCashier.void(receipt));
    s.cashier.void(receipt);
    await s.shows({b: 60_40, cash: 0});
  },
);

check(
  "a round-off also holds a walk-in's receipt and a payment in place",
  async s => {
    const ticketIds = [s.sell(1, 60_40, {customerId: null})];
    s.buy(1, 10_30);
    const receipt = s.cashier.against(ticketIds, 60_00);
    const payment = s.cashier.pay('purchase', 10_00, {contactId: s.a});
    const expense = s.cashier.pay('daily', 1_00);
    s.cashier.writeOff(40, {ticketIds});
    s.cashier.writeOff(30, {contactId: s.a});
    s.answers('forbidden', s.cashier.void(receipt));
    s.answers('forbidden', s.cashier.void(payment));
    s.cashier.void(expense);
    await s.shows({cash: 50_00});
  },
);

check(
  'staff void only their own records, and only those of an open day',
  async s => {
    const owners = s.buy(1, 1_00);
    const yesterdays = s.keeper.buy(2, 1_00, at('05:00', 6));
    s.keeper.void(s.keeper.buy(4, 1_00));
    s.answers('forbidden', s.keeper.void(owners));
    s.settle(0, 0, {day: jan(6)});
    s.answers('day_closed', s.keeper.void(yesterdays));
    await s.shows({stock: '3'});
    s.void(yesterdays);
    await s.shows({stock: '1'});
  },
);

check("a cashier can't reopen the day that they closed", async s => {
  const settlement = s.cashier.settle(0, 0);
  s.answers('forbidden', s.cashier.void(settlement));
  await s.shows({[settlement]: {voided: null}});
});

check(
  'money entered for the next day is not paid back on an earlier one',
  async s => {
    const ticket = s.sell(1, 60_00, at('05:00'));
    s.settle(0, 0, at('10:00'));
    s.cashier.against([ticket], 60_00, {nextDay: true});
    s.void(ticket);
    expect(await s.list(`/fund-accounts/${s.cash}/statement`)).toMatchObject([
      {day: jan(8), balanceCents: 0},
      {day: jan(8), balanceCents: 60_00},
    ]);
  },
);
