import {fileInOrder, isAfter, total} from './arithmetic';

const paidLater = (a, b) => (a.refund === b.refund ? isAfter(a, b) : b.refund);

/** A customer's debts and credits. A walk-in ticket has a tab to itself. */
export class Tab {
  customerId;
  open = {debt: [], credit: []};

  constructor(customerId) {
    this.customerId = customerId;
  }

  add(side, entry, cents, facts = {}) {
    const {id, at, place, day} = entry;
    const item = {id, at, place, day, side, tab: this, refund: false, ...facts};
    entry.item = Object.assign(item, {standing: cents, left: 0, links: []});
    this.reopen(item, cents);
    return entry.item;
  }

  reopen(item, cents) {
    if (item.left === 0 && cents > 0) {
      fileInOrder(this.open[item.side], item, paidLater);
    }
    item.left += cents;
  }

  useUp(item, cents) {
    item.left -= cents;
    if (item.left === 0 && cents > 0) {
      this.open[item.side].splice(this.open[item.side].indexOf(item), 1);
    }
  }

  pay(debt, credit, against) {
    const cents = Math.min(debt.left, credit.left);
    if (cents > 0) {
      const link = {debt, credit, cents, against};
      for (const item of [debt, credit]) {
        item.links.push(link);
        this.useUp(item, cents);
      }
    }
  }

  payTickets(debts, credit) {
    debts
      .toSorted((a, b) => (isAfter(a, b) ? 1 : -1))
      .forEach(debt => this.pay(debt, credit, true));
  }

  applyCredit() {
    const {debt, credit} = this.open;
    while (debt.length > 0 && credit.length > 0) {
      this.pay(debt[0], credit[0], false);
    }
  }

  /** Takes back part of an item that nothing is allocated to. */
  shrink(item, cents) {
    this.useUp(item, cents);
    item.standing -= cents;
  }

  /** Removes an item, and returns the allocations that this undid. */
  strike(item) {
    const {links} = item;
    for (const link of links) {
      for (const end of [link.debt, link.credit]) {
        end.links = end.links.filter(other => other !== link);
        this.reopen(end, link.cents);
      }
    }
    this.shrink(item, item.standing);
    return links;
  }
}

export const owedOn = debts => total(debts.map(debt => debt.left));
