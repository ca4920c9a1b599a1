import {
  lotKey,
  toMilli,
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
      product?.sync === 'refused' ||
      truckloads.get(truckloadId ?? '')?.status === 'settled';
    if (product && (toMilli(qty) > 0 || !done)) {
      const {name, unit} = product;
      tiles.set(id, {id, productId, truckloadId, name, unit, qty});
    }
  };
  products.forEach(({id}) => offer(id, null));
  lots.forEach(lot => lot.truckloadId && offer(lot.productId, lot.truckloadId));
  return tiles;
}

/** About as many tiles as a phone shows at once. */
const firstScreen = 9;

/** A thumb learns where a thing is, so those that stay keep their places, and a newcomer takes a leaver's. */
export function keepPlaces(
  ids: readonly string[],
  earlier: readonly string[] = [],
): string[] {
  const before = earlier.slice(0, ids.length);
  const newcomers = ids.filter(id => !before.includes(id));
  return before
    .map(id => (ids.includes(id) ? id : newcomers.shift()!))
    .concat(newcomers);
}

/** The ids of tiles: last sold first, then by name, and sold-out ones at the end. */
export function arrange(
  tiles: ReadonlyMap<string, Tile>,
  tickets: readonly LocalRecord<'ticket'>[],
  compareNames: (a: string, b: string) => number,
  earlier: readonly string[] = [],
): string[] {
  const sold = tickets.filter(stands).flatMap(({lines}) => lines.map(lotKey));
  // What is sold beyond a truckload is most likely the consignor's too, so its tile stands before the stall's own.
  const ownAndEmpty = ({truckloadId, qty}: Tile) =>
    Number(!truckloadId && qty === '0');
  const byName = [...tiles.values()]
    .sort(
      (a, b) => compareNames(a.name, b.name) || ownAndEmpty(a) - ownAndEmpty(b),
    )
    .map(({id}) => id);
  const onSale = (id: string) => (tiles.get(id)?.qty ?? '0') !== '0';
  const ranked = [
    ...new Set([...sold.filter(onSale), ...byName.filter(onSale), ...byName]),
  ];

  const front = ranked.slice(0, firstScreen).filter(onSale);
  return [...new Set([...keepPlaces(front, earlier), ...ranked])];
}
