import type {DebtByAge} from '@steelyard/ledger';
import {statement} from '../db/sql';

/** Takes the stall, the customer and today. An opening balance is older than everything. */
export const selectDebtByAge = statement<DebtByAge>(`
  SELECT coalesce(sum(open_cents) FILTER (WHERE age <= 7), 0) AS "upTo7DaysCents",
    coalesce(sum(open_cents) FILTER (WHERE age BETWEEN 8 AND 30), 0) AS "upTo30DaysCents",
    coalesce(sum(open_cents) FILTER (WHERE age BETWEEN 31 AND 60), 0) AS "upTo60DaysCents",
    coalesce(sum(open_cents) FILTER (WHERE age > 60 OR age IS NULL), 0) AS "olderCents",
    coalesce(sum(open_cents), 0) AS "totalCents"
  FROM (
    SELECT open_cents, CASE WHEN record_kind <> 'opening' THEN $3::date - day END AS age
    FROM items
    WHERE stall_id = $1 AND customer_id = $2 AND side = 'debt' AND open_cents > 0
  ) debts`);
