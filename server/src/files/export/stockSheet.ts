import {lotKey, toQty, type LotRef, type Move} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {chunkRows, inChunks} from '../../books/cut';
import {keyOf, oldestFirst, startOf, type Keyed} from '../../books/order';
import {boundsOf} from '../../books/range';
import {statement} from '../../db/sql';
import {sheetOf, type Column, type Sheet} from '../workbook';
import type {ExportContext} from './context';
import type {Names} from './recordSheets';

type Held = LotRef & {qtyMilli: number; valueCents: number};

const held =
  'product_id AS "productId", truckload_id AS "truckloadId", qty_milli AS "qtyMilli", value_cents AS "valueCents"';

export const selectHeld = statement<Held>(
  `SELECT ${held} FROM lots WHERE stall_id = $1 ORDER BY product_id, source_id`,
);

const selectMoves = statement<Held & Keyed & Pick<Move, 'reason'>>(`
  SELECT ${oldestFirst}, ${held}, reason FROM stock_moves l
  WHERE stall_id = $1 AND seq <= $2 AND (${oldestFirst}) > ($3, $4, $5, $6, $7)
  ORDER BY ${oldestFirst}
  LIMIT ${chunkRows}`);

const figures = [
  'openingQty',
  'received',
  'sold',
  'lost',
  'transferred',
  'closingQty',
] as const;

const figureOf: Partial<Record<Move['reason'], (typeof figures)[number]>> = {
  purchase: 'received',
  transfer_in: 'received',
  sale: 'sold',
  stocktake: 'lost',
  transfer_out: 'transferred',
};

/** Works back from what is on hand, through the moves since the range began. */
async function* tallies(
  db: Pool,
  {stall, range, cut}: ExportContext,
  names: Names,
  onHand: Held[],
) {
  const [from, to] = boundsOf(range);
  const lots = new Map(
    onHand.map(lot => [
      lotKey(lot),
      {
        ...lot,
        ...names.get(lot.productId)!,
        openingQty: lot.qtyMilli,
        received: 0,
        sold: 0,
        lost: 0,
        transferred: 0,
        closingQty: lot.qtyMilli,
      },
    ]),
  );
  for await (const moves of inChunks<Held & Keyed & Pick<Move, 'reason'>>(
    last =>
      selectMoves(db, stall.id, cut, ...(last ? keyOf(last) : startOf(from))),
  )) {
    for (const move of moves) {
      const lot = lots.get(lotKey(move))!;
      const figure = figureOf[move.reason];
      lot.openingQty -= figure ? move.qtyMilli : 0;
      if (move.day > to) {
        lot.closingQty -= move.qtyMilli;
        lot.valueCents -= move.valueCents;
      } else if (figure) {
        lot[figure] += figure === 'received' ? move.qtyMilli : -move.qtyMilli;
      }
    }
  }
  yield [...lots.values()]
    .filter(lot => figures.some(figure => lot[figure] !== 0))
    .sort((a, b) => a.name.localeCompare(b.name, 'zh'));
}

export function stockSheet(
  db: Pool,
  context: ExportContext,
  names: Names,
  onHand: Held[],
): Sheet {
  const {say} = context;
  return sheetOf(say('stock'), tallies(db, context, names, onHand), [
    [say('product'), 'text', lot => lot.name],
    [
      say('truckload'),
      'text',
      lot => names.get(lot.truckloadId)?.name ?? say('own'),
    ],
    [say('unit'), 'word', lot => say(lot.unit!)],
    ...figures.map((figure): Column<Record<typeof figure, number>> => [
      say(figure),
      'number',
      lot => toQty(lot[figure]),
    ]),
    [say('closingValue'), 'cents', lot => lot.valueCents],
  ]);
}
