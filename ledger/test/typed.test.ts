import fc from 'fast-check';
import {formatCents, limits, readTyped, toQty} from '../src';
import {holds} from './seeded';

const fullWidth = text =>
  text
    .replace(/\./g, '。')
    .replace(/[\d,-]/g, sign =>
      String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
    );

test.each([
  ['12.5', 1250],
  ['１２．５', 1250],
  ['12。5', 1250],
  ['12｡5', 1250],
  [' 1 200\u3000', 120_000],
  ['.5', 50],
  ['5.', 500],
  ['007', 700],
  ['1.500', 150],
  ['1,234', 123_400],
  ['1，234，567.8', 123_456_780],
  ['−3', -300],
  ['-0', 0],
])('an amount typed as "%s" is %i cents', (typed, units) => {
  expect(readTyped(typed, 2)).toEqual({units});
});

test.each([
  [' ', 'required'],
  ['.', 'not_a_number'],
  ['-', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['十二', 'not_a_number'],
  ['1-2', 'not_a_number'],
  ['1½', 'not_a_number'],
  ['1,5', 'ambiguous_number'],
  ['0,500', 'ambiguous_number'],
  ['1.234,50', 'ambiguous_number'],
  ['1.2.3', 'ambiguous_number'],
  ['0.105', 'too_many_decimals'],
  ['99999999999999999', 'too_big'],
])('an amount typed as "%s" gets the message %s', (typed, reason) => {
  expect(readTyped(typed, 2)).toEqual({reason});
});

test('a quantity typed as "1,234" could mean two things', () => {
  expect(readTyped('1,234', 3)).toEqual({reason: 'ambiguous_number'});
  expect(readTyped('1,234.0', 3)).toEqual({units: 1_234_000});
});

test('any amount on the screen can be typed back, on a Chinese keyboard too', () => {
  const most = limits.amountCents;
  holds(
    fc.property(fc.integer({min: -most, max: most}), units => {
      expect(readTyped(formatCents(units), 2)).toEqual({units});
      expect(readTyped(fullWidth(formatCents(units)), 2)).toEqual({units});
      expect(readTyped(fullWidth(toQty(units)), 3)).toEqual({units});
    }),
  );
});

test('whatever is typed gives a whole number or a message', () => {
  const keys = fc.constantFrom(...'0159０９.。,， -−e元');
  holds(
    fc.property(fc.string({unit: keys, maxLength: 24}), typed => {
      const {units, reason} = readTyped(typed, 3);
      return Number.isSafeInteger(units) !== (reason !== undefined);
    }),
    3_000,
  );
});
