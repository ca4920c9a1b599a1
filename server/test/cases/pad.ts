import {randomUUID} from 'node:crypto';

/** One person's pad in a `TestStall`. Each method writes a request and returns its id. */
export class Pad {
  stall;
  who;

  constructor(stall, who) {
    this.stall = stall ?? this;
    this.who = who;
  }

  write(path, fields) {
    const body = {id: randomUUID(), ...fields};
    this.stall.queue({who: this.who, path, body, outcome: 201});
    return body.id;
  }

  contact = (kind, name) => this.write('/contacts', {kind, name});

  account = (kind, name) => this.write('/fund-accounts', {kind, name});

  product = (name, unit = 'jin') =>
    this.write('/products', {name, unit, defaultPriceCents: 200});

  line = (qty, more = {}) => ({
    productId: this.stall.cabbage,
    qty: String(qty),
    ...more,
  });

  buy = (qty, unitCostCents, more = {}) =>
    this.write('/purchases', {
      type: 'own',
      contactId: this.stall.a,
      lines: [this.line(qty, {unitCostCents})],
      ...more,
    });

  /** Receives goods on C's truckload T. */
  consign = (qty, more = {}) =>
    this.buy(qty, undefined, {
      type: 'consignment',
      contactId: this.stall.c,
      truckload: {id: this.stall.t, label: 'T'},
      ...more,
    });

  ticket = (lines, more = {}) =>
    this.write('/tickets', {customerId: this.stall.b, lines, ...more});

  sell = (qty, unitPriceCents, more = {}) =>
    this.ticket([this.line(qty, {unitPriceCents})], more);

  sellConsigned = (qty, unitPriceCents, more = {}) =>
    this.ticket(
      [this.line(qty, {unitPriceCents, truckloadId: this.stall.t})],
      more,
    );

  /** A ticket for B, paid now in cash. */
  sellForCash = (cents, more = {}) =>
    this.sell(1, cents, {
      payments: [{accountId: this.stall.cash, cents}],
      ...more,
    });

  take = (category, amountCents, more = {}) =>
    this.write('/cash-entries', {
      category,
      amountCents,
      toAccountId: this.stall.cash,
      ...more,
    });

  onDebt = (cents, more = {}) =>
    this.take('total_debt', cents, {contactId: this.stall.b, ...more});

  against = (ticketIds, cents, more = {}) =>
    this.take('ticket', cents, {ticketIds, ...more});

  pay = (category, amountCents, more = {}) =>
    this.write('/cash-entries', {
      category,
      amountCents,
      fromAccountId: this.stall.cash,
      ...more,
    });

  payConsignor = (cents, more = {}) =>
    this.pay('consignor', cents, {
      contactId: this.stall.c,
      truckloadId: this.stall.t,
      ...more,
    });

  toBank = (cents, more = {}) =>
    this.pay('transfer', cents, {toAccountId: this.stall.bank, ...more});

  opening = (amountCents, subject = {accountId: this.stall.cash}) =>
    this.write('/openings', {amountCents, ...subject});

  writeOff = (amountCents, subject = {contactId: this.stall.b}) =>
    this.write('/write-offs', {amountCents, reason: 'Forgiven', ...subject});

  stocktake = (qty, more = {}) =>
    this.write('/stocktakes', {
      lines: [{productId: this.stall.cabbage, countedQty: String(qty)}],
      ...more,
    });

  sendGoods = (to, qty, more = {}) =>
    this.write('/stock-transfers', {
      toStallId: to.id,
      lines: [this.line(qty, more)],
    });

  /** Counts Cash and closes the day. */
  settle = (expectedCents, countedCents, more = {}) =>
    this.write('/settlements', {
      day: this.stall.today,
      lines: [{accountId: this.stall.cash, expectedCents, countedCents}],
      ...more,
    });

  void = (id, more = {}) =>
    this.write(`${this.stall.written.get(id).path}/${id}/void`, {
      reason: 'Wrong',
      ...more,
    });

  /** Sends an earlier request once more. */
  again(id, change = {}) {
    const {path, body} = this.stall.written.get(id);
    return this.write(path, {...body, ...change});
  }
}
