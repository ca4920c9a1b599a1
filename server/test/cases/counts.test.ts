import {at, jan, moment, stallCases} from './stall';

const check = stallCases();

const seventyInStock = s => s.buy(70, 1_20, at('04:00'));

async function cashPreview(s, date, who = 'owner') {
  const {lines} = await s.get(`/settlements/preview?day=${jan(date)}`, who);
  return lines.find(line => line.accountId === s.cash);
}

describe('cash', () => {
  check('the next day opens with what was counted', async s => {
    s.opening(75_00);
    s.pay('daily', 45_00);
    await s.shows({[s.settle(30_00, 25_00)]: {differenceCents: -5_00}});
    await s.waitUntil('03:00', 8);
    expect(await cashPreview(s, 8)).toMatchObject({
      openingCents: 25_00,
      expectedCents: 25_00,
    });
  });

  check("a clerk's takings are expected in the cashier's drawer", async s => {
    s.opening(100_00);
    s.cashier.take('other_in', 200_00);
    s.clerk.sellForCash(50_00);
    expect(await cashPreview(s, 7, 'cashier')).toMatchObject({
      openingCents: 100_00,
      receiptsCents: 200_00,
      othersCents: 50_00,
      others: [{userId: await s.userId('clerk'), cents: 50_00}],
      expectedCents: 350_00,
    });
  });

  check(
    'a forgotten expense explains a shortage, and the signed figures stay',
    async s => {
      s.opening(1000_00);
      const settlement = s.settle(1000_00, 990_00);
      s.pay('daily', 10_00, at('08:00'));
      await s.shows({cash: 990_00, expensesCents: 10_00, cashShortCents: 0});
      await s.shows({
        [settlement]: {
          lines: [{expectedCents: 1000_00}],
          differenceCents: -10_00,
        },
      });
    },
  );

  check(
    'a mistyped count is voided next morning and its day settled again',
    async s => {
      s.opening(1000_00);
      const mistyped = s.settle(1000_00, 100_00);
      await s.waitUntil('06:00', 8);
      s.void(mistyped);
      s.settle(1000_00, 1000_00, {day: jan(7)});
      await s.shows({cash: 1000_00, [mistyped]: {voided: {day: jan(7)}}});
      await s.shows({cashShortCents: 0}, jan(7));
      await s.shows({cashShortCents: 0}, jan(8));
    },
  );

  check('a receipt entered twice is voided as a slip of the pen', async s => {
    s.onDebt(100_00, at('08:00'));
    const twin = s.onDebt(100_00, at('08:01'));
    s.settle(200_00, 100_00);
    s.void(twin, at('08:01'));
    await s.shows({cash: 100_00, cashShortCents: 0});
  });

  check('money that goes back after the count leaves the drawer', async s => {
    const receipt = s.onDebt(100_00, at('08:00'));
    s.settle(100_00, 100_00, at('09:00'));
    s.void(receipt);
    await s.shows({cash: 0, cashShortCents: 0});
  });

  check('an opening entered after a count was already in it', async s => {
    s.settle(0, 500_00);
    const opening = s.opening(500_00);
    await s.shows({cash: 500_00, profitCents: 0});
    s.void(opening);
    await s.shows({cash: 500_00, cashShortCents: -500_00});
  });

  check('a transfer made offline is let in after the count', async s => {
    s.opening(500_00);
    s.settle(500_00, 200_00);
    const transfer = s.answers(
      'day_closed',
      s.cashier.toBank(300_00, at('08:00')),
    );
    await s.decide('approve', await s.ask(transfer));
    await s.shows({cash: 200_00, bank: 300_00, cashShortCents: 0});
  });

  check(
    "only the first count after a late record is corrected, on that count's day",
    async s => {
      s.opening(100_00);
      s.settle(100_00, 90_00, {day: jan(5)});
      s.settle(90_00, 87_00, {day: jan(6)});
      s.pay('daily', 10_00, at('08:00', 4));
      await s.shows(
        {cash: 87_00, expensesCents: 10_00, cashShortCents: 0},
        jan(4),
      );
      await s.shows({cashShortCents: 0}, jan(5));
      await s.shows({cashShortCents: 3_00}, jan(6));
    },
  );

  check(
    'a past day is counted as it ended, whatever has moved since',
    async s => {
      s.onDebt(100_00, at('08:00', 6));
      s.onDebt(50_00);
      const settlement = s.cashier.settle(100_00, 99_00, {day: jan(6)});
      await s.shows({
        [settlement]: {day: jan(6), countedAt: moment('23:59:59.999', 6)},
        cash: 149_00,
      });
    },
  );
});

describe('stock', () => {
  check(
    'a stocktake that arrives last is compared with its own moment',
    async s => {
      seventyInStock(s);
      s.sell(10, 2_00, at('09:05'));
      const stocktake = s.stocktake(68, at('09:00'));
      await s.shows({
        [stocktake]: {lines: [{differenceQty: '-2'}]},
        stock: '58',
      });
    },
  );

  check('a ticket that arrives after the count corrects it', async s => {
    seventyInStock(s);
    const refId = s.stocktake(60, at('09:00'));
    const causeId = s.clerk.sell(10, 2_00, at('08:00'));
    await s.shows({stock: '60', worth: 72_00, stockLossCents: 0});
    expect((await s.list('/stock-moves')).slice(0, 2)).toMatchObject([
      {refId, causeId, qty: '10', at: moment('09:00')},
      {refId, causeId: null, qty: '-10'},
    ]);
    s.void(refId);
    await s.shows({stock: '60', stockLossCents: 0});
  });

  check('voiding a mistyped stocktake leaves the recount standing', async s => {
    seventyInStock(s);
    const mistyped = s.stocktake(7);
    s.stocktake(70);
    s.void(mistyped);
    await s.shows({stock: '70', stockLossCents: 0});
  });

  check('a late stocktake corrects the one after it', async s => {
    seventyInStock(s);
    s.stocktake(65, at('10:00'));
    s.stocktake(68, at('09:00'));
    await s.shows({stock: '65', stockLossCents: 6_00});
  });

  check('late tickets sent together each correct their own count', async s => {
    seventyInStock(s);
    s.stocktake(60, at('07:00'));
    s.stocktake(55, at('09:00'));
    const causes = [
      s.sell(10, 2_00, at('06:00')),
      s.sell(5, 2_00, at('08:00')),
    ];
    const moves = await s.list('/stock-moves');
    expect(moves.filter(move => move.causeId)).toMatchObject([
      {causeId: causes[1], at: moment('09:00')},
      {causeId: causes[0], at: moment('07:00')},
    ]);
  });

  check('a void stocktake takes no correction', async s => {
    seventyInStock(s);
    s.void(s.stocktake(60, at('09:00')));
    s.sell(10, 2_00, at('08:00'));
    await s.shows({stock: '60', stockLossCents: 0});
  });

  check("a correction is at its count's unit cost, not today's", async s => {
    seventyInStock(s);
    s.stocktake(60, at('09:00'));
    s.buy(60, 3_00);
    s.sell(10, 4_00, at('08:00'));
    await s.shows({stock: '120', stockLossCents: 0, costCents: 21_00});
  });

  check('goods found in an empty lot are valued at its last price', async s => {
    seventyInStock(s);
    s.sell(70, 2_00);
    s.stocktake(5);
    await s.shows({worth: 6_00, stockLossCents: -6_00});
  });

  check('consigned goods that go missing cost the stall nothing', async s => {
    s.consign(10);
    s.write('/stocktakes', {
      lines: [{productId: s.cabbage, truckloadId: s.t, countedQty: '8'}],
    });
    await s.shows({consigned: {qty: '8'}, stockLossCents: 0, c: 0});
  });

  check(
    'records of one moment stand in posting order, but a void in its record’s place',
    async s => {
      seventyInStock(s);
      const before = s.sell(10, 2_00, at('09:00'));
      s.stocktake(70, at('09:00'));
      s.sell(5, 2_00, at('09:00'));
      s.void(before, at('09:00'));
      await s.shows({stock: '65', stockLossCents: 0});
    },
  );
});
