import {sum, type HandoverLine, type Part} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

/** Whose day it is, and how much of the books it takes in. */
export interface Shift {
  stallId: string;
  day: string;
  cashierId: string;
  countedAt: string;
  /** What was posted later is left out, so signed figures stay as they were. */
  throughSeq: number;
}

interface Moved {
  accountId: string;
  userId: string;
  name: string;
  part: Part | 'next_day';
  cents: number;
}

const selectMoved = statement<Moved>(`
  SELECT subject_id AS "accountId", created_by AS "userId", CASE WHEN day > $3 THEN 'next_day' ELSE part END AS part,
    (SELECT display_name FROM users WHERE id = created_by) AS name, sum(cents) AS cents
  FROM postings
  WHERE stall_id = $1 AND subject_id = ANY($2) AND day BETWEEN $3 AND $3::date + 2 AND at <= $4 AND seq <= $5
  GROUP BY 1, 2, 3
  ORDER BY name, "userId"`);

const total = (rows: Moved[]) => sum(rows.map(row => row.cents));
const totalOf = (rows: Moved[], part: Moved['part']) =>
  total(rows.filter(row => row.part === part));

function explain(expectedCents: number, moved: Moved[], cashierId: string) {
  const byPeople = moved.filter(
    ({part}) => part !== 'next_day' && part !== 'count',
  );
  const own = byPeople.filter(({userId}) => userId === cashierId);
  const names = new Map(byPeople.map(({userId, name}) => [userId, name]));
  names.delete(cashierId);
  return {
    openingCents: expectedCents - total(moved),
    receiptsCents: totalOf(own, 'receipt'),
    paymentsCents: 0 - totalOf(own, 'payment'),
    transfersCents: totalOf(own, 'transfer'),
    othersCents: total(moved) - total(own),
    others: [...names].map(([userId, name]) => ({
      userId,
      name,
      cents: total(byPeople.filter(row => row.userId === userId)),
    })),
    nextDayCents: totalOf(moved, 'next_day'),
    earlierCountsCents: totalOf(moved, 'count'),
  };
}

/** Adds to each account's expected balance how it comes about. */
export async function explainLines<
  Line extends Pick<HandoverLine, 'accountId' | 'expectedCents'>,
>(
  db: Db,
  {stallId, day, cashierId, countedAt, throughSeq}: Shift,
  lines: Line[],
) {
  const accountIds = lines.map(line => line.accountId);
  const moved = await selectMoved(
    db,
    stallId,
    accountIds,
    day,
    countedAt,
    throughSeq,
  );
  return lines.map(line => ({
    ...line,
    ...explain(
      line.expectedCents,
      moved.filter(row => row.accountId === line.accountId),
      cashierId,
    ),
  }));
}
