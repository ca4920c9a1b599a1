import {
  amountOf,
  recordFor,
  type HandoverVoid,
  type Viewer,
} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';
import {ownerAccountIds} from '../fundAccounts/rows';
import {readRecords} from '../records/rows';
import type {Shift} from './lines';

type VoidRow = Pick<
  HandoverVoid,
  'id' | 'occurredAt' | 'createdBy' | 'createdByName' | 'reason'
> & {voidsId: string};

const selectVoids = statement<VoidRow>(`
  SELECT id, occurred_at AS "occurredAt", created_by AS "createdBy", body->>'reason' AS reason,
    (SELECT display_name FROM users WHERE id = created_by) AS "createdByName", voids_id AS "voidsId"
  FROM records
  WHERE stall_id = $1 AND kind = 'void' AND day = $2 AND seq <= $3
  ORDER BY occurred_at, seq`);

export async function voidsOf(
  db: Db,
  {stallId, day, throughSeq}: Shift,
  viewer: Viewer,
): Promise<HandoverVoid[]> {
  const voids = await selectVoids(db, stallId, day, throughSeq);
  const [records, ownersOnly] = await Promise.all([
    readRecords(
      db,
      stallId,
      voids.map(each => each.voidsId),
    ),
    ownerAccountIds(db, stallId),
  ]);
  const visible = new Map(
    records.map(record => [record.id, recordFor(viewer, record, ownersOnly)]),
  );
  return voids.flatMap(({voidsId, ...row}) => {
    const record = visible.get(voidsId);
    if (!record) {
      return [];
    }
    return {
      ...row,
      record: {id: record.id, recordKind: record.recordKind, day: record.day},
      ticketNumber: 'number' in record ? record.number : null,
      category: 'category' in record ? record.category : null,
      amountCents: amountOf(record),
    };
  });
}
