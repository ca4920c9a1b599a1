import {randomUUID} from 'node:crypto';
import {at, jan, read, readCases, refusal} from './support';

const stallCase = readCases();

const preview = (s, query = '', who = 'cashier') =>
  read(s, 'previewSettlement', `/settlements/preview${query}`, who);

stallCase(
  'the drawer is explained as the cashier’s own figures, then the others by name',
  async s => {
    s.opening(10000);
    s.onDebt(500, at('08:00', 6));
    s.cashier.onDebt(20000);
    s.cashier.pay('daily', 1500);
    s.cashier.toBank(4000);
    s.clerk.sellForCash(5000);
    const {user: clerk} = await s.person('clerk');
    expect((await preview(s)).lines).toMatchObject([
      {
        accountId: s.cash,
        openingCents: 10500,
        receiptsCents: 20000,
        paymentsCents: 1500,
        transfersCents: -4000,
        othersCents: 5000,
        others: [{userId: clerk.id, name: clerk.displayName, cents: 5000}],
        expectedCents: 30000,
      },
      {name: 'Bank', transfersCents: 4000, others: [], expectedCents: 4000},
    ]);
    expect((await preview(s, `?day=${jan(6)}`)).lines[0]).toMatchObject({
      openingCents: 10000,
      othersCents: 500,
      expectedCents: 10500,
    });
  },
);

stallCase(
  'an earlier count and money entered for the next day are told apart',
  async s => {
    s.otherCashier.onDebt(10000);
    s.otherCashier.settle(10000, 9900);
    s.clerk.sellForCash(700, {nextDay: true});
    expect((await preview(s)).lines[0]).toMatchObject({
      openingCents: 0,
      others: [{cents: 10000}],
      earlierCountsCents: -100,
      nextDayCents: 700,
      othersCents: 10600,
      expectedCents: 10600,
    });
    s.cashier.settle(10600, 10600);
    await s.waitUntil('04:00', 8);
    expect((await preview(s)).lines[0]).toMatchObject({
      openingCents: 9900,
      others: [{cents: 700}],
      expectedCents: 10600,
    });
  },
);

stallCase(
  'a cashier previews only their own day, without the owner’s or idle accounts',
  async s => {
    s.account('owner', 'Pocket');
    await s.change(`/fund-accounts/${s.bank}`, {active: false});
    const names = async (...asked) =>
      (await preview(s, ...asked)).lines.map(line => line.name);
    expect(await names()).toEqual(['Cash']);
    expect(
      await names(`?cashierId=${await s.userId('cashier')}`, 'owner'),
    ).toEqual(['Cash', 'Pocket']);
    const path = '/settlements/preview';
    expect(
      await refusal(
        s,
        `${path}?cashierId=${await s.userId('owner')}`,
        'cashier',
      ),
    ).toBe('forbidden');
    expect(await refusal(s, path, 'clerk')).toBe('forbidden');
    expect(await refusal(s, `${path}?day=${jan(8)}`)).toBe('invalid');
    expect(await refusal(s, `${path}?cashierId=${randomUUID()}`)).toBe(
      'invalid',
    );
  },
);

stallCase(
  'a handover sheet prints again as it was signed, and says what came in later',
  async s => {
    const receipt = s.cashier.onDebt(100000, at('08:00'));
    const ticket = s.sell(1, 6000);
    s.void(ticket);
    s.void(s.buy(10, 120));
    s.void(s.pay('daily', 999, {fromAccountId: s.account('owner', 'Pocket')}));
    const before = await preview(s);
    const settlement = s.cashier.settle(100000, 99000);
    const sheet = () =>
      read(s, 'readHandover', `/settlements/${settlement}/handover`, 'cashier');

    const signed = await sheet();
    expect(signed).toMatchObject({
      cashierName: before.cashierName,
      differenceCents: -1000,
      lines: [
        {
          ...before.lines[0],
          countedCents: 99000,
          differenceCents: -1000,
          correctedCents: 0,
        },
      ],
      voids: [
        {
          record: {id: ticket},
          ticketNumber: 1,
          amountCents: 6000,
          reason: 'Wrong',
        },
      ],
    });
    s.pay('daily', 1000, at('09:00'));
    s.void(receipt, at('08:00'));
    s.opening(500);
    expect(await sheet()).toEqual({
      ...signed,
      lines: [{...signed.lines[0], correctedCents: 1000 + 100000 - 500}],
    });
    expect(await refusal(s, `/settlements/${ticket}/handover`)).toBe(
      'not_found',
    );
  },
);
