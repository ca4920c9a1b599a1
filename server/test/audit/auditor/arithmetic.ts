export const total = amounts => amounts.reduce((a, b) => a + b, 0);

export const thousandths = qty => Math.round(Number(qty) * 1000);

/** That fraction of an amount, to the nearest whole, and a half away from zero. */
export function fraction(amount, numerator, denominator) {
  const top = BigInt(amount) * BigInt(numerator);
  const bottom = BigInt(denominator);
  const halfOrMore = (2n * (top % bottom)) ** 2n >= bottom ** 2n;
  const outwards = top * bottom < 0n ? -1n : 1n;
  return Number(top / bottom + (halfOrMore ? outwards : 0n));
}

export const priced = (qty, unitCents) =>
  fraction(unitCents, thousandths(qty), 1000);

/** Each line less its share of the discount; odd cents are handed out one at a time. */
export function lessDiscount(lines, discount) {
  const whole = BigInt(total(lines) || 1);
  const exact = lines.map(cents => BigInt(cents) * BigInt(discount));
  const nets = lines.map((cents, i) => cents - Number(exact[i] / whole));
  const rests = exact.map(share => Number(share % whole));
  while (total(nets) > total(lines) - discount) {
    const largest = rests.indexOf(Math.max(...rests));
    nets[largest] -= 1;
    rests[largest] = -1;
  }
  return nets;
}

export const isAfter = (a, b) =>
  a.at === b.at ? a.place > b.place : a.at > b.at;

/** Searches from the end, so the cost is how late the item is, not how long the list. */
export function fileInOrder(list, item, comesAfter = isAfter) {
  const before = list.findLastIndex(other => !comesAfter(other, item));
  list.splice(before + 1, 0, item);
}

/** A map that makes what it doesn't have yet. */
export class Shelf extends Map {
  make;

  constructor(make) {
    super();
    this.make = make;
  }

  at(key) {
    if (!this.has(key)) {
      this.set(key, this.make(key));
    }
    return this.get(key);
  }

  add(key, amount) {
    this.set(key, this.at(key) + amount);
  }
}

export const sums = () => new Shelf(() => 0);
