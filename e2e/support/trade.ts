import {dayMs} from '@steelyard/ledger';
import type {TestStall} from './TestStall';

/** Gives the stall cabbage at 2.00, and a way to sell it on credit through the API. */
export async function sellingCabbage(stall: TestStall) {
  const {id: productId} = await stall.create('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  const sell = (
    customer: {id: string},
    qty: string,
    {daysAgo = 0, truckloadId}: {daysAgo?: number; truckloadId?: string} = {},
  ) =>
    stall.create('/tickets', {
      customerId: customer.id,
      occurredAt: new Date(Date.now() - daysAgo * dayMs).toISOString(),
      lines: [{productId, truckloadId, qty, unitPriceCents: 200}],
    });
  return {productId, sell};
}
