import {useDeferredValue, useMemo, useState} from 'react';
import {useLanguage} from '../../../../../locales';
import {useHeldRecords, useLookup} from '../../../../../store/hooks';
import {arrange, tilesOf, type Tile} from '../draft/tiles';

/** Stock is live, but the order is fixed for each ticket, so that another clerk's sale moves nothing under a thumb. */
export function useTiles(draftId: string): Tile[] {
  const products = useLookup('products');
  const lots = useLookup('lots');
  const truckloads = useLookup('truckloads');
  const tickets = useHeldRecords('ticket');
  const language = useLanguage();
  const tiles = useMemo(
    () => tilesOf({products, lots, truckloads}),
    [products, lots, truckloads],
  );

  // Deferred, so that Save doesn't wait for the sorting.
  const turn = useDeferredValue(draftId);
  const arranged = (earlier?: string[]) => ({
    turn,
    ids: arrange(tiles, tickets, new Intl.Collator(language).compare, earlier),
  });
  const [order, setOrder] = useState(arranged);
  if (order.turn !== turn) {
    setOrder(arranged(order.ids));
  }

  return useMemo(
    () =>
      [...new Set([...order.ids, ...tiles.keys()])].flatMap(
        id => tiles.get(id) ?? [],
      ),
    [order, tiles],
  );
}
