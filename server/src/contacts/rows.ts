import {beginning, type Contact} from '@steelyard/ledger';
import {statement} from '../db/sql';

const openDebts = `
  SELECT CASE record_kind WHEN 'opening' THEN '${beginning.day}' ELSE day END AS day FROM items
  WHERE stall_id = c.stall_id AND customer_id = c.id AND side = 'debt' AND open_cents > 0`;

/** Selects each contact `c`. */
export const selectContacts = `
  SELECT id, stall_id AS "stallId", kind, name, archived, phone, note,
    balance_cents AS "balanceCents", last_traded_at AS "lastTradedAt",
    CASE
      WHEN balance_cents = 0 THEN NULL
      WHEN kind <> 'customer' OR balance_cents < 0 THEN balance_since
      ELSE (SELECT min(day) FROM (
        (${openDebts} AND rank = 0) UNION ALL (${openDebts} AND rank = 1 ORDER BY at, place LIMIT 1)
      ) oldest)
    END AS "owingSince"
  FROM contacts c`;

export const readContacts = statement<Contact>(
  `${selectContacts} WHERE stall_id = $1 AND id = ANY ($2)`,
);
