import {fileInOrder, fraction, Shelf, sums, total} from './arithmetic';
import {Tab} from './debts';
import {Holding, Lot, worth} from './holdings';

export const lotName = line => `${line.productId} ${line.truckloadId ?? 'own'}`;

/** One stall's books, as the auditor keeps them. */
export class Books {
  entries = new Map();
  accounts = new Shelf(id => new Holding(id));
  lots = new Shelf(name => new Lot(name));
  tabs = new Shelf(customerId => new Tab(customerId));
  truckloads = new Map();
  /** Of contacts and accounts, by id. */
  kinds = new Map();
  /** Each day's change to a contact, an account or a figure of the reports. */
  byDay = new Shelf(sums);
  lastNumbers = sums();
  closings = [];
  commissionBps = 0;

  get closedThrough() {
    return this.closings.findLast(entry => !entry.voided)?.day ?? '';
  }

  sumOf(name, includes = day => Boolean(day)) {
    const days = [...this.byDay.at(name)].filter(([day]) => includes(day));
    return total(days.map(([, cents]) => cents));
  }

  receiveTruckload(id, consignorId) {
    if (!this.truckloads.has(id)) {
      this.truckloads.set(id, new Truckload(consignorId, this.commissionBps));
    }
  }
}

class Truckload {
  consignorId;
  commissionBps;
  openingCents = 0;
  salesCents = 0;
  expensesCents = 0;
  commissionCents = 0;
  paidCents = 0;
  writtenOffCents = 0;

  constructor(consignorId, commissionBps) {
    this.consignorId = consignorId;
    this.commissionBps = consignorId ? commissionBps : 0;
  }

  get dueCents() {
    const taken = this.expensesCents + this.commissionCents;
    return this.consignorId ? this.openingCents + this.salesCents - taken : 0;
  }

  get leftCents() {
    return this.dueCents - this.paidCents - this.writtenOffCents;
  }

  get status() {
    const dealtWith = this.paidCents !== 0 || this.writtenOffCents !== 0;
    return dealtWith && this.leftCents === 0 ? 'settled' : 'open';
  }
}

/** What each kind of line does to the books. A void writes them again, negated. */
const lineKinds = {
  figure({books, day}, name, cents) {
    books.byDay.at(name).add(day, cents);
  },
  balance({books, day, at}, id, cents) {
    books.byDay.at(id).add(at === -Infinity ? '0000' : day, cents);
  },
  cash(entry, accountId, cents) {
    lineKinds.balance(entry, accountId, cents);
    entry.books.accounts.at(accountId).move(entry, cents);
  },
  goods(entry, lot, units, cents) {
    lot.move(entry, units);
    lot.cents += cents;
  },
  truckload(entry, [id, part], cents) {
    const load = entry.books.truckloads.get(id);
    const {leftCents, commissionCents} = load;
    load[part] += cents;
    load.commissionCents = fraction(load.salesCents, load.commissionBps, 1e4);
    const earned = load.commissionCents - commissionCents;
    lineKinds.figure(entry, 'commissionCents', earned);
    lineKinds.balance(entry, load.consignorId, load.leftCents - leftCents);
  },
};

export function write(entry, kind, subject, ...amounts) {
  entry.lines.push([kind, subject, ...amounts]);
  lineKinds[kind](entry, subject, ...amounts);
}

export function revalue(entry, lot, costCents) {
  if (costCents !== 0) {
    write(entry, 'goods', lot, 0, -costCents);
    write(entry, 'figure', 'costCents', costCents);
  }
}

function adjust({entry, unitCost}, holding, units) {
  if (holding instanceof Lot) {
    write(entry, 'goods', holding, units, worth(unitCost, units));
    write(entry, 'figure', 'stockLossCents', -worth(unitCost, units));
  } else {
    write(entry, 'cash', holding.id, units);
    write(entry, 'figure', 'cashShortCents', -units);
  }
}

/** Enters a count, and returns what the books showed for its moment. */
export function count(entry, holding, countedUnits) {
  const expected = holding.unitsAt(entry);
  const {at, place} = entry;
  const fact = {at, place, entry, unitCost: holding.unitCost};
  fileInOrder(holding.counts, fact);
  adjust(fact, holding, countedUnits - expected);
  return expected;
}

/** Corrects the counts that already held the entry, and returns what they counted. */
export function correctCounts(entry) {
  const moved = sums();
  for (const [kind, subject, units] of entry.lines) {
    if (kind === 'cash') {
      moved.add(entry.books.accounts.at(subject), units);
    } else if (kind === 'goods') {
      moved.add(subject, units);
    }
  }
  const counted = [];
  for (const [holding, units] of moved) {
    const later = holding.firstCountAfter(entry);
    if (later) {
      adjust(later, holding, -units);
      counted.push(holding);
    }
    if (holding instanceof Lot) {
      revalue(entry, holding, holding.strayCents);
    }
  }
  return counted;
}
