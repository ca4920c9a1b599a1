/** Where postings go, each under its heading in the journal. */
export const books = {
  fund: 'assets',
  customer: 'assets',
  walk_in: 'assets',
  stock: 'assets',
  supplier: 'liabilities',
  consignor: 'liabilities',
  opening: 'equity',
  stall_transfers: 'equity',
  sales: 'income',
  commission: 'income',
  other_income: 'income',
  cost: 'expenses',
  expenses: 'expenses',
  stock_loss: 'expenses',
  cash_short: 'expenses',
  write_offs: 'expenses',
} as const;
export type Book = keyof typeof books;

/**
 * What a posting is for. A void keeps the part of what it reverses, except that
 * in a fund account money out is always a payment, and money in a receipt.
 * Money between the stall and a supplier or consignor is a payment either way.
 */
export const parts = [
  'opening',
  'purchase',
  'sale',
  'commission',
  'receipt',
  'payment',
  'expense',
  'transfer',
  'write_off',
  'count',
  'revalue',
] as const;
export type Part = (typeof parts)[number];

export interface Posting {
  book: Book;
  part: Part;
  /** The fund account or contact. */
  subjectId?: string | null;
  truckloadId?: string | null;
  /** Positive for what the stall holds, is owed or has spent. */
  cents: number;
}

export interface LotRef {
  productId: string;
  /** Null for the stall's own goods. */
  truckloadId: string | null;
}

export interface Move extends LotRef {
  reason:
    | 'opening'
    | 'purchase'
    | 'sale'
    | 'transfer_in'
    | 'transfer_out'
    | 'stocktake'
    | 'revalue';
  /** Positive coming in. */
  qtyMilli: number;
  valueCents: number;
  unitPriceCents?: number | null;
  netCents?: number;
  packages?: number;
  reverses?: boolean;
}

/** Where a line stands in the books: by moment, and within one moment by place. */
export interface Position {
  day: string;
  at: string;
  place: number;
}

type Spot = Omit<Position, 'day'>;

export const comparePositions = (a: Spot, b: Spot): number =>
  a.at === b.at ? a.place - b.place : a.at < b.at ? -1 : 1;

/** A posting or move as it is stored. */
export type Placed<Line> = Line &
  Position & {
    /** The record that it belongs to: for a correction, its count. */
    recordId: string;
    createdBy: string;
    /** Set on a correction: the late record that caused it. */
    causeId: string | null;
  };
