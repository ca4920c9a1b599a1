import {fileInOrder, fraction, isAfter, total} from './arithmetic';

/** What can be counted: the cents of an account, or the thousandths of a lot. */
export class Holding {
  id;
  units = 0;
  moves = [];
  counts = [];

  constructor(id) {
    this.id = id;
  }

  move({at, place}, units) {
    this.units += units;
    fileInOrder(this.moves, {at, place, units});
  }

  unitsAt(when) {
    return this.units - total(since(this.moves, when).map(move => move.units));
  }

  firstCountAfter(when) {
    return since(this.counts, when).find(count => !count.entry.voided);
  }
}

const since = (list, when) =>
  list.slice(list.findLastIndex(item => !isAfter(item, when)) + 1);

export class Lot extends Holding {
  cents = 0;
  arrivals = [];

  get lastPrice() {
    const last = this.arrivals.findLast(arrival => !arrival.entry.voided);
    return last ?? {cents: 0, units: 1};
  }

  get unitCost() {
    return this.units > 0
      ? {cents: this.cents, units: this.units}
      : this.lastPrice;
  }

  costOf(units) {
    const onHand = Math.min(units, Math.max(this.units, 0));
    return worth(this.unitCost, onHand) + worth(this.lastPrice, units - onHand);
  }

  /** How much more the goods sold beyond stock cost than was thought, given an arrival. */
  underCosted(arrival) {
    const covered = Math.min(arrival.units, -this.units);
    return covered > 0 ? worth(arrival, covered) - worth(this, covered) : 0;
  }

  /** Value that the quantity can't carry. */
  get strayCents() {
    return Math.sign(this.cents) === Math.sign(this.units) ? 0 : this.cents;
  }
}

export const worth = (price, units) =>
  fraction(price.cents, units, price.units);
