import {formatCents, toQty} from '@steelyard/ledger';
import type {Db} from '../db/sql';

/** Gives a sentence, without its stall, for each fault that it finds. */
export type Check = (db: Db, stallId: string) => Promise<string[]>;

/** Of one check in one stall. More would tell the reader nothing new. */
const mostFaults = 100;

/** `sql` selects a `fault` for each row that breaks a rule. */
export const rule =
  (sql: string): Check =>
  async (db, stallId) => {
    const {rows} = await db.query<{fault: string}>(
      `${sql} LIMIT ${mostFaults}`,
      [stallId],
    );
    return rows.map(row => row.fault);
  };

const formats = {cents: formatCents, qty: toQty, count: String};

interface Comparison {
  /** Both queries give these columns, and then the figures. */
  keys: string;
  figures: Record<string, keyof typeof formats>;
  /** SQL that names the thing, from its keys in `t`. */
  name: string;
  stored: string;
  /** Rows of one key are summed. */
  books: string;
}

/** Groups the two sides together: a join could be planned as a loop in a database just restored. */
export function comparison({
  keys,
  figures,
  name,
  stored,
  books,
}: Comparison): Check {
  const labels = Object.keys(figures);
  const columns = labels.map((_, index) => `figure${index}`);
  const sums = (side: string) =>
    `ARRAY[${columns.map(column => `coalesce(sum(${column}) FILTER (WHERE ${side}), 0)`)}]`;
  const sql = `
    SELECT ${name} AS name, to_json(${sums('kept')}) AS kept, to_json(${sums('NOT kept')}) AS worked
    FROM (
      SELECT true, * FROM (${stored}) s UNION ALL SELECT false, * FROM (${books}) b
    ) t (kept, ${keys}, ${columns})
    GROUP BY ${keys}
    HAVING ${sums('kept')} <> ${sums('NOT kept')}
    LIMIT ${mostFaults}`;
  return async (db, stallId) => {
    const {rows} = await db.query<{
      name: string;
      kept: number[];
      worked: number[];
    }>(sql, [stallId]);
    return rows.flatMap(row =>
      labels.flatMap((label, index) => {
        const [kept, worked] = [row.kept, row.worked].map(side =>
          formats[figures[label]!](side[index]!),
        );
        return kept === worked
          ? []
          : `the ${label} of ${row.name} is stored as ${kept}, but the books give ${worked}`;
      }),
    );
  };
}
