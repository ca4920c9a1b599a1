import {at, jan, stallCases} from './stall';

const check = stallCases();

check(
  'openings set every kind of balance, and are neither income nor expense',
  async s => {
    await s.change('', {commissionBps: 500});
    s.opening(1_00);
    s.opening(2_00, {contactId: s.a});
    s.opening(3_00, {contactId: s.b});
    s.opening(4_00, {contactId: s.c});
    s.opening(5_00, {productId: s.cabbage, qty: '2.5'});
    await s.shows({
      cash: 1_00,
      a: 2_00,
      b: 3_00,
      c: 4_00,
      stock: '2.5',
      worth: 5_00,
      profitCents: 0,
    });
    expect(await s.list('/truckloads')).toMatchObject([
      {consignorId: s.c, dueCents: 4_00},
    ]);
    expect(await s.list('/stock-moves')).toMatchObject([{reason: 'stocktake'}]);
  },
);

check('opening stock gives a last price', async s => {
  s.opening(10_00, {productId: s.cabbage, qty: '3'});
  s.sell(9, 5_00);
  await s.shows({costCents: 30_00});
});

check("a customer's opening credit pays their tickets", async s => {
  const ticket = s.sell(1, 60_00);
  s.opening(-100_00, {contactId: s.b});
  await s.shows({[ticket]: {status: 'paid'}, b: -40_00});
});

check(
  'an opening is the oldest line of a statement, or part of its opening figure',
  async s => {
    s.sell(1, 60_00, at('05:00', 3));
    const recordId = s.opening(500_00, {contactId: s.b});
    const path = `/contacts/${s.b}/statement`;
    expect(await s.get(`${path}?to=${jan(3)}`)).toMatchObject({
      openingCents: 0,
      items: [{balanceCents: 560_00}, {recordId}],
    });
    expect(await s.get(`${path}?from=1990-01-01`)).toMatchObject({
      openingCents: 500_00,
      items: [{balanceCents: 560_00}],
    });
  },
);

check(
  'each contact, account and product has one opening that stands',
  async s => {
    for (const subject of [
      {accountId: s.cash},
      {contactId: s.b},
      {contactId: s.c},
      {productId: s.cabbage, qty: '1'},
    ]) {
      const first = s.opening(1_00, subject);
      s.answers('invalid', s.opening(2_00, subject));
      s.void(first);
      s.opening(4_00, subject);
    }
    await s.shows({cash: 4_00, b: 4_00, c: 4_00, worth: 4_00});
  },
);
