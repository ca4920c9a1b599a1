import type {StocktakeRequest} from '../api';
import {postCount, refuseRepeats} from '../books/counts';
import {begin} from '../books/dating';
import type {Body, Context, Entry} from '../books/entry';
import {toMilli, toQty} from '../numbers/decimal';
import {sum} from '../numbers/money';

export function postStocktake(
  context: Context,
  request: StocktakeRequest,
): Entry[] {
  const {books} = context;
  const entry = begin(context, 'stocktake', request);
  const lots = request.lines.map((line, index) => books.lotOfLine(line, index));
  refuseRepeats(lots, 'productId');

  const lines = lots.map((lot, index) => {
    const {countedQty} = request.lines[index]!;
    // Even with no difference, devices are to learn that the lot was counted.
    books.lots.put(books.lot(lot));
    const {expected, difference, differenceCents} = postCount(
      entry,
      lot,
      toMilli(countedQty),
    );
    return {
      ...lot,
      countedQty,
      expectedQty: toQty(expected),
      differenceQty: toQty(difference),
      differenceCents,
    };
  });
  if (entry.moves.length > 0) {
    entry.notices.push({
      kind: 'count_difference',
      cents: sum(lines.map(line => line.differenceCents)),
    });
  }
  entry.body = {lines, note: request.note} satisfies Body<'stocktake'>;
  return [entry];
}
