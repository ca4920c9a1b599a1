import {Dice, ok} from '@steelyard/dev';
import {sums, thousandths} from '../auditor/arithmetic';
import {Auditor, tradingDay} from '../auditor/auditor';
import {lotName} from '../auditor/books';

/** The stall as it really is, whatever its books have heard so far. */
export class World {
  server;
  dice;
  auditor = new Auditor();
  now = Date.parse('2026-12-24T12:00:00Z');
  round = 0;
  /** Scales how often a record is late, mistaken or voided. */
  trouble = 1;
  closedDay = '';
  unsettled;

  cash = sums();
  goods = sums();
  spoiled = sums();

  stallId;
  sisterId;
  staff = {owner: [], sales: [], cashier: [], stock: []};
  ids = {customer: [], supplier: [], consignor: [], account: [], product: []};
  truckloads = [];
  consignedLots = [];

  /** Deeds that wait on a phone, some that are posted, and mistakes yet to be voided. */
  unsent = [];
  remembered = [];
  mistakes = [];
  /** How often each thing has happened. */
  tally = sums();

  constructor(server, seed) {
    this.server = server;
    this.dice = new Dice(seed);
  }

  get owner() {
    return this.staff.owner[0];
  }

  get books() {
    return this.auditor.stalls.at(this.stallId);
  }

  get lots() {
    const own = this.ids.product.map(productId => ({productId}));
    return [...own, ...this.consignedLots.slice(-4)];
  }

  any = kind => this.dice.pick(this.ids[kind]);

  troubled = odds => this.dice.chance(odds * this.trouble);

  read = (path, stallId = this.stallId) =>
    ok(this.owner.get(`/stalls/${stallId}${path}`));

  /** A request that someone in that role writes at this moment. */
  deed(role, path, fields) {
    const afterClose = this.closedDay === tradingDay(this.now);
    const body = {
      id: this.dice.id(),
      occurredAt: new Date(this.now).toISOString(),
      nextDay: afterClose && !this.troubled(0.2),
      ...fields,
    };
    return {by: this.dice.pick(this.staff[role]), path, body, real: true};
  }

  /** Moves the cash and goods that a request tells of or, with −1, moves them back. */
  carryOut({path, body}, sign = 1) {
    const way = {'/purchases': 1, '/tickets': -1}[path];
    for (const line of way ? body.lines : []) {
      const truckloadId =
        body.type === 'consignment' ? body.truckload.id : line.truckloadId;
      const lot = lotName({...line, truckloadId});
      this.goods.add(lot, sign * way * thousandths(line.qty));
    }
    const moves = body.payments ?? [
      {accountId: body.toAccountId, cents: body.amountCents},
      {accountId: body.fromAccountId, cents: -body.amountCents},
    ];
    for (const {accountId, cents} of moves.filter(move => move.accountId)) {
      this.cash.add(accountId, sign * cents);
    }
  }

  /** Puts a deed on its author's phone, which may have no signal for a day or more. */
  queue(deed, rounds = this.troubled(0.25) ? this.dice.between(1, 12) : 0) {
    this.unsent.push(Object.assign(deed, {dueRound: this.round + rounds}));
  }
}
