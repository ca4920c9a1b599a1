import {lotKey, toQty, type LotRef, type Move} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {chunkRows, linesIn} from '../../books/cut';
import {oldestFirst, type Keyed} from '../../books/order';
import {statement} from '../../db/sql';
import type {HeldLot} from '../../stock/held';
import {sheetOf, type Column, type Sheet} from '../workbook';
import type {ExportContext} from './context';
import type {Names} from './recordSheets';

type MoveRow = LotRef & Keyed & Pick<Move, 'reason' | 'qtyMilli'>;

const selectMoves = statement<MoveRow>(`
  SELECT ${oldestFirst}, product_id AS "productId", truckload_id AS "truckloadId", qty_milli AS "qtyMilli", reason
  FROM stock_moves l
  WHERE stall_id = $1 AND (${oldestFirst}) > ($2, $3, $4, $5, $6) AND day <= $7 AND seq <= $8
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

/** Works back from what each lot held at the end of the range, through the range's moves. */
async function* tallies(
  db: Pool,
  {stall, range, cut}: ExportContext,
  names: Names,
  held: Promise<HeldLot[]>,
) {
  const lots = new Map(
    (await held).map(lot => [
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
  for await (const moves of linesIn(range, cut, (...values) =>
    selectMoves(db, stall.id, ...values),
  )) {
    for (const move of moves) {
      const {reason, qtyMilli} = move;
      const lot = lots.get(lotKey(move))!;
      const figure = figureOf[reason];
      if (figure) {
        lot.openingQty -= qtyMilli;
        lot[figure] += figure === 'received' ? qtyMilli : -qtyMilli;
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
  held: Promise<HeldLot[]>,
): Sheet {
  const {say} = context;
  return sheetOf(say('stock'), tallies(db, context, names, held), [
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
