import {at, jan, stallCases} from './stall';

const check = stallCases();

const twoTickets = s => [
  s.sell(1, 60_00, at('05:00')),
  s.sell(1, 40_00, at('06:00')),
];
const paid = {status: 'paid'};
const unpaid = {status: 'unpaid', paidCents: 0};
const walkIn = {customerId: null};

describe('with tickets of 60.00 and 40.00 on credit', () => {
  check(
    'money beyond the debt is credit, which pays the next ticket',
    async s => {
      twoTickets(s);
      s.onDebt(150_00);
      await s.shows({b: -50_00});
      await s.shows({[s.sell(1, 30_00)]: paid, b: -20_00});
    },
  );

  check('money on total debt stays when a ticket is voided', async s => {
    const [first, second] = twoTickets(s);
    s.onDebt(80_00);
    s.void(first);
    await s.shows({cash: 80_00, [second]: paid, b: -40_00});
  });

  check(
    'money against a voided ticket goes back, and a void of the receipt takes the rest',
    async s => {
      const [first, second] = twoTickets(s);
      const receipt = s.against([first, second], 100_00);
      s.void(first);
      await s.shows({cash: 40_00, [second]: paid, b: 0});
      s.void(receipt);
      await s.shows({cash: 0, [second]: unpaid, b: 40_00});
    },
  );

  check(
    'what a slower cashier takes for a paid ticket goes on total debt',
    async s => {
      const [first, second] = twoTickets(s);
      s.cashier.against([first], 60_00);
      s.otherCashier.against([first], 60_00);
      await s.shows({cash: 120_00, [first]: paid, [second]: paid, b: -20_00});
      s.void(second);
      await s.shows({cash: 120_00, b: -60_00});
    },
  );

  check(
    'an opening debt is the oldest, though it was entered last',
    async s => {
      const [first] = twoTickets(s);
      s.opening(500_00, {contactId: s.b});
      s.onDebt(520_00);
      await s.shows({[first]: {status: 'partial', paidCents: 20_00}, b: 80_00});
    },
  );

  check('a ticket paid into two accounts is paid back from both', async s => {
    twoTickets(s);
    s.wallet = s.account('wallet', 'Wallet');
    const third = s.sell(1, 100_00, {
      payments: [
        {accountId: s.cash, cents: 30_00},
        {accountId: s.wallet, cents: 50_00},
      ],
    });
    await s.shows({
      [third]: {status: 'partial', paidCents: 80_00},
      cash: 30_00,
      wallet: 50_00,
    });
    expect(await s.list('/cash-entries')).toMatchObject(
      Array(2).fill({category: 'ticket'}),
    );
    s.void(third);
    await s.shows({cash: 0, wallet: 0, b: 100_00});
  });

  check('a statement of quiet days opens and closes at the debt', async s => {
    twoTickets(s);
    expect(
      await s.get(`/contacts/${s.b}/statement?from=${jan(8)}&to=${jan(9)}`),
    ).toMatchObject({items: [], openingCents: 100_00, closingCents: 100_00});
  });

  check(
    'a ticket that arrives late takes its place in the statement',
    async s => {
      const [first, second] = twoTickets(s);
      const late = s.sell(1, 5_00, at('04:00'));
      expect(await s.list(`/contacts/${s.b}/statement`)).toMatchObject([
        {recordId: second, balanceCents: 105_00},
        {recordId: first, balanceCents: 65_00},
        {recordId: late, balanceCents: 5_00},
      ]);
    },
  );

  check(
    'a refund beyond the credit is paid before all other debts',
    async s => {
      const [first, second] = twoTickets(s);
      const receipt = s.onDebt(200_00);
      s.pay('other_out', 100_00, {contactId: s.b});
      s.void(receipt);
      s.onDebt(160_00);
      await s.shows({
        [first]: paid,
        [second]: unpaid,
        b: 40_00,
        expensesCents: 0,
      });
    },
  );

  check('voiding a debt that was written off undoes the write-off', async s => {
    twoTickets(s);
    const opening = s.opening(500_00, {contactId: s.b});
    s.writeOff(500_00);
    s.void(opening);
    await s.shows({b: 100_00, writeOffCents: 0});
  });

  check('an archived customer is still owed by, found and sold to', async s => {
    twoTickets(s);
    await s.change(`/contacts/${s.b}`, {archived: true});
    await s.change(`/products/${s.cabbage}`, {archived: true});
    expect(await s.list('/contacts?kind=customer')).toMatchObject([
      {archived: true, balanceCents: 100_00},
    ]);
    s.sell(1, 1_00);
    await s.shows({b: 101_00});
  });

  check(
    'a receipt pays the older of its tickets first, however they are listed',
    async s => {
      const [first, second] = twoTickets(s);
      s.against([second, first], 70_00);
      await s.shows({[first]: paid, [second]: {paidCents: 10_00}});
    },
  );

  check('what is allocated stays so when an older ticket arrives', async s => {
    const [first, second] = twoTickets(s);
    s.onDebt(60_00);
    const oldest = s.sell(1, 10_00, at('04:00'));
    await s.shows({[first]: paid, [oldest]: unpaid});
    s.onDebt(10_00);
    await s.shows({[oldest]: paid, [second]: unpaid});
  });

  check("money paid after the void's moment stays and moves on", async s => {
    const [first, second] = twoTickets(s);
    s.against([first], 60_00, at('09:00'));
    s.void(first, at('08:00'));
    await s.shows({cash: 60_00, [second]: paid, b: -20_00});
  });

  check(
    'a receipt for a ticket that was voided meanwhile goes on total debt',
    async s => {
      const [first, second] = twoTickets(s);
      s.void(first);
      s.cashier.against([first], 60_00, at('09:00'));
      await s.shows({cash: 60_00, [second]: paid, b: -20_00});
    },
  );

  check("one receipt can't pay the tickets of two customers", async s => {
    const [first] = twoTickets(s);
    const other = s.sell(1, 5_00, {customerId: s.contact('customer', 'D')});
    s.answers('invalid', s.against([first, other], 65_00));
    await s.shows({cash: 0});
  });
});

check('a ticket of total zero is paid', async s => {
  await s.shows({[s.sell(1, 5_00, {discountCents: 5_00})]: paid, b: 0});
});

check(
  'a walk-in ticket waits for the cashier, who takes no more than it owes',
  async s => {
    s.onDebt(100_00);
    const ticket = s.sell(1, 60_00, walkIn);
    const other = s.sell(1, 10_00, {...walkIn, ...at('05:00')});
    s.answers('more_than_owed', s.against([ticket], 60_01));
    s.against([ticket], 60_00);
    s.answers('more_than_owed', s.against([ticket], 1));
    await s.shows({[ticket]: paid, [other]: unpaid, cash: 160_00, b: -100_00});
  },
);

check(
  'a walk-in, who can hold no credit, is paid back whenever they paid',
  async s => {
    const ticket = s.sell(1, 60_00, {...walkIn, ...at('05:00')});
    s.against([ticket], 60_00, at('06:00'));
    s.void(ticket, at('05:00'));
    await s.shows({cash: 0});
  },
);

check(
  'voiding the receipt of a ticket paid now makes it owe again',
  async s => {
    const ticket = await s.read(s.sellForCash(60_00));
    s.write(`/cash-entries/${ticket.payments[0].receiptId}/void`, {
      reason: 'On credit after all',
    });
    await s.shows({[ticket.id]: unpaid, cash: 0, b: 60_00});
    s.void(ticket.id);
    await s.shows({cash: 0, b: 0});
  },
);
