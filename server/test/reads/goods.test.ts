import {randomUUID} from 'node:crypto';
import {at, columns, jan, pages, read, readCases, refusal} from './support';

const stallCase = readCases();

const weighed = (packages, qty) => ({
  weighing: {packages, grossQty: String(qty + packages), tareQty: '1'},
});

stallCase(
  'every member sees what is on hand, and only a stock keeper its cost',
  async s => {
    s.buy(100, 120);
    s.consign(50);
    const lots = (await pages(s, '/stock?limit=1')).flatMap(page => page.items);
    expect(columns(lots, 'truckloadId', 'qty', 'valueCents')).toEqual([
      [null, '100', 12000],
      [s.t, '50', 0],
    ]);
    const {items} = await read(s, 'listStock', '/stock', 'clerk');
    expect(items[0]).not.toHaveProperty('valueCents');
    expect(await refusal(s, '/stock-moves', 'clerk')).toBe('forbidden');
  },
);

stallCase(
  'the nil id names no truckload or contact, since the books use it for none',
  async s => {
    const id = '00000000-0000-0000-0000-000000000000';
    s.buy(100, 120);
    s.answers('invalid', s.consign(50, {truckload: {id, label: 'T'}}));
    s.answers(
      'invalid',
      s.write('/contacts', {id, kind: 'customer', name: 'N'}),
    );
    await s.shows({stock: '100', worth: 12000});
  },
);

stallCase(
  'the in/out log shows voids and openings, and no mere change of value',
  async s => {
    const ticket = s.sell(15, 200, at('08:00'));
    s.buy(20, 150, at('09:00'));
    const voidId = s.void(ticket, at('10:00'));
    s.opening(500, {productId: s.cabbage, qty: '5'});
    s.consign(7, {lines: [s.line(7, {productId: s.product('Leek')})]});

    const moves = (
      await pages(s, `/stock-moves?productId=${s.cabbage}&limit=3`)
    ).flatMap(page => page.items);
    expect(columns(moves, 'reason', 'qty', 'day')).toEqual([
      ['void', '15', jan(7)],
      ['purchase', '20', jan(7)],
      ['sale', '-15', jan(7)],
      ['stocktake', '5', jan(7)],
    ]);
    expect(moves[0]).toMatchObject({
      refId: voidId,
      record: {id: ticket, recordKind: 'ticket'},
    });
    expect(
      (await read(s, 'listStockMoves', '/stock-moves', 'keeper')).items,
    ).toHaveLength(5);
    expect(await s.list(`/stock-moves?truckloadId=${s.t}`)).toMatchObject([
      {qty: '7'},
    ]);
    expect(await s.list(`/stock-moves?from=${jan(6)}&to=${jan(6)}`)).toEqual(
      [],
    );
  },
);

stallCase(
  'truckloads list by arrival, consignor and state, with dues for the cashier alone',
  async s => {
    s.consign(50, at('03:00', 5));
    s.buy(10, 100, {
      truckload: {id: randomUUID(), label: 'Own'},
      ...at('03:00', 6),
    });
    s.consign(50, {truckload: {id: randomUUID(), label: 'U'}});
    s.sellConsigned(50, 100);
    s.payConsignor(5000);
    const labels = async query =>
      (await pages(s, `/truckloads?limit=1${query}`)).flatMap(page =>
        page.items.map(each => each.label),
      );
    expect(await labels('')).toEqual(['U', 'Own', 'T']);
    expect(await labels(`&consignorId=${s.c}`)).toEqual(['U', 'T']);
    expect(await labels('&status=open')).toEqual(['U', 'Own']);
    expect(await labels('&status=settled')).toEqual(['T']);
    expect(await labels(`&from=${jan(6)}&to=${jan(6)}`)).toEqual(['Own']);
    expect(
      JSON.stringify(await read(s, 'listTruckloads', '/truckloads', 'keeper')),
    ).not.toMatch(/Cents|Bps/);
    expect(
      await read(s, 'readTruckload', `/truckloads/${s.t}`, 'cashier'),
    ).toMatchObject({paidCents: 5000});
    expect(
      await refusal(s, `/truckloads/${s.t}/account-of-sales`, 'keeper'),
    ).toBe('forbidden');
  },
);

stallCase(
  'a truckload’s goods are told in packages while all of them were weighed',
  async s => {
    const goods = async () =>
      (await read(s, 'readTruckloadGoods', `/truckloads/${s.t}/goods`, 'clerk'))
        .goods;
    s.consign(0, {lines: [s.line(400, weighed(10, 400))]});
    s.ticket([
      s.line(120, {truckloadId: s.t, unitPriceCents: 100, ...weighed(3, 120)}),
    ]);
    s.void(s.sellConsigned(5, 100));
    expect(await goods()).toMatchObject([
      {
        name: 'Cabbage',
        received: {qty: '400', packages: 10},
        sold: {qty: '120', packages: 3},
        left: {qty: '280', packages: 7},
      },
    ]);
    s.sendGoods(await s.sister(), 30, {truckloadId: s.t});
    s.stocktake(0, {
      lines: [{productId: s.cabbage, truckloadId: s.t, countedQty: '247.5'}],
    });
    expect(await goods()).toMatchObject([
      {
        transferred: {qty: '30'},
        lost: {qty: '2.5'},
        left: {qty: '247.5', packages: null},
      },
    ]);
  },
);

stallCase(
  'an own truckload shows what arrived and what it cost to bring',
  async s => {
    s.buy(10.5, 100, {truckload: {id: s.t, label: 'Own'}});
    s.pay('truckload', 300, {truckloadId: s.t});
    expect(
      await read(
        s,
        'readAccountOfSales',
        `/truckloads/${s.t}/account-of-sales`,
      ),
    ).toMatchObject({
      consignorName: null,
      goods: [{received: {qty: '10.5'}, sold: null, left: null}],
      expenses: [{amountCents: 300}],
    });
  },
);

stallCase(
  'an account of sales lists prices by day and all that comes off, but no buyer or void',
  async s => {
    await s.change('', {commissionBps: 500});
    s.consign(100, at('03:00', 5));
    s.sellConsigned(10, 1000, at('05:00', 5));
    s.sellConsigned(20, 1000, {discountCents: 200, ...at('06:00', 5)});
    s.void(s.sellConsigned(7, 999, at('07:00', 5)));
    s.sellConsigned(25, 808, at('05:00', 6));
    const counted = countedQty => ({
      lines: [{productId: s.cabbage, truckloadId: s.t, countedQty}],
    });
    s.void(s.stocktake(0, {...counted('4'), ...at('09:00', 6)}));
    s.stocktake(0, {...counted('41'), note: 'Rotten'});
    s.pay('truckload', 5000, {truckloadId: s.t, note: 'Unloading'});
    s.void(s.pay('truckload', 123, {truckloadId: s.t}));
    s.payConsignor(43000);
    s.take('other_in', 600, {contactId: s.c, truckloadId: s.t});
    s.writeOff(100, {truckloadId: s.t});

    const account = await read(
      s,
      'readAccountOfSales',
      `/truckloads/${s.t}/account-of-sales`,
      'cashier',
    );
    expect(
      columns(account.sales, 'day', 'unitPriceCents', 'qty', 'netCents'),
    ).toEqual([
      [jan(5), 1000, '30', 29800],
      [jan(6), 808, '25', 20200],
    ]);
    expect(account).toMatchObject({
      consignorName: 'C',
      truckload: {
        salesCents: 50000,
        commissionCents: 2500,
        dueCents: 42500,
        leftCents: 0,
      },
      losses: [{day: jan(7), qty: '4', note: 'Rotten'}],
      expenses: [{amountCents: 5000, note: 'Unloading'}],
      payments: [{amountCents: 43000}, {amountCents: -600}],
      writeOffs: [{amountCents: 100, note: 'Forgiven'}],
    });
    expect(JSON.stringify(account)).not.toContain(s.b);
  },
);
