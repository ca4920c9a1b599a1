import {randomUUID} from 'node:crypto';
import type {TestStall} from './TestStall';

/** A truckload with this label, whose 50 boxes were sold for 500.00. Gives its id. */
export async function consignPears(
  stall: TestStall,
  label: string,
): Promise<string> {
  const truckloadId = randomUUID();
  const product = await stall.create('/products', {
    name: `Pears ${label}`,
    unit: 'box',
    defaultPriceCents: 1000,
  });
  const consignor = await stall.create('/contacts', {
    kind: 'consignor',
    name: 'Orchard',
  });
  await stall.create('/purchases', {
    type: 'consignment',
    contactId: consignor.id,
    truckload: {id: truckloadId, label},
    lines: [{productId: product.id, qty: '50'}],
  });
  await stall.create('/tickets', {
    lines: [
      {productId: product.id, truckloadId, qty: '50', unitPriceCents: 1000},
    ],
  });
  return truckloadId;
}
