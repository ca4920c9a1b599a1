import {randomUUID as id} from 'node:crypto';
import type {TestStall} from './market';
import type {Phone} from './Phone';

interface Tracer {
  recordId: string;
  contactId: string;
  cents: number;
  author: Phone;
}

/**
 * Judges a simulation, and shares no code with the ledger. A tracer is a record
 * that is the only one ever to name its contact, so that contact's balance, on any
 * phone at any moment, tells how often the record is being counted.
 */
export class Auditor {
  readonly faults: string[] = [];
  readonly savedIds = new Set<string>();
  readonly discardedIds = new Set<string>();
  looks = 0;
  private readonly seen = new WeakSet();
  private readonly tracers: Tracer[] = [];
  private readonly reservedIds = new Set<string>();
  private readonly unused: string[] = [];
  private readonly stall: TestStall;

  constructor(stall: TestStall) {
    this.stall = stall;
  }

  isFree = (rowId: string) => !this.reservedIds.has(rowId);

  async reserveCustomers(count: number) {
    this.unused.push(...Array.from({length: count}, () => id()));
    this.unused.forEach(each => this.reservedIds.add(each));
    await this.stall.post('/batch', {
      items: this.unused.map(each => ({
        path: '/contacts',
        body: {id: each, kind: 'customer', name: 'Traced'},
      })),
    });
  }

  /** A ticket on credit or a receipt, for `units` times 2.00. */
  tracer(author: Phone, kind: 'ticket' | 'cashEntry', units: number) {
    const contactId = this.unused.pop();
    const amountCents = units * 200;
    const request =
      kind === 'ticket'
        ? this.stall.ticket(`${units}`, {customerId: contactId})
        : {
            id: id(),
            category: 'total_debt',
            amountCents,
            contactId,
            toAccountId: this.stall.cashId,
          };
    const cents = kind === 'ticket' ? amountCents : -amountCents;
    this.tracers.push({recordId: request.id, contactId, cents, author});
    this.reservedIds.add(request.id);
    return [{kind, request}];
  }

  look(phone: Phone) {
    const {stalls} = phone.state;
    if (phone.phase !== 'ready' || this.seen.has(stalls)) {
      return;
    }
    this.seen.add(stalls);
    this.looks += 1;
    for (const {recordId, contactId, cents, author} of this.tracers) {
      const times = phone.balanceOf(contactId) / cents + 0;
      const queued = phone.queue.find(entry => entry.id === recordId);
      let allowed = [0, 1];
      if (queued) {
        allowed = queued.sync === 'refused' ? [0] : [1];
      } else if (author === phone && this.savedIds.has(recordId)) {
        allowed = this.discardedIds.has(recordId) ? allowed : [1];
      }
      if (!allowed.includes(times)) {
        this.faults.push(
          `${recordId} (${queued?.sync ?? 'not queued'}) counted ${times} times`,
        );
      }
    }
  }
}
