import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {ok, type CabbageStall, type Client} from '@steelyard/dev';
import type {BatchResult, Ticket} from '@steelyard/ledger';

/** How many tickets each device sends at a time. */
const batchSizes = [1, 1, 1, 1, 1, 2, 5, 20];

const label = ({day, number}: Ticket) => `${day} no. ${number}`;

/** Devices that sell without pause, and send each batch again until the server takes it. */
export function startClerks(client: Client, stall: CabbageStall) {
  const acknowledged = new Map<string, string>();
  const sales = new EventEmitter();
  let selling = true;
  let replays = 0;

  async function send(tickets: unknown[]) {
    const items = tickets.map(body => ({path: '/tickets', body}));
    for (;;) {
      const reply = await client
        .post<{items?: BatchResult[]}>(`${stall.path}/batch`, {items})
        .catch(() => ({status: 503, body: {items: undefined}}));
      const results = reply.body.items ?? [reply];
      if (results.every(({status}) => status < 500)) {
        return results;
      }
      await sleep(50);
    }
  }

  const devices = batchSizes.map(async length => {
    while (selling) {
      for (const {status, body} of await send(
        Array.from({length}, stall.ticket),
      )) {
        assert.ok(
          status < 300,
          `A ticket was refused: ${JSON.stringify(body)}`,
        );
        acknowledged.set((body as Ticket).id, label(body as Ticket));
        replays += Number(status === 200);
      }
      sales.emit('sale');
    }
  });

  async function storedTickets() {
    const tickets: Ticket[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: {items: Ticket[]; next: string | null} = await ok(
        client.get(`${stall.path}/tickets?limit=500&cursor=${cursor}`),
      );
      tickets.push(...page.items);
      cursor = page.next;
    }
    return tickets.sort((a, b) => a.seq - b.seq);
  }

  return {
    nextSale: () => once(sales, 'sale', {signal: AbortSignal.timeout(120_000)}),

    /** Stops selling, and holds the books against what the devices were told. */
    async audit(): Promise<string> {
      selling = false;
      await Promise.all(devices);
      const tickets = await storedTickets();
      assert.deepEqual(
        new Map(tickets.map(ticket => [ticket.id, label(ticket)])),
        acknowledged,
      );
      const lastNumbers = new Map<string, number>();
      for (const {day, number} of tickets) {
        assert.equal(
          number,
          (lastNumbers.get(day) ?? 0) + 1,
          `The numbers of ${day} have a gap.`,
        );
        lastNumbers.set(day, number);
      }
      return `${tickets.length} tickets acknowledged, none lost or doubled, no gap; ${replays} had lost their first reply`;
    },
  };
}
