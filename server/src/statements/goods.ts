import {
  sum,
  type Purchase,
  type StatementLine,
  type Ticket,
  type Unit,
} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

export type RecordLine = (Ticket | Purchase)['lines'][number];

export type Goods = Pick<StatementLine, 'goods' | 'discountCents'>;

const selectProducts = statement<{id: string; name: string; unit: Unit}>(
  'SELECT id, name, unit FROM products WHERE stall_id = $1 AND id = ANY ($2)',
);

/** Reads the products of all these lines at once, and gives what describes any of them. */
export async function describeGoods(
  db: Db,
  stallId: string,
  allLines: RecordLine[],
): Promise<(lines: RecordLine[]) => Goods> {
  const ids = [...new Set(allLines.map(line => line.productId))];
  const rows = ids.length > 0 ? await selectProducts(db, stallId, ids) : [];
  const products = new Map(rows.map(product => [product.id, product]));
  return lines => ({
    goods: lines.map(line => ({
      productId: line.productId,
      name: products.get(line.productId)!.name,
      unit: products.get(line.productId)!.unit,
      qty: line.qty,
      weighing: line.weighing ?? null,
      unitPriceCents:
        'unitPriceCents' in line ? line.unitPriceCents : line.unitCostCents!,
      lineCents: line.lineCents,
    })),
    discountCents: sum(
      lines.map(line =>
        'netCents' in line ? line.lineCents - line.netCents : 0,
      ),
    ),
  });
}
