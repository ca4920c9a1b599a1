import {isVoided} from '../books/records';
import {comparison, rule, type Check} from './check';
import {contactName, recordName} from './names';

/** What each ticket owes and each receipt has left, against the records and allocations. */
export const debtChecks: Check[] = [
  comparison({
    keys: 'id',
    figures: {amount: 'cents', number: 'count'},
    name: recordName('t.id'),
    stored:
      "SELECT id, standing_cents, number FROM items WHERE stall_id = $1 AND record_kind = 'ticket'",
    books: `
      SELECT id, CASE WHEN NOT ${isVoided('r.id')} THEN (body->'totalCents')::bigint END, (body->'number')::int
      FROM records r WHERE stall_id = $1 AND kind = 'ticket'`,
  }),
  comparison({
    keys: 'id',
    figures: {'settled part': 'cents'},
    name: recordName('t.id'),
    stored:
      'SELECT id, standing_cents - open_cents FROM items WHERE stall_id = $1',
    books:
      'SELECT unnest(ARRAY[debt_id, credit_id]), cents FROM allocations WHERE stall_id = $1',
  }),
  comparison({
    keys: 'id',
    figures: {'open debt': 'cents'},
    name: `coalesce('customer ' || ${contactName('t.id')}, 'walk-in tickets')`,
    stored: `
      SELECT customer_id, CASE side WHEN 'debt' THEN open_cents ELSE -open_cents END
      FROM items WHERE stall_id = $1 AND open_cents > 0`,
    books:
      "SELECT subject_id, cents FROM postings WHERE stall_id = $1 AND book IN ('customer', 'walk_in')",
  }),
  rule(`
    SELECT format('customer %s has both credit and an unpaid debt', ${contactName('i.customer_id')}) AS fault
    FROM items i
    WHERE stall_id = $1 AND open_cents > 0 AND customer_id IS NOT NULL
    GROUP BY customer_id HAVING min(side) <> max(side)`),
];
