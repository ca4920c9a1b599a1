import {stallCases} from './stall';

const check = stallCases();

check('0.7 kg at 0.45 is 0.32', async s => {
  await s.shows({[s.sell('0.7', 45)]: {totalCents: 32}, b: 32});
});

check('three lines of 1.15 at 1.10 are each rounded to 1.27', async s => {
  const ticket = s.ticket(
    Array(3).fill(s.line('1.15', {unitPriceCents: 1_10})),
  );
  await s.shows({
    [ticket]: {lines: Array(3).fill({lineCents: 1_27}), totalCents: 3_81},
  });
});

check('a weighed line is its gross less the tare of its packages', async s => {
  const weighing = {packages: 12, grossQty: '486.5', tareQty: '1.5'};
  const weighed = qty => [s.line(qty, {weighing, unitPriceCents: 1_38})];
  const ticket = s.ticket(weighed('468.5'));
  s.answers('invalid', s.ticket(weighed('486.5')));
  await s.shows({
    [ticket]: {lines: [{qty: '468.5', weighing}], totalCents: 646_53},
    stock: '-468.5',
  });
});

check(
  'the odd cent of a discount falls on the earliest equal line',
  async s => {
    const lines = Array(3).fill(s.line(1, {unitPriceCents: 1_00}));
    const ticket = await s.read(s.ticket(lines, {discountCents: 1_00}));
    expect(ticket.lines.map(line => line.lineCents - line.netCents)).toEqual([
      34, 33, 33,
    ]);
  },
);

check('impossible figures are refused, and nothing is posted', async s => {
  s.answers('invalid', s.sell(1, 1_00, {discountCents: 1_01}));
  s.answers(
    'invalid',
    s.sell(1, 1_00, {payments: [{accountId: s.cash, cents: 1_01}]}),
  );
  ['0', '-1', '1.0005'].forEach(qty => s.answers('invalid', s.sell(qty, 1_00)));
  [0, 10.5].forEach(cents => s.answers('invalid', s.onDebt(cents)));
  expect(await s.list('/tickets')).toEqual([]);
  expect(await s.list('/cash-entries')).toEqual([]);
  await s.shows({b: 0, cash: 0, stock: '0'});
});

check('the largest record is exact to the cent', async s => {
  s.buy('999999.999', 999_99);
  s.sell('333333.333', 3000_00);
  await s.shows({
    a: 999_989_999_00,
    b: 999_999_999_00,
    costCents: 333_329_999_67,
    worth: 666_659_999_33,
  });
});

check('goods worth more than the books can hold are refused', async s => {
  s.opening(1_000_000_00, {productId: s.cabbage, qty: '0.001'});
  s.answers('invalid', s.stocktake(1_000_000));
  s.answers('invalid', s.sell(1_000_000, 1));
  await s.shows({stock: '0.001', profitCents: 0});
});

check(
  'the odd cent of a discount falls on the line with the largest remainder',
  async s => {
    const lines = [1_00, 2_00].map(unitPriceCents =>
      s.line(1, {unitPriceCents}),
    );
    await s.shows({
      [s.ticket(lines, {discountCents: 1})]: {
        lines: [{netCents: 1_00}, {netCents: 1_99}],
      },
    });
  },
);
