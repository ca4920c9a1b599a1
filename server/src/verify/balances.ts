import {monthOf} from '../books/totals';
import {nilId} from '../db/sql';
import {comparison, type Check} from './check';
import {
  accountName,
  contactName,
  productName,
  subjectName,
  truckloadName,
} from './names';

const ofPart = (part: string) => `sum(cents) FILTER (WHERE part = '${part}')`;
const monthName = "to_char(t.month, 'YYYY-MM')";

/** Each stored balance and total, against the lines that it sums. */
export const balanceChecks: Check[] = [
  comparison({
    keys: 'id, kind',
    figures: {balance: 'cents'},
    name: `t.kind || ' ' || ${contactName('t.id')}`,
    stored: 'SELECT id, kind, balance_cents FROM contacts WHERE stall_id = $1',
    books: `
      SELECT subject_id, book, CASE book WHEN 'customer' THEN cents ELSE -cents END FROM postings
      WHERE stall_id = $1 AND book IN ('customer', 'supplier', 'consignor')`,
  }),
  comparison({
    keys: 'id',
    figures: {balance: 'cents'},
    name: `'fund account ' || ${accountName('t.id')}`,
    stored: 'SELECT id, balance_cents FROM fund_accounts WHERE stall_id = $1',
    books:
      "SELECT subject_id, cents FROM postings WHERE stall_id = $1 AND book = 'fund'",
  }),
  comparison({
    keys: 'id',
    figures: {
      'opening balance': 'cents',
      'sales total': 'cents',
      'expenses total': 'cents',
      commission: 'cents',
      'amount paid': 'cents',
      'amount written off': 'cents',
    },
    name: `'truckload ' || ${truckloadName('t.id')}`,
    stored: `
      SELECT id, opening_cents, sales_cents, expenses_cents, commission_cents, paid_cents, written_off_cents
      FROM truckloads WHERE stall_id = $1`,
    books: `
      SELECT truckload_id, -${ofPart('opening')}, -${ofPart('sale')}, ${ofPart('expense')},
        ${ofPart('commission')}, ${ofPart('payment')}, ${ofPart('write_off')}
      FROM postings
      WHERE stall_id = $1 AND truckload_id IS NOT NULL AND book IN ('consignor', 'expenses')
      GROUP BY truckload_id`,
  }),
  comparison({
    keys: 'product_id, truckload_id',
    figures: {quantity: 'qty', value: 'cents'},
    name: `${productName('t.product_id')} || coalesce(' from truckload ' || ${truckloadName('t.truckload_id')}, '')`,
    stored:
      'SELECT product_id, truckload_id, qty_milli, value_cents FROM lots WHERE stall_id = $1',
    books:
      'SELECT product_id, truckload_id, qty_milli, value_cents FROM stock_moves WHERE stall_id = $1',
  }),
  comparison({
    keys: 'subject_id, day, book, part',
    figures: {'day total': 'cents'},
    name: `concat_ws(' ', t.book, ${subjectName('t.subject_id')}, '(' || t.part || ') on', t.day)`,
    stored: `SELECT nullif(subject_id, '${nilId}'), day, book, part, cents FROM day_totals WHERE stall_id = $1`,
    books:
      'SELECT subject_id, day, book, part, cents FROM postings WHERE stall_id = $1',
  }),
  comparison({
    keys: 'day',
    figures: {'own sales total': 'cents', 'consigned sales total': 'cents'},
    name: 't.day::text',
    stored:
      'SELECT day, own_cents, consigned_cents FROM sales_days WHERE stall_id = $1',
    books: `
      SELECT day, sum(net_cents) FILTER (WHERE truckload_id IS NULL),
        sum(net_cents) FILTER (WHERE truckload_id IS NOT NULL)
      FROM stock_moves WHERE stall_id = $1 AND reason = 'sale' GROUP BY day`,
  }),
  comparison({
    keys: 'day',
    figures: {'last ticket number': 'count', 'ticket count': 'count'},
    name: 't.day::text',
    stored:
      'SELECT day, last_number, ticket_count FROM sales_days WHERE stall_id = $1',
    books: `
      SELECT day, 1, 1 FROM records WHERE stall_id = $1 AND kind = 'ticket'
      UNION ALL
      SELECT day, 0, -1 FROM records v
      WHERE stall_id = $1 AND kind = 'void'
        AND (SELECT kind FROM records WHERE stall_id = $1 AND id = v.voids_id) = 'ticket'`,
  }),
  comparison({
    keys: 'day, product_id',
    figures: {'quantity sold': 'qty', 'sales total': 'cents'},
    name: `${productName('t.product_id')} || ' on ' || t.day`,
    stored:
      'SELECT day, product_id, qty_milli, net_cents FROM product_days WHERE stall_id = $1',
    books:
      "SELECT day, product_id, -qty_milli, net_cents FROM stock_moves WHERE stall_id = $1 AND reason = 'sale'",
  }),
  comparison({
    keys: 'day, product_id',
    figures: {'change in own stock': 'qty', 'change in value': 'cents'},
    name: `${productName('t.product_id')} || ' on ' || t.day`,
    stored:
      'SELECT day, product_id, own_milli, own_cents FROM product_days WHERE stall_id = $1',
    books:
      'SELECT day, product_id, qty_milli, value_cents FROM stock_moves WHERE stall_id = $1 AND truckload_id IS NULL',
  }),
  // The days that these two sum are checked above.
  comparison({
    keys: 'subject_id, month, book, part',
    figures: {'month total': 'cents'},
    name: `concat_ws(' ', t.book, ${subjectName(`nullif(t.subject_id, '${nilId}')`)}, '(' || t.part || ') in', ${monthName})`,
    stored:
      'SELECT subject_id, month, book, part, cents FROM month_totals WHERE stall_id = $1',
    books: `SELECT subject_id, ${monthOf('day')}, book, part, cents FROM day_totals WHERE stall_id = $1`,
  }),
  comparison({
    keys: 'month, product_id',
    figures: {
      'quantity sold': 'qty',
      'sales total': 'cents',
      'change in own stock': 'qty',
      'change in value': 'cents',
    },
    name: `${productName('t.product_id')} || ' in ' || ${monthName}`,
    stored:
      'SELECT month, product_id, qty_milli, net_cents, own_milli, own_cents FROM product_months WHERE stall_id = $1',
    books: `SELECT ${monthOf('day')}, product_id, qty_milli, net_cents, own_milli, own_cents FROM product_days WHERE stall_id = $1`,
  }),
  comparison({
    keys: 'stall_id',
    figures: {value: 'cents'},
    name: "'all stock'",
    stored: 'SELECT stall_id, value_cents FROM lots WHERE stall_id = $1',
    books:
      "SELECT stall_id, cents FROM postings WHERE stall_id = $1 AND book = 'stock'",
  }),
];
