import {
  cashEntryEffects,
  toQty,
  writeOffEffects,
  type AccountOfSales,
  type CashEntry,
  type ContactKind,
  type Part,
  type Truckload,
  type WriteOff,
} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {isVoided, joinRecords} from '../books/records';
import {inSnapshot, statement, type Db} from '../db/sql';
import {found} from '../http/problem';
import {readGoods, withProduct} from './goods';
import {readTruckload} from './list';

type InMilli<Line> = Omit<Line, 'qty'> & {qtyMilli: number};

// A void is summed on the day of its ticket, so that the two drop out together.
const selectSales = statement<
  InMilli<AccountOfSales['sales'][number]>
>(`${withProduct(`
  SELECT
    CASE WHEN reverses THEN (
      SELECT day FROM records
      WHERE stall_id = $1 AND id = (SELECT voids_id FROM records WHERE stall_id = $1 AND id = m.record_id)
    ) ELSE day END AS day,
    product_id AS "productId", unit_price_cents AS "unitPriceCents",
    -sum(qty_milli) AS "qtyMilli", nullif(-sum(packages), 0) AS packages, sum(net_cents) AS "netCents"
  FROM stock_moves m
  WHERE stall_id = $1 AND truckload_id = $2 AND reason = 'sale'
  GROUP BY 1, 2, 3 HAVING sum(qty_milli) <> 0`)}
  ORDER BY g.day, p.name, p.id, g."unitPriceCents" DESC`);

const selectLosses = statement<
  InMilli<AccountOfSales['losses'][number]>
>(`${withProduct(`
  SELECT l.day, l.product_id AS "productId", shown.body->>'note' AS note, -sum(l.qty_milli) AS "qtyMilli"
  FROM stock_moves l ${joinRecords}
  WHERE l.stall_id = $1 AND l.truckload_id = $2 AND l.reason = 'stocktake'
  GROUP BY 1, 2, 3 HAVING sum(l.qty_milli) <> 0`)}
  ORDER BY g.day, p.name, p.id, g.note`);

type MoneyRecord = {id: string; day: string; contactKind?: ContactKind} & (
  | {recordKind: 'cashEntry'; body: CashEntry}
  | {recordKind: 'writeOff'; body: WriteOff}
);

const selectMoney = statement<MoneyRecord>(`
  SELECT id, day, kind AS "recordKind", body,
    (SELECT kind FROM contacts WHERE stall_id = $1 AND id = r.contact_id) AS "contactKind"
  FROM records r
  WHERE stall_id = $1 AND truckload_id = $2 AND kind IN ('cashEntry', 'writeOff') AND NOT ${isVoided('r.id')}
  ORDER BY day, occurred_at, seq`);

const selectName = statement<{name: string}>(
  'SELECT name FROM contacts WHERE stall_id = $1 AND id = $2',
);

async function readMoney(db: Db, {stallId, id, consignorId}: Truckload) {
  const entries = (await selectMoney(db, stallId, id)).map(record => {
    const known = {
      contactKind: () => record.contactKind,
      consignorOf: () => consignorId,
    };
    return record.recordKind === 'cashEntry'
      ? {
          record,
          note: record.body.note,
          ...cashEntryEffects(record.body, known),
        }
      : {
          record,
          note: record.body.reason,
          ...writeOffEffects(record.body, known),
        };
  });
  const ofPart = (part: Part) =>
    entries.flatMap(({record, note, postings}) =>
      postings
        .filter(posting => posting.truckloadId === id && posting.part === part)
        .map(({cents}) => ({
          record: {id: record.id, recordKind: record.recordKind},
          day: record.day,
          amountCents: cents,
          note,
        })),
    );
  return {
    expenses: ofPart('expense'),
    payments: ofPart('payment'),
    writeOffs: ofPart('write_off'),
  };
}

const withQty = <Row extends {qtyMilli: number}>({qtyMilli, ...row}: Row) => ({
  ...row,
  qty: toQty(qtyMilli),
});

export const readAccountOfSales = (
  db: Pool,
  {stallId, id}: {stallId: string; id: string},
): Promise<AccountOfSales> =>
  inSnapshot(db, async tx => {
    const truckload = found(await readTruckload(tx, stallId, id));
    const [[consignor], goods, sales, losses, money] = await Promise.all([
      selectName(tx, stallId, truckload.consignorId),
      readGoods(tx, truckload),
      selectSales(tx, stallId, id),
      selectLosses(tx, stallId, id),
      readMoney(tx, truckload),
    ]);
    return {
      truckload,
      consignorName: consignor?.name ?? null,
      goods,
      sales: sales.map(withQty),
      losses: losses.map(withQty),
      ...money,
    };
  });
