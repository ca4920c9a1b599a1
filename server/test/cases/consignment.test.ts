import {randomUUID} from 'node:crypto';
import {stallCases} from './stall';

const check = stallCases();

async function arriveAtFivePercent(s) {
  await s.change('', {commissionBps: 500});
  s.consign(1000);
}

check('expenses come off what the consignor is due', async s => {
  s.consign(512);
  s.sellConsigned(512, 1_00);
  s.pay('truckload', 509_51, {truckloadId: s.t});
  await s.shows({truckload: {dueCents: 2_49}, c: 2_49, expensesCents: 0});
  s.pay('truckload', 10_00, {truckloadId: s.t});
  await s.shows({truckload: {dueCents: -7_51}, c: -7_51});
});

check(
  'only the commission is profit, and a void opens a settled truckload',
  async s => {
    await arriveAtFivePercent(s);
    s.sellConsigned(400, 1_00);
    const small = s.sellConsigned(100, 1_00);
    s.pay('truckload', 50_00, {truckloadId: s.t});
    await s.shows({
      truckload: {commissionCents: 25_00, dueCents: 425_00},
      profitCents: 25_00,
    });
    s.payConsignor(425_00);
    await s.shows({truckload: {status: 'settled'}});
    s.void(small);
    await s.shows({truckload: {status: 'open'}, c: -95_00, profitCents: 20_00});
  },
);

check('commission is rounded once for the whole truckload', async s => {
  await arriveAtFivePercent(s);
  const tickets = [1, 2, 3].map(() => s.sellConsigned(1, 10));
  await s.shows({truckload: {commissionCents: 2}, commissionCents: 2});
  s.void(tickets[1]);
  await s.shows({truckload: {commissionCents: 1}, commissionCents: 1});
});

check(
  'a truckload keeps its rate until an Owner changes its commission',
  async s => {
    await arriveAtFivePercent(s);
    await s.change('', {commissionBps: 800});
    s.consign(10);
    s.sellConsigned(100, 1_00);
    await s.shows({truckload: {commissionCents: 5_00}});
    const change = s.write('/commission-changes', {
      truckloadId: s.t,
      commissionBps: 800,
    });
    s.answers('not_found', s.void(change));
    await s.shows({commissionCents: 8_00, c: 92_00});
  },
);

check('a discount is shared between own and consigned goods', async s => {
  s.consign(10);
  s.ticket(
    [
      s.line(1, {unitPriceCents: 300_00}),
      s.line(1, {unitPriceCents: 200_00, truckloadId: s.t}),
    ],
    {discountCents: 10_00},
  );
  await s.shows({
    salesCents: 294_00,
    truckload: {salesCents: 196_00},
    dailySales: 490_00,
  });
  expect(await s.get('/reports/daily-sales')).toMatchObject({
    ownCents: 294_00,
    consignedCents: 196_00,
  });
});

check('money paid before any sale is an advance', async s => {
  s.consign(10);
  await s.shows({truckload: {status: 'open'}});
  s.payConsignor(200_00);
  await s.shows({truckload: {status: 'open'}, c: -200_00});
});

check(
  'money that a consignor or a supplier pays back is not income',
  async s => {
    s.consign(10);
    s.payConsignor(200_00);
    s.take('other_in', 150_00, {contactId: s.c, truckloadId: s.t});
    s.pay('purchase', 80_00, {contactId: s.a});
    s.take('other_in', 50_00, {contactId: s.a});
    await s.shows({
      c: -50_00,
      truckload: {paidCents: 50_00},
      a: -30_00,
      profitCents: 0,
    });
  },
);

check('a later sale or expense opens a settled truckload', async s => {
  s.consign(10);
  s.sellConsigned(1, 10_00);
  s.payConsignor(10_00);
  s.sellConsigned(1, 5_00);
  await s.shows({truckload: {status: 'open'}});
  s.payConsignor(5_00);
  s.pay('truckload', 1_00, {truckloadId: s.t});
  await s.shows({truckload: {status: 'open'}, c: -1_00});
});

check("a consignor's balance is the sum over their truckloads", async s => {
  const second = randomUUID();
  s.consign(10);
  s.consign(10, {truckload: {id: second, label: 'U'}});
  s.sellConsigned(10, 7_00);
  s.payConsignor(70_00, {truckloadId: second});
  await s.shows({c: 0, truckload: {status: 'open', leftCents: 70_00}});
});

check('a cost typed on a consignment is only a guide', async s => {
  s.consign(10, {lines: [s.line(10, {unitCostCents: 5_00})]});
  s.sellConsigned(4, 6_00);
  await s.shows({consigned: {qty: '6', valueCents: 0}, costCents: 0, c: 24_00});
});

check(
  "a consignment needs a truckload, and that is one consignor's",
  async s => {
    s.answers('invalid', s.consign(10, {truckload: undefined}));
    s.answers('invalid', s.consign(10, {contactId: s.a}));
    s.consign(10);
    const contactId = s.contact('consignor', 'E');
    s.answers('invalid', s.consign(10, {contactId}));
    s.answers('invalid', s.payConsignor(1_00, {contactId}));
    await s.shows({consigned: {qty: '10'}, cash: 0});
  },
);
