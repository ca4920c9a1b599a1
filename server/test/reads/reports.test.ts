import {randomUUID} from 'node:crypto';
import {columns, jan, read, readCases, refusal} from './support';
import {tradeTwoDays} from './twoDays';

const stallCase = readCases();

const on = date => `?from=${jan(date)}&to=${jan(date)}`;
const flow = [
  'openingCents',
  'receiptsCents',
  'paymentsCents',
  'transfersCents',
  'differenceCents',
  'closingCents',
];

stallCase(
  'daily sales keeps own and consigned goods apart, and counts a void on its own day',
  async s => {
    await tradeTwoDays(s);
    const {products, ...sales} = await read(
      s,
      'reportDailySales',
      '/reports/daily-sales',
    );
    expect(
      columns(
        [...sales.days, sales],
        'day',
        'ownCents',
        'consignedCents',
        'totalCents',
      ),
    ).toEqual([
      [jan(6), 6300, 0, 6300],
      [jan(7), -300, 5000, 4700],
      [undefined, 6000, 5000, 11000],
    ]);
    expect(products).toMatchObject([
      {name: 'Cabbage', unit: 'jin', qty: '50', netCents: 11000},
    ]);
    expect(await read(s, 'readSalesByDay', '/sales-days', 'clerk')).toEqual(
      sales,
    );
    expect(await s.get(`/reports/daily-sales${on(5)}`)).toMatchObject({
      totalCents: 0,
      days: [],
      products: [],
    });
  },
);

stallCase('the cash close carries each day into the next', async s => {
  const {settlement} = await tradeTwoDays(s);
  const close = await read(s, 'reportCashClose', '/reports/cash-close');
  expect(columns([...close.days, close], ...flow)).toEqual([
    [10000, 4300, 500, 0, -100, 13700],
    [13700, 80, 300, 0, 0, 13480],
    [10000, 4380, 800, 0, -100, 13480],
  ]);
  expect(close.days).toMatchObject([
    {
      day: jan(6),
      closed: true,
      settlements: [{id: settlement, differenceCents: -100}],
    },
    {day: jan(7), closed: false, settlements: []},
  ]);
  expect((await s.get(`/reports/cash-close${on(7)}`)).days).toEqual([
    close.days[1],
  ]);
  s.void(settlement);
  expect((await s.get(`/reports/cash-close${on(6)}`)).days).toMatchObject([
    {closed: false, settlements: [], closingCents: 13800},
  ]);
});

stallCase('fund balances are those at the end of the range', async s => {
  await tradeTwoDays(s);
  const report = date =>
    read(s, 'reportFundBalances', `/reports/fund-balances${on(date)}`);
  expect(columns((await report(7)).accounts, 'name', ...flow)).toEqual([
    ['Cash', 13700, 80, 300, -2000, 0, 11480],
    ['Bank', 0, 0, 0, 2000, 0, 2000],
  ]);
  expect(columns((await report(6)).accounts, 'closingCents')).toEqual([
    [13700],
    [0],
  ]);
});

stallCase('profit and loss has every line, in all and by day', async s => {
  await tradeTwoDays(s);
  const {days, ...whole} = await read(
    s,
    'reportProfitAndLoss',
    '/reports/profit-and-loss',
  );
  expect(whole).toEqual({
    salesCents: 6000,
    costCents: 3600,
    commissionCents: 500,
    otherIncomeCents: 80,
    expensesCents: 500,
    stockLossCents: 240,
    cashShortCents: 100,
    writeOffCents: 50,
    profitCents: 2090,
    daysFrom: '2026-12-08',
  });
  expect(columns(days, 'day', 'profitCents')).toEqual([
    [jan(6), 1980],
    [jan(7), 110],
  ]);
  expect(await s.get(`/reports/profit-and-loss${on(5)}`)).toMatchObject({
    profitCents: 0,
    days: [],
  });
});

stallCase('a range of several months counts each of its days once', async s => {
  const days = [
    '09-30',
    '10-01',
    '10-31',
    '11-01',
    '11-15',
    '12-07',
    '12-08',
    '12-31',
  ]
    .map(day => `2026-${day}`)
    .concat(jan(1), jan(7));
  const centsOn = day => 100 * 2 ** days.indexOf(day);
  const sum = some => some.reduce((cents, day) => cents + centsOn(day), 0);
  for (const day of days) {
    s.sellForCash(centsOn(day), {occurredAt: `${day}T05:00:00+08:00`});
  }
  for (const from of ['', ...days]) {
    for (const to of ['', ...days.filter(day => day >= from)]) {
      const query = new URLSearchParams({...(from && {from}), ...(to && {to})});
      const report = name => s.get(`/reports/${name}?${query}`);
      const untilEnd = days.filter(day => !to || day <= to);
      const cents = sum(untilEnd.filter(day => day >= from));
      expect([
        `${query}`,
        await report('daily-sales'),
        await report('profit-and-loss'),
        await report('fund-balances'),
      ]).toMatchObject([
        `${query}`,
        {totalCents: cents, products: [{netCents: cents}]},
        {salesCents: cents},
        {receiptsCents: cents, closingCents: sum(untilEnd)},
      ]);
    }
  }
});

stallCase(
  'with no start, cash close and profit total all days and list the last 31',
  async s => {
    for (const day of ['2026-12-07', '2026-12-08', jan(7)]) {
      s.sellForCash(100, {occurredAt: `${day}T05:00:00+08:00`});
    }
    expect(await s.get('/reports/cash-close')).toMatchObject({
      openingCents: 0,
      receiptsCents: 300,
      daysFrom: '2026-12-08',
      days: [{day: '2026-12-08', openingCents: 100}, {closingCents: 300}],
    });
    expect(await s.get('/reports/profit-and-loss')).toMatchObject({
      salesCents: 300,
      days: [{day: '2026-12-08'}, {day: jan(7)}],
    });
    const {days} = await s.get('/reports/profit-and-loss?from=2026-01-01');
    expect(days).toHaveLength(3);
  },
);

stallCase(
  'the truckload report totals every page, and leaves out own truckloads',
  async s => {
    await tradeTwoDays(s);
    s.payConsignor(4500);
    s.consign(5, {truckload: {id: randomUUID(), label: 'U'}});
    const own = randomUUID();
    s.buy(5, 100, {truckload: {id: own, label: 'Own'}});
    s.pay('truckload', 300, {truckloadId: own});
    expect(
      await read(s, 'reportTruckloads', '/reports/truckloads?limit=1'),
    ).toMatchObject({
      items: [{label: 'U', consignorName: 'C'}],
      totals: {
        count: 2,
        openCount: 1,
        salesCents: 5000,
        expensesCents: 0,
        dueCents: 4500,
        leftCents: 0,
      },
    });
    expect(await s.get(`/reports/truckloads${on(6)}`)).toMatchObject({
      items: [{status: 'settled'}],
      totals: {count: 1},
    });
  },
);

stallCase('reports and files are for Owners', async s => {
  const reports = [
    'daily-sales',
    'cash-close',
    'fund-balances',
    'profit-and-loss',
    'truckloads',
  ];
  for (const path of [
    ...reports.map(name => `/reports/${name}`),
    '/export/journal',
    '/export/books',
  ]) {
    expect([path, await refusal(s, path, 'allRounder')]).toEqual([
      path,
      'forbidden',
    ]);
  }
  expect(await refusal(s, '/sales-days', 'keeper')).toBe('forbidden');
});
