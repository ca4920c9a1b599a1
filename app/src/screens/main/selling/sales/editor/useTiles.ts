import {useMemo} from 'react';
import {useLanguage} from '../../../../../locales';
import {useCurrent, useLookup} from '../../../../../store/hooks';
import {useAfterPaint} from '../../../../../utils';
import {heldTickets} from '../draft/lastSale';
import {arrange, tilesOf, type Tile} from '../draft/tiles';
import {useHeldStill} from './useHeldStill';

export function useTiles(draftId: string): Tile[] {
  const products = useLookup('products');
  const lots = useAfterPaint(useLookup('lots'));
  const truckloads = useLookup('truckloads');
  const read = useCurrent();
  const language = useLanguage();
  const tiles = useMemo(
    () => tilesOf({products, lots, truckloads}),
    [products, lots, truckloads],
  );

  const order = useHeldStill<string[]>(draftId, earlier =>
    arrange(
      tiles,
      heldTickets(read('records')),
      new Intl.Collator(language).compare,
      earlier,
    ),
  );

  return useMemo(
    () =>
      [...new Set([...order, ...tiles.keys()])].flatMap(
        id => tiles.get(id) ?? [],
      ),
    [order, tiles],
  );
}
