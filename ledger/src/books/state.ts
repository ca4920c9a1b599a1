import type {
  AnyRecord,
  Contact,
  FundAccount,
  Product,
  RecordKind,
  SalesDay,
  Stall,
  Truckload,
} from '../api';
import type {TruckloadTally} from '../effects';
import type {Viewer} from '../visibility';
import type {LotRef, Move, Placed, Position, Posting} from './lines';

export interface Author extends Viewer {
  /** Set when an Owner has let the records in, which lifts the checks on dates. */
  approval?: {by: string; askedAt: string};
}

export type StallState = Omit<
  Stall,
  'city' | 'units' | 'createdAt' | 'roles'
> & {seq: number};

export type ContactState = Required<
  Pick<
    Contact,
    'id' | 'kind' | 'name' | 'phone' | 'note' | 'balanceCents' | 'lastTradedAt'
  >
> & {
  balanceSince: string | null;
};

export type ProductState = Omit<Product, 'stallId' | 'archived'>;

export type AccountState = Required<
  Pick<FundAccount, 'id' | 'name' | 'kind' | 'balanceCents'>
> & {createdSeq: number};

export type TruckloadState = Pick<Truckload, 'id' | 'label' | 'arrivedAt'> &
  TruckloadTally;

/** A price as `lastCents` for `lastMilli` of goods, so that it is never rounded. */
export interface LastPrice {
  lastCents: number;
  lastMilli: number;
}

export interface LotState extends LotRef, LastPrice {
  qtyMilli: number;
  valueCents: number;
}

export type SalesDayState = Omit<SalesDay, 'totalCents'> & {lastNumber: number};

/** A debt of a customer or walk-in, or a credit that can pay one. */
export interface Item extends Position {
  id: string;
  recordKind: RecordKind;
  side: 'debt' | 'credit';
  customerId: string | null;
  /** 0 for a refund, which is paid before all other debts; else 1. */
  rank: number;
  number: number | null;
  /** The account that took a receipt. */
  accountId: string | null;
  createdBy: string;
  /** The record's amount, less what voids took back. */
  standingCents: number;
  /** Of that, what no allocation covers. */
  openCents: number;
}

export interface Allocation {
  creditId: string;
  debtId: string;
  cents: number;
  /** Received against that ticket, not on total debt. */
  against: boolean;
}

/** One account or lot, counted at one moment. */
export interface Count extends Position {
  /** The account's id or the lot's key. */
  subject: string;
  recordId: string;
  createdBy: string;
  /** Its unit cost is `costCents` for `costUnits`. */
  costCents: number;
  costUnits: number;
}

export interface StandingSettlement {
  day: string;
  cashierId: string;
  closesDay: boolean;
  closedAt: string;
}

/** A record that is to be voided, and all that belongs to it. */
export interface VoidTarget {
  record: AnyRecord;
  postings: Placed<Posting>[];
  moves: Placed<Move>[];
  /** What stands of its allocations. */
  allocations: Allocation[];
  /** The last price that each of its products has without it. */
  otherPrices: (LastPrice & {productId: string})[];
  /** The last closed day without it. */
  otherClosedThrough: string | null;
  roundOffFollowed: boolean;
}

/** The rows of a stall that a group of records touches. */
export interface Loaded {
  stall: StallState;
  contacts: ContactState[];
  products: ProductState[];
  accounts: AccountState[];
  truckloads: TruckloadState[];
  lots: LotState[];
  salesDays: SalesDayState[];
  /** Those named, and as many of each customer's oldest open ones as the records can reach. */
  items: Item[];
  /** The contacts, accounts and products with an opening that isn't void. */
  opened: {id: string}[];
  /** The counts, not void, that a record may be dated before; in order. */
  counts: Count[];
  settlements: StandingSettlement[];
  /** For a settlement: everyone who is or was a member. */
  staffIds: string[];
  /** For a count: how much each subject has moved after its moment. */
  movedSince: {subject: string; units: number}[];
  target: VoidTarget | null;
}
