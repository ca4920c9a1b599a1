import {at, jan, stallCases} from './stall';

const check = stallCases();

check('goods leave at their moving average', async s => {
  s.buy(2, 2_00);
  s.buy(3, 3_00);
  s.buy(5, 5_00);
  s.sell(7, 6_00);
  await s.shows({costCents: 26_60, stock: '3', worth: 11_40});
});

check(
  'a sale beyond stock is costed at the last price, until goods cover it',
  async s => {
    s.buy(10, 1_20, at('05:00', 6));
    s.sell(15, 2_00, at('06:00', 6));
    await s.shows({costCents: 18_00, stock: '-5'});
    s.buy(20, 1_50);
    await s.shows({costCents: 19_50, stock: '15', worth: 22_50});
    await s.shows({costCents: 1_50}, jan(7));
  },
);

check('goods that cover part of a shortfall reprice that part', async s => {
  s.buy(10, 1_20);
  s.sell(15, 2_00);
  s.buy(2, 1_50);
  await s.shows({costCents: 18_60, stock: '-3', worth: -3_60});
});

check('what was never bought is sold at no cost', async s => {
  s.sell(5, 2_00);
  await s.shows({costCents: 0, stock: '-5', worth: 0});
});

check("a dear purchase on Tuesday doesn't move Monday's profit", async s => {
  s.buy(100, 1_20, at('05:00', 4));
  s.sell(30, 2_00, at('06:00', 4));
  s.buy(100, 9_00, at('05:00', 5));
  await s.shows({profitCents: 24_00}, jan(4));
});

check('a purchase that arrives late is averaged in from then on', async s => {
  s.buy(10, 1_00, at('05:00'));
  s.sell(5, 2_00, at('07:00'));
  s.buy(5, 3_00, at('06:00'));
  await s.shows({costCents: 5_00, worth: 20_00});
});

check('voiding a paid purchase leaves the payment as an advance', async s => {
  const purchase = s.buy(100, 1_20);
  const payment = s.pay('purchase', 120_00, {contactId: s.a});
  s.void(purchase);
  await s.shows({
    stock: '0',
    a: -120_00,
    cash: -120_00,
    [payment]: {voidReason: null},
  });
});

check('a void brings goods back at the cost at which they left', async s => {
  s.buy(10, 1_00);
  const ticket = s.sell(10, 2_00);
  s.buy(10, 3_00);
  s.void(ticket);
  await s.shows({stock: '20', worth: 40_00, costCents: 0});
});

check('a lot with no quantity keeps no value', async s => {
  const cheap = s.buy(10, 1_00);
  s.buy(10, 3_00);
  s.sell(10, 4_00);
  s.void(cheap);
  await s.shows({stock: '0', worth: 0, costCents: 30_00});
});

check('goods on hand are never worth less than nothing', async s => {
  s.buy(10, 1_00);
  const dear = s.buy(10, 9_00);
  s.sell(8, 4_00);
  s.void(dear);
  await s.shows({stock: '2', worth: 0, costCents: 10_00});
});

check('the price of a voided purchase is not the last price', async s => {
  s.buy(10, 1_20);
  s.void(s.buy(10, 120_00));
  s.sell(15, 2_00);
  await s.shows({costCents: 18_00});
});

check(
  "an own truckload's goods join the own lot, and its expenses are the stall's",
  async s => {
    s.buy(100, 1_20, {truckload: {id: s.t, label: 'Own'}});
    s.pay('truckload', 30_00, {truckloadId: s.t});
    await s.shows({stock: '100', consigned: undefined, a: 120_00});
    await s.shows({
      truckload: {expensesCents: 30_00, dueCents: 0},
      expensesCents: 30_00,
    });
  },
);

check('profit is sales less cost, with every other gain and loss', async s => {
  await s.change('', {commissionBps: 1000});
  s.buy(100, 1_00);
  s.sell(50, 20_00);
  s.consign(10);
  s.sellConsigned(10, 30_00);
  s.take('other_in', 40_00);
  s.pay('daily', 8_00);
  s.pay('other_out', 4_00);
  s.stocktake(48);
  s.writeOff(50);
  s.settle(28_00, 27_00);
  await s.shows({
    salesCents: 1000_00,
    costCents: 50_00,
    commissionCents: 30_00,
    otherIncomeCents: 40_00,
    expensesCents: 12_00,
    stockLossCents: 2_00,
    cashShortCents: 1_00,
    writeOffCents: 50,
    profitCents: 1004_50,
    dailySales: 1300_00,
  });
});

check("a product's unit is fixed once it has moved", async s => {
  const path = `/products/${s.cabbage}`;
  await s.change(path, {unit: 'kg'});
  s.void(s.buy(1, 1_00));
  expect((await s.call('PATCH', path, {unit: 'box'})).status).toBe(400);
  await s.change(path, {unit: 'kg', name: 'Napa cabbage'});
});
