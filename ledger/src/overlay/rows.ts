import type {
  AnyRecord,
  Command,
  Contact,
  Counted,
  FundAccount,
  Lot,
  Product,
  RecordKind,
  SalesDay,
  Stall,
  Truckload,
} from '../api';
import type {LotRef} from '../books/lines';
import type {Known} from '../effects';
import {lotFor} from '../visibility';

/** `approval` is pending too, and waits for an Owner. */
export type SyncState = 'pending' | 'approval' | 'refused';

/** A row as a device shows it. Once it is posted it has no `sync`. */
export type Local<Row> = Row & {sync?: SyncState};

/** A ticket has no number until it is posted, also where a receipt names it. */
type Unnumbered<Row> = {
  [Key in keyof Row]: Key extends 'number'
    ? number | null
    : Key extends 'allocations'
      ? Row[Key] extends (infer Allocation)[]
        ? Unnumbered<Allocation>[]
        : never
      : Row[Key];
};

export type LocalRecord<Kind extends RecordKind = RecordKind> = Extract<
  Local<Unnumbered<AnyRecord>>,
  {recordKind: Kind}
>;

export interface RowOf {
  accounts: Local<FundAccount & Counted>;
  contacts: Local<Contact>;
  products: Local<Product>;
  truckloads: Local<Truckload>;
  lots: Lot & Counted;
  salesDays: SalesDay;
  records: LocalRecord;
}

/** A stall's rows by id: lots by `lotKey`, and a day's sales by day. */
export type StallRows = {
  readonly [Table in keyof RowOf]: ReadonlyMap<string, RowOf[Table]>;
};

export const knownOf = ({
  contacts,
  truckloads,
}: Pick<StallRows, 'contacts' | 'truckloads'>): Known => ({
  contactKind: id => contacts.get(id)?.kind,
  consignorOf: id => truckloads.get(id)?.consignorId,
});

/** Something saved on a device that the server's rows don't include yet. */
export interface Unsent {
  command: Command;
  sync: SyncState;
  savedAt: string;
  /** For a void, its record as it stood, since the device may not hold it. */
  voids?: LocalRecord;
}

type Dated = Pick<LocalRecord, 'day' | 'occurredAt' | 'seq'>;

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export const olderFirst = (a: Dated, b: Dated): number =>
  compareText(a.occurredAt, b.occurredAt) || a.seq - b.seq;

/** The order of the API's lists. */
export const newerFirst = (a: Dated, b: Dated): number =>
  compareText(b.day, a.day) || olderFirst(b, a);

/** Whether it is a ticket that money can be received against. */
export const isOwing = (record: LocalRecord): record is LocalRecord<'ticket'> =>
  record.recordKind === 'ticket' &&
  record.sync !== 'refused' &&
  (record.status === 'unpaid' || record.status === 'partial');

export const emptySalesDay = (day: string): SalesDay => ({
  day,
  ticketCount: 0,
  ownCents: 0,
  consignedCents: 0,
  totalCents: 0,
});

export const emptyLot = (
  {productId, truckloadId}: LotRef,
  {roles}: Stall,
): RowOf['lots'] =>
  lotFor(roles, {
    productId,
    truckloadId,
    qty: '0',
    countedAt: null,
    valueCents: 0,
  });
