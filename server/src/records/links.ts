import type {
  Allocation,
  CashEntry,
  Item,
  RecordKind,
  Ticket,
} from '@steelyard/ledger';

/** A ticket's `paidBy`, or the `allocations` of a receipt or write-off. */
export type Links = Ticket['paidBy'] | CashEntry['allocations'];

/** One allocation, with the item at its other end. */
type Share<Rest extends unknown[]> = [
  cents: number,
  id: string,
  at: string,
  place: number,
  ...Rest,
];
type CreditShare = Share<
  [against: boolean, kind: RecordKind, accountId: string | null, by: string]
>;
type TicketShare = Share<[day: string, number: number]>;

export type Shares = CreditShare[] | TicketShare[];

export const creditShare = (
  {cents, against}: Allocation,
  {id, at, place, recordKind, accountId, createdBy}: Item,
): CreditShare => [
  cents,
  id,
  at,
  place,
  against,
  recordKind,
  accountId,
  createdBy,
];

export const ticketShare = (
  {cents}: Allocation,
  {id, at, place, day, number}: Item,
): TicketShare => [cents, id, at, place, day, number!];

const sharesWhere = (own: string, other: string, rest: string) => `
  SELECT json_agg(json_build_array(a.cents, o.id, o.at, o.place, ${rest}))
  FROM allocations a, LATERAL (SELECT * FROM items WHERE stall_id = r.stall_id AND id = a.${other} LIMIT 1) o
  WHERE a.stall_id = r.stall_id AND a.${own} = r.id`;

/**
 * SQL for the shares of record `r`. They come bare, because naming, summing and sorting
 * them for each record takes the database longer than finding them.
 */
export const selectShares = `CASE r.kind
  WHEN 'ticket' THEN (${sharesWhere('debt_id', 'credit_id', 'a.against, o.record_kind, o.account_id, o.created_by')})
  ELSE (${sharesWhere('credit_id', 'debt_id', 'o.day, o.number')} AND o.record_kind = 'ticket') END`;

/** One share for each key, oldest first, without those that voids undid. */
function netted<Each extends Share<unknown[]>>(
  shares: Each[],
  keyOf: (share: Each) => string,
): Each[] {
  const net = new Map<string, Each>();
  for (const share of shares) {
    share[0] += net.get(keyOf(share))?.[0] ?? 0;
    net.set(keyOf(share), share);
  }
  return [...net.values()]
    .filter(([cents]) => cents !== 0)
    .sort((a, b) => Date.parse(a[2]) - Date.parse(b[2]) || a[3] - b[3]);
}

const paidBy = (shares: CreditShare[]): Ticket['paidBy'] =>
  netted(shares, ([, id, , , against]) => id + against).map(
    ([cents, recordId, at, , against, recordKind, accountId, createdBy]) => ({
      recordId,
      recordKind,
      accountId,
      cents,
      against,
      createdBy,
      occurredAt: new Date(at).toISOString(),
    }),
  );

const allocations = (shares: TicketShare[]): CashEntry['allocations'] =>
  netted(shares, ([, id]) => id).map(([cents, ticketId, , , day, number]) => ({
    ticketId,
    day,
    number,
    cents,
  }));

export const linksOf = (kind: RecordKind, shares: Shares): Links =>
  kind === 'ticket'
    ? paidBy(shares as CreditShare[])
    : allocations(shares as TicketShare[]);
