import {duesOf, type TruckloadReport} from '@steelyard/ledger';
import {boundsOf} from '../books/range';
import {nilId, statement, type Db} from '../db/sql';
import {listTruckloads, type TruckloadQuery} from '../truckloads/list';

const selectTotals = statement<
  Omit<TruckloadReport['totals'], 'dueCents' | 'leftCents'>
>(`
  SELECT count(*), count(*) FILTER (WHERE status = 'open') AS "openCount",
    coalesce(sum(opening_cents), 0) AS "openingCents", coalesce(sum(sales_cents), 0) AS "salesCents",
    coalesce(sum(expenses_cents), 0) AS "expensesCents", coalesce(sum(commission_cents), 0) AS "commissionCents",
    coalesce(sum(paid_cents), 0) AS "paidCents", coalesce(sum(written_off_cents), 0) AS "writtenOffCents"
  FROM truckloads
  WHERE stall_id = $1 AND consignor_id = coalesce($2, consignor_id) AND status = coalesce($3, status)
    AND arrived_at BETWEEN $4 AND $5`);

const selectNames = statement<{id: string; name: string}>(
  'SELECT id, name FROM contacts WHERE stall_id = $1 AND id = ANY($2)',
);

export async function truckloadReport(
  db: Db,
  stallId: string,
  query: TruckloadQuery,
): Promise<TruckloadReport> {
  const [[totals], {items, next}] = await Promise.all([
    selectTotals(
      db,
      stallId,
      query.consignorId,
      query.status,
      ...boundsOf(query),
    ),
    listTruckloads(db, stallId, query, {withOwn: false}),
  ]);
  const consignors = await selectNames(
    db,
    stallId,
    items.map(each => each.consignorId),
  );
  const names = new Map(consignors.map(({id, name}) => [id, name]));
  const {dueCents, leftCents} = duesOf({
    ...totals!,
    consignorId: nilId,
    commissionBps: 0,
  });
  return {
    items: items.map(each => ({
      ...each,
      consignorName: names.get(each.consignorId!)!,
    })),
    next,
    totals: {...totals!, dueCents, leftCents},
  };
}
