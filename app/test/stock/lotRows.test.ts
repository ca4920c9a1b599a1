import type {Lot, Product} from '@steelyard/ledger';
import {lotRowsOf, onHand} from '../../src/screens/main/selling/stock/lotRows';

const product = (id: string, archived = false) =>
  ({id, name: id, unit: 'jin', archived}) as Product;
const lot = (productId: string, truckloadId: string | null, qty: string) =>
  ({productId, truckloadId, qty}) as Lot;
const listed = (products: Product[], lots: Lot[]) =>
  onHand(lotRowsOf(products, lots)).map(({id, qty, totalQty}) => [
    id,
    qty,
    totalQty,
  ]);

test('a product’s sources stand together, own goods first, with their total', () => {
  expect(
    listed(
      [product('leek'), product('pear')],
      [
        lot('leek', 'T', '0.2'),
        lot('pear', null, '4'),
        lot('leek', null, '0.1'),
      ],
    ),
  ).toEqual([
    ['leek/own', '0.1', '0.3'],
    ['leek/T', '0.2', '0.3'],
    ['pear/own', '4', undefined],
  ]);
});

test('a product that is sold out is listed once, after those on hand', () => {
  expect(
    listed(
      [product('leek'), product('pear')],
      [lot('leek', 'T', '0'), lot('leek', 'U', '0'), lot('pear', 'T', '4')],
    ),
  ).toEqual([
    ['pear/T', '4', undefined],
    ['leek/own', '0', undefined],
  ]);
});

test('an archived product stays listed only while it is not at zero', () => {
  expect(
    listed(
      [product('leek', true), product('pear', true)],
      [lot('leek', null, '-3'), lot('pear', null, '0')],
    ),
  ).toEqual([['leek/own', '-3', undefined]]);
});
