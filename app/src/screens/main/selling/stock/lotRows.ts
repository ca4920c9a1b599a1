import {
  lotKey,
  sum,
  toMilli,
  toQty,
  type Lot,
  type Product,
  type Unit,
} from '@steelyard/ledger';
import type {LotFilter} from './screens';

/** Flat, so that a row is redrawn only when one of its own figures changes. */
export interface LotRow extends Pick<Lot, 'productId' | 'truckloadId' | 'qty'> {
  id: string;
  name: string;
  unit: Unit;
  archived: boolean;
  /** The product's quantity from all sources, where several hold some. */
  totalQty?: string;
}

export const isStocked = ({qty}: {qty: string}): boolean => qty !== '0';
export const isBelowZero = ({qty}: {qty: string}): boolean =>
  qty.startsWith('-');

export const isOfLot =
  ({productId, truckloadId}: LotFilter) =>
  (lot: Pick<Lot, 'productId' | 'truckloadId'>): boolean =>
    (!productId || lot.productId === productId) &&
    (!truckloadId || lot.truckloadId === truckloadId);

/** Every lot in the products' order, own goods first. A product has an own lot before it has moved. */
export function lotRowsOf(
  products: readonly Product[],
  lots: readonly Lot[],
): LotRow[] {
  const byProduct = new Map(products.map(({id}) => [id, [] as Lot[]]));
  lots.forEach(lot => byProduct.get(lot.productId)?.push(lot));

  return products.flatMap(({id: productId, name, unit, archived}) => {
    const held = byProduct.get(productId) ?? [];
    const own = held.find(lot => !lot.truckloadId) ?? {
      truckloadId: null,
      qty: '0',
    };
    const stocked = held.filter(isStocked);
    const totalQty =
      stocked.length > 1
        ? toQty(sum(stocked.map(lot => toMilli(lot.qty))))
        : undefined;
    return [own, ...held.filter(lot => lot.truckloadId)].map(
      ({truckloadId, qty}) => ({
        id: lotKey({productId, truckloadId}),
        productId,
        truckloadId,
        name,
        unit,
        archived,
        qty,
        totalQty,
      }),
    );
  });
}

/** The lots that hold something, then one row for each product that is sold out. */
export function onHand(rows: readonly LotRow[]): LotRow[] {
  const stocked = rows.filter(isStocked);
  const listed = new Set(stocked.map(row => row.productId));
  return stocked.concat(
    rows.filter(
      row => !row.truckloadId && !row.archived && !listed.has(row.productId),
    ),
  );
}
