import {randomUUID} from 'node:crypto';
import {sum} from '@steelyard/ledger';
import fc from 'fast-check';
import {at, columns, jan, pages, read, readCases, refusal} from './support';

const stallCase = readCases();

const statement = (s, id, query = '', who = 'owner') =>
  read(s, 'readContactStatement', `/contacts/${id}/statement${query}`, who);

stallCase(
  'a customer’s statement shows goods, money and voids, newest first',
  async s => {
    const first = s.sell(30, 200, {discountCents: 100, ...at('08:00')});
    const receipt = s.onDebt(2000, {note: 'By his son', ...at('09:00')});
    const voidId = s.void(first, at('10:00'));

    const {items, ...range} = await statement(s, s.b, '', 'clerk');
    expect(range).toEqual({openingCents: 0, closingCents: -2000, next: null});
    expect(columns(items, 'recordId', 'amountCents', 'balanceCents')).toEqual([
      [voidId, -5900, -2000],
      [receipt, -2000, 3900],
      [first, 5900, 5900],
    ]);
    const ticket = {
      record: {id: first, recordKind: 'ticket'},
      ticketNumber: 1,
      discountCents: 100,
      goods: [
        {
          name: 'Cabbage',
          unit: 'jin',
          qty: '30',
          unitPriceCents: 200,
          lineCents: 6000,
        },
      ],
    };
    expect(items).toMatchObject([
      {...ticket, isVoid: true, wasVoided: false, note: 'Wrong'},
      {
        kind: 'receipt',
        category: 'total_debt',
        note: 'By his son',
        accountName: 'Cash',
        goods: [],
      },
      {
        ...ticket,
        isVoid: false,
        wasVoided: true,
        createdBy: await s.userId('owner'),
      },
    ]);
  },
);

stallCase('a supplier’s statement shows the goods at their cost', async s => {
  const weighing = {packages: 2, grossQty: '102', tareQty: '1'};
  s.buy(0, 0, {lines: [s.line(100, {unitCostCents: 120, weighing})]});
  expect((await statement(s, s.a)).items).toMatchObject([
    {
      discountCents: 0,
      goods: [{qty: '100', unitPriceCents: 120, lineCents: 12000, weighing}],
    },
  ]);
});

stallCase(
  'an opening is the oldest line with no start date, and else in the opening figure',
  async s => {
    s.sell(1, 6000, at('08:00', 5));
    s.opening(50000, {contactId: s.b});
    expect(
      columns((await statement(s, s.b)).items, 'kind', 'day', 'balanceCents'),
    ).toEqual([
      ['sale', jan(5), 56000],
      ['opening', jan(7), 50000],
    ]);
    for (const from of [jan(1), '1970-01-01']) {
      expect(await statement(s, s.b, `?from=${from}`)).toMatchObject({
        openingCents: 50000,
        closingCents: 56000,
        items: [{kind: 'sale'}],
      });
    }
  },
);

stallCase(
  'a consignor’s statement has only their goods and no buyer, and splits by truckload',
  async s => {
    await s.change('', {commissionBps: 500});
    const second = randomUUID();
    s.consign(100);
    s.consign(100, {truckload: {id: second, label: 'U'}});
    s.ticket(
      [
        s.line(1, {unitPriceCents: 700}),
        s.line(2, {unitPriceCents: 1000, truckloadId: s.t}),
        s.line(3, {unitPriceCents: 2000, truckloadId: second}),
      ],
      {customerId: s.contact('customer', 'Secret Buyer')},
    );
    s.payConsignor(400);

    const whole = await statement(s, s.c);
    expect(whole.closingCents).toBe(7200);
    expect(JSON.stringify(whole)).not.toContain('Secret');
    const one = await pages(
      s,
      `/contacts/${s.c}/statement?truckloadId=${s.t}&limit=1`,
    );
    expect(one.flatMap(page => page.items)).toMatchObject([
      {kind: 'payment', amountCents: -400, balanceCents: 1500},
      {kind: 'commission', amountCents: -100, balanceCents: 1900, goods: []},
      {
        kind: 'sale',
        balanceCents: 2000,
        truckloadLabel: 'T',
        goods: [{qty: '2'}],
      },
    ]);
    expect(
      await refusal(
        s,
        `/contacts/${s.b}/statement?truckloadId=${s.t}`,
        'clerk',
      ),
    ).toBe('invalid');
  },
);

stallCase(
  'an account’s statement names the other side, and marks a count’s correction',
  async s => {
    s.onDebt(10000, at('08:00'));
    s.toBank(3000, at('09:00'));
    const count = s.settle(7000, 6000);
    s.pay('daily', 1000, at('10:00'));
    const {items} = await read(
      s,
      'readAccountStatement',
      `/fund-accounts/${s.cash}/statement`,
      'cashier',
    );
    expect(items).toMatchObject([
      {
        recordId: count,
        isCorrection: true,
        amountCents: 1000,
        balanceCents: 6000,
      },
      {recordId: count, isCorrection: false, kind: 'count', amountCents: -1000},
      {category: 'daily', balanceCents: 6000, accountName: null},
      {kind: 'transfer', accountName: 'Bank'},
      {contactName: 'B', balanceCents: 10000},
    ]);
  },
);

stallCase(
  'each role reads only the statements that are its business',
  async s => {
    const paths = {
      customer: `/contacts/${s.b}`,
      supplier: `/contacts/${s.a}`,
      consignor: `/contacts/${s.c}`,
      cash: `/fund-accounts/${s.cash}`,
      pocket: `/fund-accounts/${s.account('owner', 'Pocket')}`,
    };
    const allowed = {
      owner: Object.keys(paths),
      clerk: ['customer'],
      cashier: ['cash'],
      keeper: [],
    };
    for (const [who, names] of Object.entries(allowed)) {
      for (const [name, path] of Object.entries(paths)) {
        const code = names.includes(name) ? undefined : 'forbidden';
        const onScreen = await refusal(s, `${path}/statement`, who);
        const asFile = await refusal(s, `/export${path}/statement`, who);
        expect([who, name, onScreen, asFile]).toEqual([who, name, code, code]);
      }
    }
  },
);

stallCase(
  'a stranger’s id, a backward range and a made-up cursor are each refused',
  async s => {
    const path = `/contacts/${s.b}/statement`;
    expect(await refusal(s, `${path}?from=${jan(7)}&to=${jan(6)}`)).toBe(
      'invalid',
    );
    expect(await refusal(s, `${path}?cursor=abc`)).toBe('invalid');
    expect(await refusal(await s.sister(), path)).toBe('not_found');
  },
);

stallCase('debt is aged by the days of what is still unpaid', async s => {
  s.opening(1500, {contactId: s.b});
  const days = ['11-07', '11-08', '12-07', '12-08', '12-30', '12-31'];
  days.forEach((day, index) =>
    s.sell(1, 2 ** index, {occurredAt: `2026-${day}T08:00:00+08:00`}),
  );
  s.onDebt(500);
  expect(
    await read(s, 'readDebtByAge', `/contacts/${s.b}/debt-by-age`, 'clerk'),
  ).toEqual({
    upTo7DaysCents: 32,
    upTo30DaysCents: 16 + 8,
    upTo60DaysCents: 4 + 2,
    olderCents: 1 + 1000,
    totalCents: 1063,
  });
});

stallCase(
  'for anyone, any range and any page size, opening plus lines is closing',
  async s => {
    await s.change('', {commissionBps: 650});
    s.consign(1000);
    const writers = [
      (cents, when) => s.sell(1, cents, when),
      (cents, when) => s.sellConsigned(1, cents, when),
      (cents, when) => s.buy(1, cents, when),
      (cents, when) => s.pay('purchase', cents, {contactId: s.a, ...when}),
      s.sellForCash,
      s.onDebt,
      s.payConsignor,
    ];
    const date = fc.integer({min: 1, max: 7});
    // So few moments that many records share one.
    const when = fc
      .tuple(fc.constantFrom('00:00', '08:00'), date)
      .map(pair => at(...pair));
    const step = fc.tuple(
      fc.constantFrom(...writers),
      fc.integer({min: 1, max: 9999}),
      when,
      fc.option(when, {freq: 2}),
    );
    fc.sample(step, {seed: 3, numRuns: 60}).forEach(
      ([write, cents, dated, voidDated], index) => {
        const id = write(cents, dated);
        if (voidDated && index % 2) {
          s.void(id, voidDated);
        }
      },
    );
    const [{expectedCents}] = (
      await s.get(`/settlements/preview?day=${jan(4)}`)
    ).lines;
    s.settle(expectedCents, 777, {day: jan(4)});
    [s.a, s.b, s.c].forEach(contactId => s.opening(4321, {contactId}));
    s.opening(1234);

    const subject = fc.constantFrom(
      ...[s.a, s.b, s.c].map(id => `/contacts/${id}`),
      `/fund-accounts/${s.cash}`,
    );
    const ranges = fc
      .tuple(fc.option(date), fc.option(date))
      .filter(([from, to]) => !to || from <= to);
    await fc.assert(
      fc.asyncProperty(
        subject,
        ranges,
        fc.integer({min: 1, max: 12}),
        async (path, [from, to], limit) => {
          const range = `${from ? `&from=${jan(from)}` : ''}${to ? `&to=${jan(to)}` : ''}`;
          const all = await pages(
            s,
            `${path}/statement?limit=${limit}${range}`,
          );
          const lines = all.flatMap(page => page.items);
          const {openingCents, closingCents} = all[0];
          expect(all.at(-1)).toMatchObject({openingCents, closingCents});
          const amounts = lines.map(line => line.amountCents);
          expect(openingCents + sum(amounts)).toBe(closingCents);
          expect(lines.map(line => line.balanceCents)).toEqual(
            amounts.map((_, index) => openingCents + sum(amounts.slice(index))),
          );

          const whole = await s.get(`${path}/statement?limit=500`);
          expect(whole.closingCents).toBe((await s.get(path)).balanceCents);
          expect(lines).toEqual(
            whole.items.filter(({kind, day}) =>
              kind === 'opening'
                ? !from
                : day >= jan(from ?? 1) && day <= jan(to ?? 7),
            ),
          );
        },
      ),
      {seed: 3, numRuns: 40},
    );
  },
);
