import fc from 'fast-check';
import {derivedId, field, limits, lotKey, slipCode} from '../src';
import {holds} from './seeded';

test('a slip code is six characters that are not misread on paper', () => {
  expect(slipCode('00000000-0000-0000-0000-00000000003f')).toBe('00001Z');
  holds(
    fc.property(fc.uuid(), id => /^[0-9A-HJKMNP-TV-Z]{6}$/.test(slipCode(id))),
  );
});

test('ids that differ in one digit have different slip codes', () => {
  const id = '5b1f0c52-7d0e-4a43-9c55-0e2d6a7b8c90';
  const neighbours = [...id].flatMap((sign, at) =>
    sign === '-'
      ? []
      : [...'0123456789abcdef'].map(
          digit => id.slice(0, at) + digit + id.slice(at + 1),
        ),
  );
  expect(new Set(neighbours.map(slipCode)).size).toBe(new Set(neighbours).size);
});

test("each of a ticket's receipts gets a well-formed id of its own", () => {
  holds(
    fc.property(fc.uuid(), id => {
      const ids = Array.from({length: limits.paymentsPerTicket}, (_, index) =>
        field.id.parse(derivedId(id, index)),
      );
      return new Set([id, ...ids]).size === ids.length + 1;
    }),
  );
});

test('own goods are one lot however the missing truckload is written', () => {
  const own = lotKey({productId: 'cabbage'});
  expect(lotKey({productId: 'cabbage', truckloadId: null})).toBe(own);
  expect(lotKey({productId: 'cabbage', truckloadId: 'truck'})).not.toBe(own);
});
