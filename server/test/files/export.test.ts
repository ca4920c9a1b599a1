import {randomUUID} from 'node:crypto';
import {journal} from '../../src/files/export/journal';
import {jan, readCases} from '../reads/support';
import {tradeTwoDays} from '../reads/twoDays';
import {sheetsOf} from './support';

const stallCase = readCases();

const download = async (s, path) => sheetsOf(await s.get(`/export${path}`));

/** The named columns of the rows below their header. */
function under(rows, ...headers) {
  const top = rows.findIndex(row => row.includes(headers[0]));
  return rows
    .slice(top + 1)
    .map(row => headers.map(header => row[rows[top].indexOf(header)]));
}

stallCase(
  'the books export as five sheets, with amounts as numbers and voids turned',
  async s => {
    await tradeTwoDays(s);
    const books = await download(s, `/books?from=${jan(6)}&to=${jan(7)}`);
    expect(Object.keys(books)).toEqual([
      'Tickets',
      'Purchases',
      'Cash entries',
      'Contacts',
      'Stock',
    ]);
    expect(
      under(books.Contacts, 'Name', 'Opening balance', 'Closing balance'),
    ).toEqual([
      ['C', 0, 45],
      ['B', 7, 76.5],
      ['A', 0, 120],
    ]);
    expect(
      under(
        books.Tickets,
        'Number',
        'Truckload',
        'Quantity',
        'Net',
        'Owed now',
        'State',
      ),
    ).toEqual([
      [1, null, 30, 60, 26.5, null],
      [2, null, 1, 3, 0, 'Voided'],
      [1, 'T', 20, 50, 50, null],
      [2, null, -1, -3, null, 'Void'],
    ]);
    expect(under(books.Purchases, 'Day', 'Time', 'Contact', 'Amount')).toEqual([
      [new Date(jan(6)), '02:00', 'A', 120],
      [new Date(jan(6)), '02:00', 'C', 0],
    ]);
    expect(under(books['Cash entries'], 'Amount').flat()).toEqual([
      3, 40, -5, -1, -3, 20, -20, 0.8,
    ]);
    expect(books.Stock.slice(1)).toEqual([
      ['Cabbage', 'Own goods', 'jin', 0, 100, 30, 2, 0, 68, 81.6],
      ['Cabbage', 'T', 'jin', 0, 50, 20, 0, 0, 30, 0],
    ]);
  },
);

stallCase(
  'an export of one day shows the stall as it stood then, in Chinese if asked',
  async s => {
    await tradeTwoDays(s);
    const books = await download(
      s,
      `/books?from=${jan(6)}&to=${jan(6)}&language=zh`,
    );
    expect(under(books.往来, '类型', '期末余额')).toEqual([
      ['货主', 0],
      ['客户', 27],
      ['供应商', 120],
    ]);
    expect(books.销售单).toHaveLength(3);
    expect(under(books.库存, '单位', '期末数量', '期末成本')).toEqual([
      ['斤', 69, 82.8],
      ['斤', 50, 0],
    ]);
  },
);

stallCase(
  'an export of a day long past has the lots and balances of that day',
  async s => {
    const on = day => ({occurredAt: `2026-${day}T05:00:00+08:00`});
    const truckload = (label, day) => {
      const id = randomUUID();
      s.consign(10, {truckload: {id, label}, ...on(day)});
      return (qty, soldOn) =>
        s.ticket(
          [s.line(qty, {truckloadId: id, unitPriceCents: 100})],
          on(soldOn),
        );
    };
    s.opening(500, {productId: s.cabbage, qty: '5'});
    s.opening(700, {contactId: s.b});
    s.buy(95, 100, on('08-20'));
    s.sell(10, 200, on('09-15'));
    s.sell(20, 200, on('09-16'));
    s.buy(30, 500, on('11-02'));
    s.sell(40, 200);
    truckload('Gone before', '09-01')(10, '09-14');
    truckload('Gone that day', '09-01')(10, '09-15');
    truckload('Gone since', '09-01')(10, '10-05');
    truckload('Never emptied', '09-01')(4, '09-02');
    truckload('Sold before it was entered', '09-20')(3, '09-15');
    truckload('Came later', '09-16');

    const books = await download(s, '/books?from=2026-09-15&to=2026-09-15');
    const lots = books.Stock.slice(1).map(([, ...cells]) => cells);
    expect(lots.sort()).toEqual([
      ['Gone since', 'jin', 10, 0, 0, 0, 0, 10, 0],
      ['Gone that day', 'jin', 10, 0, 10, 0, 0, 0, 0],
      ['Never emptied', 'jin', 6, 0, 0, 0, 0, 6, 0],
      ['Own goods', 'jin', 100, 0, 10, 0, 0, 90, 90],
      ['Sold before it was entered', 'jin', 0, 0, 3, 0, 0, -3, 0],
    ]);
    expect(under(books.Tickets, 'Truckload').flat()).toEqual([
      null,
      'Gone that day',
      'Sold before it was entered',
    ]);
    expect(
      under(books.Contacts, 'Name', 'Opening balance', 'Closing balance'),
    ).toEqual([
      ['C', 14, 27],
      ['B', 21, 54],
      ['A', 95, 95],
    ]);
  },
);

stallCase('a name stays text, whatever it looks like', async s => {
  const names = ['+1', '007', '<b>&"', '=1+1', '@SUM(A1)', 'constructor'];
  names.forEach(name => s.contact('customer', name));
  const {Contacts} = await download(s, '/books');
  expect(Contacts.map(([name]) => name)).toEqual(expect.arrayContaining(names));
});

stallCase(
  'a statement saves oldest first, between its two balances',
  async s => {
    await tradeTwoDays(s);
    await s.change(`/contacts/${s.b}`, {name: '老王/东街'});
    const {headers, body} = await s.call(
      'GET',
      `/export/contacts/${s.b}/statement?from=${jan(7)}`,
    );
    expect(decodeURIComponent(headers.get('content-disposition'))).toContain(
      'Statement 老王 东街 2027-01-07',
    );
    expect(
      under(
        (await sheetsOf(body)).Statement,
        'Item',
        'Details',
        'Amount',
        'Balance',
      ),
    ).toEqual([
      ['Brought forward', null, null, 27],
      ['Sale', 'Cabbage 20 jin × 2.50', 50, 77],
      ['Sale', 'Cabbage 1 jin × 3.00', -3, 74],
      ['Receipt', null, 3, 77],
      ['Write-off', null, -0.5, 76.5],
      ['Closing balance', null, null, 76.5],
    ]);
    const {Statement} = await download(s, `/fund-accounts/${s.bank}/statement`);
    expect(under(Statement, 'Details', 'Balance')).toEqual([
      [null, 0],
      ['Cash', 20],
      [null, 20],
    ]);
  },
);

stallCase('a statement counts boxes in the plural', async s => {
  const melon = {productId: s.product('Melon', 'box'), unitPriceCents: 900};
  s.ticket([s.line(1, melon), s.line(2, melon)]);
  const {Statement} = await download(s, `/contacts/${s.b}/statement`);
  expect(under(Statement, 'Details')[1]).toEqual([
    'Melon 1 box × 9.00; Melon 2 boxes × 9.00',
  ]);
});

stallCase('an account of sales saves down to what is left to pay', async s => {
  await tradeTwoDays(s);
  s.pay('truckload', 400, {truckloadId: s.t});
  s.payConsignor(1000);
  const sheets = await download(s, `/truckloads/${s.t}/account-of-sales`);
  expect(
    under(sheets['Account of sales'], 'Item', 'Quantity', 'Amount'),
  ).toEqual([
    ['Received', 50, null],
    ['Sold', 20, 50],
    ['Left', 30, null],
    ['Net sales', null, 50],
    ['Expense', null, -4],
    ['Commission 10%', null, -5],
    ['Due to consignor', null, 41],
    ['Payment', null, -10],
    ['Left to pay', null, 31],
  ]);
});

stallCase(
  'a long journal is the books of one moment, and trade goes on while it is read',
  async (s, server) => {
    Array.from({length: 400}, () => s.sellForCash(100));
    const last = s.sell(1, 100);
    await s.send();
    const {headers, body: whole} = await s.call('GET', '/export/journal');
    expect(headers.get('content-type')).toBe('text/plain; charset=utf-8');
    expect(whole.match(/^2027-01-07 /gm)).toHaveLength(801);

    let slowly = '';
    for await (const part of journal(server.db, s.id)) {
      slowly += part;
      s.against([last], 1);
      await s.send();
    }
    expect(slowly).toBe(whole);
  },
);

stallCase('an export runs on past its first thousand records', async s => {
  for (let batch = 0; batch < 3; batch++) {
    Array.from({length: 350}, () => s.sellForCash(100));
    await s.send();
  }
  const books = await download(s, '/books');
  expect(under(books.Tickets, 'Number').flat()).toEqual(
    Array.from({length: 1050}, (_, index) => index + 1),
  );
  expect(books['Cash entries']).toHaveLength(1051);
  expect(under(books.Stock, 'Sold')).toEqual([[1050]]);
});
