import {lotKey} from '@steelyard/ledger';
import {lastSale} from '../../src/screens/main/selling/sales/draft/lastSale';
import {
  arrange,
  tilesOf,
} from '../../src/screens/main/selling/sales/draft/tiles';
import {search} from '../../src/utils/search';

const today = '2027-01-07';
const own = productId => ({productId, truckloadId: null});
const sale = (productId, unitPriceCents = 100, more = {}) => ({
  day: today,
  customerId: null,
  lines: [{...own(productId), unitPriceCents}],
  ...more,
});

function tilesFor(lots, archived = []) {
  return tilesOf({
    products: new Map(
      lots.map(({productId: id}) => [
        id,
        {id, name: id, archived: archived.includes(id)},
      ]),
    ),
    lots: new Map(lots.map(lot => [lotKey(lot), lot])),
    truckloads: new Map([['T', {status: 'settled'}]]),
  });
}

test("yesterday's, void, refused and free sales set no price", () => {
  const tickets = [
    sale('leek', 1, {voided: {}}),
    sale('leek', 2, {sync: 'refused'}),
    sale('leek', 0),
    sale('leek', 4, {day: '2027-01-06'}),
  ];
  expect(lastSale(tickets, today, own('leek'), null)).toEqual({});
});

test("a walk-in gets the lot's last price, and a customer their own", () => {
  const tickets = [
    sale('leek', 300, {customerId: 'A'}),
    sale('leek', 200, {customerId: 'B'}),
    sale('leek', 100),
  ];
  expect(
    [null, 'B', 'C'].map(
      buyer => lastSale(tickets, today, own('leek'), buyer).priceCents,
    ),
  ).toEqual([300, 200, 300]);
});

test('an archived product or a settled truckload is on sale only while goods are left', () => {
  const tiles = tilesFor(
    [
      {productId: 'a', truckloadId: 'T', qty: '0'},
      {productId: 'b', truckloadId: 'T', qty: '5'},
      {...own('c'), qty: '5'},
    ],
    ['b', 'c'],
  );
  expect([...tiles.keys()].sort()).toEqual(['a/own', 'b/T', 'c/own']);
});

test('a product that the server refused is not on sale', () => {
  const products = new Map([['a', {id: 'a', name: 'a', sync: 'refused'}]]);
  expect(tilesOf({products, lots: new Map(), truckloads: new Map()}).size).toBe(
    0,
  );
});

describe('the tiles', () => {
  const tiles = tilesFor(
    [...'abcdefghijkl'].map(id => ({...own(id), qty: id === 'a' ? '0' : '5'})),
  );
  const after = (sold, earlier) =>
    arrange(
      tiles,
      [...sold].map(id => sale(id)),
      new Intl.Collator('en').compare,
      earlier,
    );
  const letters = ids => ids.map(id => id[0]).join('');

  test('begin with what was sold last, and end with what is sold out', () => {
    expect(letters(after('kac'))).toBe('kcbdefghijla');
  });

  test('keep their places between tickets, and a newcomer takes that of the stalest', () => {
    expect(letters(after('ldkc', after('kc')))).toBe('kcbdefghlija');
  });
});

test("a truckload that has sold out stands before the stall's own empty lot, in a search too", () => {
  const tiles = tilesFor([
    {productId: 'pear', truckloadId: 'open', qty: '0'},
    {...own('plum'), qty: '5'},
  ]);
  const order = arrange(tiles, [], new Intl.Collator('en').compare);
  expect(order).toEqual(['plum/own', 'pear/open', 'pear/own']);
  expect(
    search(
      order.map(id => tiles.get(id)),
      'pea',
    ).map(({id}) => id),
  ).toEqual(['pear/open', 'pear/own']);
});
