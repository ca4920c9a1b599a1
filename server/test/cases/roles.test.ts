import {stallCases} from './stall';

const check = stallCases();

const staff = ['clerk', 'cashier', 'keeper', 'allRounder'];
const holds = (who, roles) =>
  who === 'allRounder' ? roles !== '' : roles.includes(who);

function trade(s) {
  s.purse = s.account('owner', 'Purse');
  s.opening(50_00);
  s.buy(100, 1_00);
  s.consign(10);
}

check('each role writes only its own kinds of record', async s => {
  trade(s);
  const writers = [
    ['clerk', pad => pad.sell(1, 1_00)],
    ['cashier', pad => pad.onDebt(1_00)],
    ['cashier', pad => pad.pay('daily', 1_00)],
    ['cashier', pad => pad.toBank(1_00)],
    ['cashier', pad => pad.settle(0, 0, {lines: [], closesDay: false})],
    ['keeper', pad => pad.product('Leeks')],
    ['keeper', pad => pad.buy(1, 1_00)],
    ['keeper', pad => pad.stocktake(90)],
    ['', pad => pad.account('bank', 'Second bank')],
    ['', pad => pad.contact('customer', 'D')],
    ['', pad => pad.opening(1_00, {contactId: s.b})],
    [
      '',
      pad =>
        pad.write('/commission-changes', {truckloadId: s.t, commissionBps: 1}),
    ],
  ];
  for (const who of staff) {
    for (const [roles, write] of writers) {
      s.answers(holds(who, roles) ? 201 : 'forbidden', write(s[who]));
    }
  }
  await s.shows({cash: 48_00});
});

check('each role reads only its own lists', async s => {
  trade(s);
  const readers = {
    '/tickets': 'clerk cashier',
    '/fund-accounts': 'clerk cashier',
    '/products': 'clerk cashier keeper',
    '/stock': 'clerk cashier keeper',
    '/truckloads': 'clerk cashier keeper',
    '/purchases': 'keeper',
    '/stocktakes': 'keeper',
    '/stock-transfers': 'keeper',
    '/stock-moves': 'keeper',
    '/cash-entries': 'cashier',
    '/write-offs': 'cashier',
    '/settlements': 'cashier',
    [`/contacts/${s.b}/statement`]: 'clerk',
    [`/contacts/${s.a}/statement`]: '',
    [`/fund-accounts/${s.cash}/statement`]: 'cashier',
    [`/fund-accounts/${s.purse}/statement`]: '',
    '/openings': '',
    '/commission-changes': '',
    '/members': '',
    '/reports/profit-and-loss': '',
    '/export/journal': '',
  };
  for (const who of staff) {
    for (const [path, roles] of Object.entries(readers)) {
      const {status} = await s.call('GET', path, undefined, who);
      expect([who, path, status]).toEqual([
        who,
        path,
        holds(who, roles) ? 200 : 403,
      ]);
    }
  }
});

check(
  'a figure that a role may not see is absent from its replies',
  async s => {
    trade(s);
    async function seenBy(who) {
      const having = async (path, figure) =>
        ((await s.call('GET', path, undefined, who)).body.items ?? [])
          .filter(row => figure in row)
          .map(row => row.name ?? figure);
      return [
        ...(await having('/contacts', 'balanceCents')),
        ...(await having('/fund-accounts', 'balanceCents')),
        ...(await having('/truckloads', 'dueCents')),
        ...new Set(await having('/stock', 'valueCents')),
      ].join(' ');
    }
    expect(await seenBy('clerk')).toBe('B');
    expect(await seenBy('cashier')).toBe('A B C Cash Bank dueCents');
    expect(await seenBy('keeper')).toBe('valueCents');
    expect(await s.list('/contacts', 'keeper')).toMatchObject([
      {name: 'A'},
      {name: 'C'},
    ]);
    expect(JSON.stringify(await s.reply(s.clerk.sell(1, 2_00)))).not.toMatch(
      /cost/i,
    );
  },
);

check(
  "a cashier learns nothing of an owner's account by settling it",
  async s => {
    s.purse = s.account('owner', 'Purse');
    s.opening(7777_77, {accountId: s.purse});
    const lines = [{accountId: s.purse, expectedCents: 0, countedCents: 0}];
    const refusal = await s.reply(
      s.answers('forbidden', s.cashier.settle(0, 0, {lines})),
    );
    expect(JSON.stringify(refusal)).not.toContain('777');
  },
);

check(
  'a setting lets staff add the kinds of contact that they deal with',
  async s => {
    await s.change('', {staffAddContacts: true});
    s.clerk.contact('customer', 'D');
    s.answers('forbidden', s.clerk.contact('supplier', 'E'));
    s.keeper.contact('consignor', 'F');
    s.answers('forbidden', s.keeper.contact('customer', 'G'));
    expect(await s.list('/contacts')).toHaveLength(5);
  },
);

check('a removal holds at once', async s => {
  s.clerk.sell(1, 1_00);
  await s.change(`/members/${await s.userId('clerk')}`, {status: 'removed'});
  expect((await s.call('GET', '/tickets', undefined, 'clerk')).status).toBe(
    403,
  );
});
