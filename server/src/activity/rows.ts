import {dayOf, type Activity, type Stall} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

type Noted<Kind> = Pick<Extract<Activity, {kind: Kind}>, 'kind' | 'detail'>;

const insertActivity = statement(`
  INSERT INTO activity (stall_id, seq, kind, day, at, user_id, detail)
  VALUES ($1, $2, $3, $4, $5, $6, $7)`);

/** Records get their rows from the writer. */
export async function noteActivity(
  tx: Db,
  by: {stall: Stall; seq: number; userId: string; at: Date},
  {kind, detail}: Noted<'roles'> | Noted<'settings'>,
): Promise<void> {
  const {stall, seq, userId, at} = by;
  const day = dayOf(at.toISOString(), stall);
  await insertActivity(tx, stall.id, seq, kind, day, at, userId, detail);
}
