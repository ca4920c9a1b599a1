import {
  lotKey,
  type LocalRecord,
  type StallRows,
  type Unit,
} from '@steelyard/ledger';
import {stands} from './lastSale';

export interface Tile {
  id: string;
  productId: string;
  truckloadId: string | null;
  name: string;
  unit: Unit;
  qty: string;
}

/** What can be sold. Own goods always can, since they are often sold before they are booked in. */
export function tilesOf({
  products,
  lots,
  truckloads,
}: Pick<StallRows, 'products' | 'lots' | 'truckloads'>): Map<string, Tile> {
  const tiles = new Map<string, Tile>();
  const offer = (productId: string, truckloadId: string | null) => {
    const id = lotKey({productId, truckloadId});
    const product = products.get(productId);
    const qty = lots.get(id)?.qty ?? '0';
    const done =
      product?.archived ||
      truckloads.get(truckloadId ?? '')?.status === 'settled';
    if (product && (hasStock(qty) || !done)) {
      const {name, unit} = product;
      tiles.set(id, {id, productId, truckloadId, name, unit, qty});
    }
  };
  products.forEach(({id}) => offer(id, null));
  lots.forEach(lot => lot.truckloadId && offer(lot.productId, lot.truckloadId));
  return tiles;
}

export const hasStock = (qty: string): boolean => Number(qty) > 0;

/** About as many tiles as a phone shows at once. */
const firstScreen = 9;

/**
 * The ids of tiles: last sold first, then by name, and sold-out ones at the end. A thumb
 * learns where a tile is, so those that stay on the first screen keep their `earlier` places.
 */
export function arrange(
  tiles: ReadonlyMap<string, Tile>,
  tickets: readonly LocalRecord<'ticket'>[],
  compareNames: (a: string, b: string) => number,
  earlier: readonly string[] = [],
): string[] {
  const sold = tickets.filter(stands).flatMap(({lines}) => lines.map(lotKey));
  const byName = [...tiles.values()]
    .sort((a, b) => compareNames(a.name, b.name))
    .map(({id}) => id);
  const onSale = (id: string) => (tiles.get(id)?.qty ?? '0') !== '0';
  const ranked = [
    ...new Set([...sold.filter(onSale), ...byName.filter(onSale), ...byName]),
  ];

  const front = ranked.slice(0, firstScreen).filter(onSale);
  const before = earlier.slice(0, front.length);
  const newcomers = front.filter(id => !before.includes(id));
  const kept = before.map(id => (front.includes(id) ? id : newcomers.shift()!));
  return [...new Set([...kept, ...ranked])];
}
