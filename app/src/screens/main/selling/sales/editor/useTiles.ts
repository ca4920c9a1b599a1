import {useMemo} from 'react';
import {useLanguage} from '../../../../../locales';
import {useHeldRecords, useLookup} from '../../../../../store/hooks';
import {arrange, tilesOf, type Tile} from '../draft/tiles';
import {useHeldStill} from './useHeldStill';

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

  const order = useHeldStill<string[]>(draftId, earlier =>
    arrange(tiles, tickets, new Intl.Collator(language).compare, earlier),
  );

  return useMemo(
    () =>
      [...new Set([...order, ...tiles.keys()])].flatMap(
        id => tiles.get(id) ?? [],
      ),
    [order, tiles],
  );
}
