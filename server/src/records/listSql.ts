import type {RecordKind} from '@steelyard/ledger';
import {isVoided} from '../books/records';
import {boundsOf} from '../books/range';

/** Every filter that some kind of record has. */
export type Filters = {limit: number} & Partial<
  Record<
    | ('cursor' | 'from' | 'to' | 'status' | 'q')
    | ('contactId' | 'customerId' | 'truckloadId' | 'productId' | 'subjectId')
    | ('kind' | 'category' | 'type'),
    string
  >
>;

export interface Listing {
  stallId: string;
  recordKind: RecordKind;
  filters: Filters;
  /** The day, moment and seq that the page lies below. */
  below: unknown[];
  /** Set where entries that move only these accounts are shown to their author alone. */
  hidden?: {accountIds: string[]; userId: string};
}

/** Takes a value, and gives the `$n` that stands for it. */
type Bind = (value: unknown) => string;

const columnOf = {
  contactId: 'contact_id',
  customerId: 'contact_id',
  truckloadId: 'truckload_id',
  kind: "body ->> 'kind'",
  category: "body ->> 'category'",
  type: "body ->> 'type'",
  subjectId:
    "coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId')",
};

/** What a ticket's item shows in each status. One of total zero is paid until it is voided. */
const itemTests: Record<string, string> = {
  owing: 'open_cents > 0',
  unpaid: 'open_cents > 0 AND open_cents = standing_cents',
  partial: 'open_cents > 0 AND open_cents < standing_cents',
  void: `standing_cents = 0 AND ${isVoided('i.id')}`,
  paid: `open_cents = 0 AND (standing_cents > 0 OR NOT ${isVoided('i.id')})`,
};

function testsOf({recordKind, filters, below, hidden}: Listing, bind: Bind) {
  const {kind, category} = filters;
  const [from] = boundsOf(filters);
  return [
    `stall_id = $1 AND kind = '${recordKind}'`,
    `day >= ${bind(from)} AND (day, occurred_at, seq) < (${below.map(bind)})`,
    ...Object.entries(columnOf).map(([name, column]) => {
      const value = filters[name as keyof typeof columnOf];
      return value && `${column} = ${bind(value)}`;
    }),
    // These two repeat the conditions of the indexes that are to be taken.
    kind && kind !== 'receipt' && "body ->> 'kind' <> 'receipt'",
    category && category !== 'ticket' && "body ->> 'category' <> 'ticket'",
    hidden &&
      `(created_by = ${bind(hidden.userId)} OR NOT
        array_remove(ARRAY[body ->> 'fromAccountId', body ->> 'toAccountId'], NULL) <@ ${bind(hidden.accountIds)})`,
  ].filter(Boolean);
}

/** Where few records pass a filter, another table's index finds them in the same order. */
function sourceOf({productId, status}: Filters, bind: Bind) {
  if (productId) {
    return `(
      SELECT stall_id, day, at AS occurred_at, place AS seq, bought.*
      FROM stock_moves m, LATERAL (
        SELECT kind, contact_id, truckload_id, body FROM records
        WHERE stall_id = $1 AND id = m.record_id LIMIT 1) bought
      WHERE product_id = ${bind(productId)} AND reason = 'purchase' AND NOT reverses)`;
  }
  return status && status !== 'paid'
    ? `(SELECT stall_id, id, record_kind AS kind, day, at AS occurred_at, place AS seq, customer_id AS contact_id
        FROM items i WHERE ${itemTests[status]})`
    : 'records';
}

/** The customers whose name or phone holds the text. Digits and Chinese have no case to fold. */
function customersMatching(q: string, bind: Bind) {
  const text = bind(q);
  const inName =
    q.toLowerCase() === q.toUpperCase()
      ? `strpos(name, ${text})`
      : `strpos(lower(name), (SELECT lower(${text})))`;
  return `SELECT id FROM contacts WHERE stall_id = $1 AND kind = 'customer'
    AND (${inName} > 0 OR strpos(phone, ${text}) > 0)`;
}

export const newestFirst =
  'ORDER BY r.day DESC, r.occurred_at DESC, r.seq DESC';

/** SQL for a page's records. It holds only the filters that are set, since a statement is planned without its values. */
export function listSql(listing: Listing): {text: string; values: unknown[]} {
  const {stallId, filters} = listing;
  const values: unknown[] = [stallId];
  const bind: Bind = value => `$${values.push(value)}`;
  const tests = testsOf(listing, bind).join(' AND ');
  const source = sourceOf(filters, bind);
  const top = `${newestFirst} LIMIT ${bind(filters.limit + 1)}`;
  // A purchase may have one product on two lines.
  const once = filters.productId ? 'DISTINCT' : '';
  const inStatus = filters.status
    ? `(SELECT ${itemTests[filters.status]} FROM items i WHERE stall_id = $1 AND id = r.id)`
    : 'true';
  const passing = (from: string) =>
    `${from} r WHERE ${tests} AND ${from === 'records' ? inStatus : 'true'}`;
  const keys = (from: string, test: string, newest = top) =>
    `(SELECT ${once} day, occurred_at, seq FROM ${passing(from)} AND ${test} ${newest})`;

  function search(q: string) {
    // A few tickets of each match show how far back the page can reach, which spares a page of each.
    const few = `(SELECT 1 + ${bind(2 * filters.limit)} / (count(*) + 1) FROM matches)`;
    const reach = `(
      SELECT day FROM matches, LATERAL ${keys(source, 'contact_id = matches.id', `${newestFirst} LIMIT ${few}`)} r
      ORDER BY day DESC OFFSET ${bind(filters.limit)} LIMIT 1)`;
    return `(WITH matches AS MATERIALIZED (${customersMatching(q, bind)}) SELECT * FROM (
        ${keys('records', `(body ->> 'slipCode') COLLATE "C" = ${bind(q.toUpperCase())}`)}
        UNION ${keys('records', `(body -> 'number')::integer = ${bind(/^#?(\d{1,9})$/.exec(q)?.[1])}`)}
        UNION SELECT theirs.* FROM matches,
          LATERAL ${keys(source, `contact_id = matches.id AND day >= coalesce(${reach}, '-infinity')`)} theirs) r ${top})`;
  }

  const recordsOf = (page: string) => `(SELECT whole.* FROM ${page} page,
    LATERAL (SELECT * FROM records WHERE stall_id = $1 AND seq = page.seq LIMIT 1) whole)`;
  if (filters.q) {
    return {text: recordsOf(search(filters.q)), values};
  }
  const text =
    source === 'records'
      ? `(SELECT * FROM ${passing(source)} ${top})`
      : recordsOf(keys(source, 'true'));
  return {text, values};
}
