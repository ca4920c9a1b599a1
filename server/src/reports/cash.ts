import {
  cashFlow,
  sum,
  type CashClose,
  type CashFlow,
  type FundBalances,
} from '@steelyard/ledger';
import {boundsOf, type Range} from '../books/range';
import {isVoided} from '../books/records';
import {totalsAfter, totalsBetween} from '../books/totals';
import {statement, type Db} from '../db/sql';
import {firstListedDay} from './listedDays';

type Moved = Omit<CashFlow, 'openingCents' | 'closingCents'>;

const netOf = (moved: Moved) =>
  moved.receiptsCents -
  moved.paymentsCents +
  moved.transfersCents +
  moved.differenceCents;

// Opening balances are in none of these, so they stay in the opening figure.
const moved = `
  coalesce(sum(cents) FILTER (WHERE part = 'receipt'), 0) AS "receiptsCents",
  -coalesce(sum(cents) FILTER (WHERE part = 'payment'), 0) AS "paymentsCents",
  coalesce(sum(cents) FILTER (WHERE part = 'transfer'), 0) AS "transfersCents",
  coalesce(sum(cents) FILTER (WHERE part = 'count'), 0) AS "differenceCents"`;

const ofAccount = 'stall_id = $1 AND subject_id = a.id';

const selectAccounts = statement<
  Omit<FundBalances['accounts'][number], 'openingCents'>
>(`
  SELECT a.id AS "accountId", a.name, a.kind, a.active, moved.*,
    a.balance_cents - (
      SELECT coalesce(sum(cents), 0) FROM ${totalsAfter('day_totals', ofAccount, '$3::date')}
    ) AS "closingCents"
  FROM fund_accounts a
  CROSS JOIN LATERAL (SELECT ${moved} FROM ${totalsBetween('day_totals', ofAccount)}) moved
  WHERE a.stall_id = $1
  ORDER BY a.created_seq`);

// OFFSET makes the planner read each account's own days, not those of every contact too.
const selectDays = statement<
  Omit<CashClose['days'][number], 'openingCents' | 'closingCents'>
>(`
  SELECT day, ${moved},
    coalesce(day <= (SELECT closed_through FROM stalls WHERE id = $1), false) AS closed,
    coalesce(json_agg(settlement ORDER BY seq) FILTER (WHERE seq IS NOT NULL), '[]') AS settlements
  FROM (
    SELECT t.day, t.part, t.cents, NULL AS seq, NULL AS settlement
    FROM fund_accounts a
    CROSS JOIN LATERAL (
      SELECT * FROM day_totals
      WHERE stall_id = $1 AND subject_id = a.id AND day BETWEEN $2 AND $3 AND part <> 'opening' OFFSET 0
    ) t
    WHERE a.stall_id = $1
    UNION ALL
    SELECT day, NULL, NULL, seq, json_build_object('id', id, 'cashierId', body->'cashierId',
      'closesDay', body->'closesDay', 'differenceCents', body->'differenceCents')
    FROM records r
    WHERE stall_id = $1 AND kind = 'settlement' AND day BETWEEN $2 AND $3 AND NOT ${isVoided('r.id')}
  ) facts
  GROUP BY day
  ORDER BY day`);

export async function fundBalances(
  db: Db,
  stallId: string,
  range: Range,
): Promise<FundBalances> {
  const rows = await selectAccounts(db, stallId, ...boundsOf(range));
  const accounts = rows.map(row => ({
    ...row,
    openingCents: row.closingCents - netOf(row),
  }));
  const total = (figure: keyof CashFlow) =>
    sum(accounts.map(account => account[figure]));
  return {
    openingCents: total('openingCents'),
    receiptsCents: total('receiptsCents'),
    paymentsCents: total('paymentsCents'),
    transfersCents: total('transfersCents'),
    differenceCents: total('differenceCents'),
    closingCents: total('closingCents'),
    accounts,
  };
}

export async function cashClose(
  db: Db,
  stallId: string,
  range: Range,
): Promise<CashClose> {
  const daysFrom = await firstListedDay(db, stallId, range);
  const [from, to] = boundsOf(range);
  const [rows, totals] = await Promise.all([
    selectDays(db, stallId, daysFrom ?? from, to),
    fundBalances(db, stallId, range),
  ]);
  let closingCents = totals.closingCents - sum(rows.map(netOf));
  const days = rows.map(row => {
    const openingCents = closingCents;
    closingCents += netOf(row);
    return {...row, openingCents, closingCents};
  });
  return {...cashFlow.parse(totals), daysFrom, days};
}
