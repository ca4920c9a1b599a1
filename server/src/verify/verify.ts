import type {Pool} from 'pg';
import {statement} from '../db/sql';
import {balanceChecks} from './balances';
import {debtChecks} from './debts';
import {recordChecks} from './records';

const checks = [...balanceChecks, ...debtChecks, ...recordChecks];

const selectStalls = statement<{id: string; name: string}>(
  'SELECT id, name FROM stalls ORDER BY created_at, id',
);

/**
 * Works every stored figure out again from the books, and gives a sentence for each
 * fault. Each check is one query, so it sees one state while the stalls trade on.
 */
export async function verify(
  db: Pool,
  onProgress?: (done: number, total: number) => void,
): Promise<string[]> {
  const stalls = await selectStalls(db);
  const faults: string[] = [];
  let done = 0;
  for (const {id, name} of stalls) {
    for (const check of checks) {
      const found = await check(db, id);
      faults.push(
        ...found.map(
          fault => `In stall ${JSON.stringify(name)} (${id}), ${fault}.`,
        ),
      );
      onProgress?.(++done, stalls.length * checks.length);
    }
  }
  return faults;
}
