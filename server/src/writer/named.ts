import {
  addDays,
  beginning,
  lineCents,
  lotKey,
  sum,
  toMilli,
  type Command,
  type Item,
  type LotRef,
} from '@steelyard/ledger';

/** The fields by which a request, a record or one of their lines names other rows. */
interface Naming {
  contactId?: string | null;
  customerId?: string | null;
  accountId?: string | null;
  fromAccountId?: string | null;
  toAccountId?: string | null;
  productId?: string | null;
  truckloadId?: string | null;
  truckload?: {id: string} | null;
  ticketIds?: string[];
  lines?: Naming[];
  payments?: Naming[];
}

function addAll(set: Set<string>, ids: (string | null | undefined)[]) {
  ids.forEach(id => id && set.add(id));
}

/** Gathers which of a stall's rows a group of records needs loaded. */
export class Named {
  readonly contactIds = new Set<string>();
  readonly accountIds = new Set<string>();
  readonly productIds = new Set<string>();
  readonly truckloadIds = new Set<string>();
  readonly itemIds = new Set<string>();
  readonly lots = new Map<string, LotRef>();
  readonly days = new Set<string>();
  /** How much of each customer's oldest open debts or credits the records can reach. */
  readonly reach = new Map<
    string,
    Pick<Item, 'customerId' | 'side'> & {cents: number}
  >();
  /** When their lines may stand, by date, so that the years between two moments aren't read. */
  readonly spans = new Map<string, {from: string; to: string}>();

  addNames(thing: object, truckloadOfLines?: string): void {
    const naming: Naming = thing;
    const {productId} = naming;
    const truckloadId =
      naming.truckloadId ?? naming.truckload?.id ?? truckloadOfLines;
    addAll(this.contactIds, [naming.contactId, naming.customerId]);
    addAll(this.accountIds, [
      naming.accountId,
      naming.fromAccountId,
      naming.toAccountId,
    ]);
    addAll(this.truckloadIds, [truckloadId]);
    addAll(this.itemIds, naming.ticketIds ?? []);
    if (productId) {
      this.productIds.add(productId);
      // Both lots: only the truckload's own row says whose goods it brought.
      for (const lot of [
        {productId, truckloadId: null},
        {productId, truckloadId: truckloadId ?? null},
      ]) {
        this.lots.set(lotKey(lot), lot);
      }
    }
    naming.lines?.forEach(line => this.addNames(line, truckloadId));
    naming.payments?.forEach(payment => this.addNames(payment));
  }

  /** The stall's settings aren't known yet, so this notes each day that the moment may fall on. */
  addMoment(moment: string, orUntil = moment): void {
    const date = moment.slice(0, 10);
    const span = this.spans.get(date);
    if (span) {
      span.from = moment < span.from ? moment : span.from;
      span.to = orUntil > span.to ? orUntil : span.to;
    } else {
      this.spans.set(date, {from: moment, to: orUntil});
      addAll(
        this.days,
        [-2, -1, 0, 1, 2, 3].map(count => addDays(date, count)),
      );
    }
  }

  addCommand({kind, request}: Command, moment: string): void {
    this.addNames(request);
    this.addMoment(moment);
    if (kind === 'opening') {
      this.addMoment(beginning.at);
    } else if (kind === 'settlement') {
      const day = request.day < moment ? request.day : moment.slice(0, 10);
      const midnight = (days: number) => `${addDays(day, days)}T00:00:00.000Z`;
      this.addMoment(midnight(-2), midnight(3));
    }
  }

  addReach(
    customerId: string | null | undefined,
    sides: Item['side'][],
    cents: number,
  ): void {
    for (const side of customerId ? sides : []) {
      const key = `${customerId} ${side}`;
      this.reach.set(key, {
        customerId: customerId!,
        side,
        cents: Math.abs(cents) + (this.reach.get(key)?.cents ?? 0),
      });
    }
  }

  /** `customerOf` gives the customer of a ticket that is already in the books. */
  addReachOf(
    {kind, request}: Command,
    customerOf: (ticketId: string) => string | null | undefined,
  ): void {
    if (kind === 'ticket') {
      const cents = sum(
        request.lines.map(line =>
          lineCents(toMilli(line.qty), line.unitPriceCents),
        ),
      );
      this.addReach(request.customerId, ['credit'], cents);
    } else if ('amountCents' in request) {
      const [ticketId] = 'ticketIds' in request ? request.ticketIds : [];
      this.addReach(
        request.contactId ?? (ticketId && customerOf(ticketId)),
        ['debt', 'credit'],
        request.amountCents,
      );
    }
  }
}
