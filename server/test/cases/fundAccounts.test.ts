import {at, stallCases} from './stall';

const check = stallCases();

check('a transfer may empty its account, but not overdraw it', async s => {
  s.opening(5_00);
  s.answers('insufficient_funds', s.toBank(5_01));
  s.toBank(5_00);
  await s.shows({cash: 0, bank: 5_00});
});

check(
  'a count before a transfer, or a void one after it, excuses nothing',
  async s => {
    s.settle(0, 0, at('07:00'));
    s.void(s.settle(0, 0, at('10:00')));
    s.answers('insufficient_funds', s.toBank(1, at('08:00')));
    await s.shows({bank: 0});
  },
);

check("an owner's own account may go below zero", async s => {
  s.purse = s.account('owner', 'Purse');
  s.toBank(5_00, {fromAccountId: s.purse});
  await s.shows({purse: -5_00, bank: 5_00});
});

check('a payment or a void is recorded though it overdraws', async s => {
  const receipt = s.onDebt(5_00);
  s.pay('daily', 7_00);
  s.void(receipt);
  await s.shows({cash: -7_00});
});

check(
  'an account is made inactive only at zero, and still takes a late record',
  async s => {
    const path = `/fund-accounts/${s.cash}`;
    s.onDebt(1);
    expect((await s.call('PATCH', path, {active: false})).status).toBe(400);
    s.toBank(1);
    await s.change(path, {active: false});
    s.clerk.sellForCash(5_00, at('05:00'));
    expect(await s.list('/fund-accounts')).toMatchObject([
      {active: false, balanceCents: 5_00},
      {},
    ]);
    expect(await s.get('/reports/fund-balances')).toMatchObject({
      closingCents: 5_01,
    });
  },
);
