import {useLayoutEffect, useRef} from 'react';
import {useAfterPaint} from '../utils/useAfterPaint';

/** About as many rows as a phone shows under a search box. */
const rowsInSight = 8;
/** More than a list ever has drawn at its top. */
const mostRefilled = 100;

/** The first `count` of `items` over what is drawn of `earlier`, with no row twice. */
function topOver<Item>(
  items: readonly Item[],
  earlier: readonly Item[],
  count: number,
  keyOf: (item: Item) => string,
): readonly Item[] {
  if (items.length <= count) {
    return items;
  }
  const top = items.slice(0, count);
  const topKeys = new Set(top.map(keyOf));
  const isOnTop = (item: Item) => topKeys.has(keyOf(item));
  const displaced = earlier.slice(0, count).filter(item => !isOnTop(item));
  return top.concat(
    earlier
      .slice(count, mostRefilled)
      .map(item => (isOnTop(item) ? displaced.pop()! : item)),
  );
}

interface Searched<Item> {
  items: readonly Item[];
  /** What `items` were found by. Without one, the list is left as it is. */
  query: string | undefined;
  keyOf: (item: Item) => string;
  inSight?: number;
}

/**
 * Makes a keystroke cost the same in a list of any length. The rows in sight are drawn
 * with it, and those below in a render that the next keystroke may cut short. A search
 * refills the rows that are there; at any other time a row stays with its item, so that
 * a change from another device moves no field under a thumb.
 */
export function useSearchedRows<Item>({
  items,
  query,
  keyOf,
  inSight = rowsInSight,
}: Searched<Item>) {
  const refilling = useAfterPaint(query) !== query;
  const drawn = useRef({
    rows: items,
    places: new Map<string, string>(),
    refilling: query !== undefined,
  });
  const last = drawn.current;
  const rows = refilling ? topOver(items, last.rows, inSight, keyOf) : items;
  const places =
    refilling || last.refilling
      ? new Map(
          rows
            .slice(0, mostRefilled)
            .map((item, index) => [keyOf(item), `place ${index}`]),
        )
      : last.places;
  useLayoutEffect(() => {
    drawn.current = {rows, places, refilling};
  });
  return {
    rows,
    refilling,
    rowKeyOf: (item: Item) => places.get(keyOf(item)) ?? keyOf(item),
  };
}
