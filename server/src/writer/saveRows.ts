import type {StallState} from '@steelyard/ledger';
import {binaryArray, type TypeName} from '../db/binaryArray';
import {statement, type Db} from '../db/sql';
import {totals, writes, type SetName} from './saveSql';

/** Foreign keys are checked when the whole statement ends, so the order of its parts is free. */
function compose(sets: SetName[]) {
  const arrays: {set: SetName; field: string; type: TypeName}[] = [];
  // Each field travels as one array.
  const rowsOf = (set: SetName) => (fields: string) => {
    const columns = fields.split(',').map(each => {
      const [field, type] = each.trim().split(' ') as [string, TypeName];
      return `unnest($${3 + arrays.push({set, field, type})}::${type}[]) AS "${field}"`;
    });
    return `(SELECT ${columns}) sent`;
  };
  const parts = sets.flatMap(set => [
    `saved_${set} AS (${writes[set](rowsOf(set))})`,
    ...(totals[set] ?? []).map((sql, n) => `summed_${set}_${n} AS (${sql})`),
  ]);
  const write = statement(`
    WITH stamped AS (UPDATE stalls SET seq = $2, closed_through = $3 WHERE id = $1), ${parts} SELECT`);
  return {arrays, write};
}

/** One statement for each mix of sets, because a part costs time even when it has no rows. */
const composed = new Map<string, ReturnType<typeof compose>>();

export function saveRows(
  db: Db,
  {id, seq, closedThrough}: StallState,
  sets: Record<SetName, object[]>,
) {
  const filled = (Object.keys(sets) as SetName[]).filter(
    set => sets[set].length > 0,
  );
  const mix = filled.join();
  if (!composed.has(mix)) {
    composed.set(mix, compose(filled));
  }
  const {arrays, write} = composed.get(mix)!;
  const values = arrays.map(({set, field, type}) =>
    binaryArray(
      type,
      sets[set].map(row => row[field as keyof object]),
    ),
  );
  return write(db, id, seq, closedThrough, ...values);
}
