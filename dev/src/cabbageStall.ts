import {randomUUID} from 'node:crypto';
import {limits, type BatchItem, type BatchResult} from '@steelyard/ledger';
import {ok, type Client} from './client';

/** The least stall that can sell, for work that needs trade and doesn't mind which. */
export async function openStall(owner: Client) {
  const [id, productId, customerId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const path = `/stalls/${id}`;

  async function post(items: BatchItem[]) {
    const reply = await ok(
      owner.post<{items: BatchResult[]}>(`${path}/batch`, {items}),
    );
    const refused = reply.items.find(({status}) => status >= 300);
    if (refused) {
      throw new Error(`A record was refused: ${JSON.stringify(refused.body)}`);
    }
  }

  /** A request for a new ticket of 60.00, on credit. */
  const ticket = () => ({
    id: randomUUID(),
    customerId,
    lines: [{productId, qty: '30', unitPriceCents: 200}],
  });

  async function sell(ticketCount: number) {
    for (let left = ticketCount; left > 0; left -= limits.batchItems) {
      const length = Math.min(left, limits.batchItems);
      await post(
        Array.from({length}, () => ({path: '/tickets', body: ticket()})),
      );
    }
  }

  await ok(
    owner.post('/stalls', {
      id,
      name: 'North Stall',
      city: 'Beijing',
      timeZone: 'Asia/Shanghai',
    }),
  );
  await post([
    {
      path: '/products',
      body: {id: productId, name: '白菜', unit: 'jin', defaultPriceCents: 200},
    },
    {path: '/contacts', body: {id: customerId, kind: 'customer', name: '老王'}},
  ]);
  return {id, path, ticket, sell};
}

export type CabbageStall = Awaited<ReturnType<typeof openStall>>;
