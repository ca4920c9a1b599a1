import fc from 'fast-check';
import {
  commissionCents,
  formatCents,
  limits,
  lineCents,
  mulDiv,
  shareDiscount,
  sum,
  toMilli,
  toQty,
} from '../src';
import {holds} from './seeded';

const size = value => (value < 0n ? -value : value);
const upTo = max => fc.integer({min: 0, max});
const around = max => fc.integer({min: -max, max});

describe('a line total', () => {
  test.each([
    ['0.7', 45, 32],
    ['1.15', 110, 127],
    ['1.005', 100, 101],
    ['468.5', 138, 64_653],
    ['0.001', 499, 0],
    ['0.001', 500, 1],
    ['999999.999', 99_999_999, 99_999_998_900_000],
  ])('of %s at %i cents is %i cents', (qty, priceCents, cents) => {
    expect(lineCents(toMilli(qty), priceCents)).toBe(cents);
  });
});

describe('rounding', () => {
  test('goes to the nearest cent, and a half away from zero', () => {
    const divisors = fc.oneof(around(10), around(limits.qtyMilli));
    holds(
      fc.property(
        around(limits.amountCents),
        around(10_000),
        divisors.filter(divisor => divisor !== 0),
        (a, b, divisor) => {
          const exact = BigInt(a) * BigInt(b);
          const rounded = BigInt(mulDiv(a, b, divisor)) * BigInt(divisor);
          const twiceOff = 2n * size(rounded - exact);
          return twiceOff === size(BigInt(divisor))
            ? size(rounded) > size(exact)
            : twiceOff < size(BigInt(divisor));
        },
      ),
      2_000,
    );
  });

  test('never gives minus zero', () => {
    expect(mulDiv(-1, 1, 1000)).toBe(0);
    expect(toMilli('-0')).toBe(0);
  });

  test('of commission is done once, for the whole truckload', () => {
    expect(commissionCents(30, 500)).toBe(2);
    expect(commissionCents(-30, 500)).toBe(-2);
  });
});

describe('a discount', () => {
  test.each([
    [[500, 500, 500], 100, [34, 33, 33]],
    [[500, 500, 500], 101, [34, 34, 33]],
    [[30_000, 20_000], 1000, [600, 400]],
    [[100, 200], 1, [0, 1]],
    [[0, 700], 700, [0, 700]],
    [[0, 0], 0, [0, 0]],
  ])('on lines %j of %i cents is shared %j', (lines, cents, shares) => {
    expect(shareDiscount(lines, cents)).toEqual(shares);
  });

  test('is shared in full, and no line is a cent from its proportion', () => {
    const tickets = fc
      .array(fc.oneof(upTo(5), upTo(500_000_000)), {maxLength: 200})
      .filter(lines => sum(lines) > 0)
      .chain(lines => fc.tuple(fc.constant(lines), upTo(sum(lines))));
    holds(
      fc.property(tickets, ([lines, cents]) => {
        const shares = shareDiscount(lines, cents);
        const whole = BigInt(sum(lines));
        expect(sum(shares)).toBe(cents);
        shares.forEach((share, index) => {
          const exact = BigInt(lines[index]) * BigInt(cents);
          expect(size(BigInt(share) * whole - exact)).toBeLessThan(whole);
        });
      }),
    );
  });
});

describe('written out', () => {
  test.each([
    [0, '0'],
    [755, '0.755'],
    [-500, '-0.5'],
    [100_000, '100'],
    [100_100, '100.1'],
  ])('%i thousandths is the quantity %s', (milli, qty) => {
    expect(toQty(milli)).toBe(qty);
  });

  test('any quantity reads back the same', () => {
    holds(fc.property(around(1e15), milli => toMilli(toQty(milli)) === milli));
  });

  test.each([
    [0, '0.00'],
    [-5, '-0.05'],
    [99_999, '999.99'],
    [-12_345_650, '-123,456.50'],
    [limits.amountCents, '1,000,000,000.00'],
  ])('%i cents is %s', (cents, text) => {
    expect(formatCents(cents)).toBe(text);
  });
});
